// Stands are placed one to a cell. Callers hold the event's lock.
import {randomUUID} from 'node:crypto';
import {invalidField} from '@exhibition/rules/errors';
import {nameKey} from '@exhibition/rules/text';

const standsOf = (trx, eventId) =>
  trx
    .selectFrom('exhibitors')
    .select(['id', 'companyKey', 'gridX', 'gridY'])
    .where('eventId', '=', eventId)
    .execute();

/** The hall, grown on its shorter side until it holds `count` stands. */
function hallFor(count, {width, height}) {
  const hall = {width, height};
  while (hall.width * hall.height < count) {
    hall[hall.width <= hall.height ? 'width' : 'height'] += 1;
  }
  return hall;
}

/** The empty cells, row by row from the entrance. */
function* freeCells({width, height}, stands) {
  const taken = new Set(stands.map(({gridX, gridY}) => `${gridX} ${gridY}`));
  for (let gridY = 0; gridY < height; gridY++) {
    for (let gridX = 0; gridX < width; gridX++) {
      if (!taken.has(`${gridX} ${gridY}`)) {
        yield {gridX, gridY};
      }
    }
  }
}

export const createPlacement = ({clock}) => ({
  /** The stand `ids` of `companies`, in order, and the `grownHall` if new ones needed room. */
  async findOrPlace(trx, event, companies) {
    const stands = await standsOf(trx, event.id);
    const ids = new Map(stands.map(stand => [stand.companyKey, stand.id]));
    const added = [];
    for (const companyName of companies) {
      const companyKey = nameKey(companyName);
      if (!ids.has(companyKey)) {
        ids.set(companyKey, randomUUID());
        added.push({id: ids.get(companyKey), companyName, companyKey});
      }
    }
    const {width, height} = event.hallLayout;
    const hall = hallFor(ids.size, event.hallLayout);
    if (added.length > 0) {
      const cells = freeCells(hall, stands);
      const common = {eventId: event.id, updatedAt: clock.iso()};
      const rows = added.map(stand => ({
        ...stand,
        ...common,
        ...cells.next().value,
      }));
      await trx.insertInto('exhibitors').values(rows).execute();
    }
    return {
      ids: companies.map(company => ids.get(nameKey(company))),
      grownHall: ids.size > width * height ? hall : undefined,
    };
  },

  /** Moves stands that a resized hall would leave outside into its free cells. */
  async fitToHall(trx, {id: eventId, hallLayout}) {
    const stands = await standsOf(trx, eventId);
    const {width, height} = hallLayout;
    if (stands.length > width * height) {
      throw invalidField('hallLayout', 'hall_too_small', {
        stands: stands.length,
      });
    }
    const cells = freeCells(hallLayout, stands);
    for (const {id} of stands.filter(
      ({gridX, gridY}) => gridX >= width || gridY >= height,
    )) {
      await trx
        .updateTable('exhibitors')
        .set(cells.next().value)
        .where('id', '=', id)
        .execute();
    }
  },
});
