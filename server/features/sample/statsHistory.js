// Made-up activity, so that the sample show's statistics have something to show.
import {randomInt, randomUUID} from 'node:crypto';
import {HOUR, MINUTE, toIso, toMillis, wallClock} from '@exhibition/rules/time';
import {REPEAT_WINDOW} from '@exhibition/rules/visits';

const PEOPLE = 260;

/** Arrivals in each hour of the day: a morning peak, lunch, and overseas visitors at night. */
const ARRIVALS = [
  1, 1, 1, 1, 1, 1, 2, 3, 7, 14, 19, 17, 10, 12, 16, 15, 11, 8, 6, 4, 3, 2, 2,
  1,
];

/** The share of visits that lead to each. */
const FOLLOW_UPS = {doc_download: 0.14, card_swap: 0.11, chat_start: 0.08};

const anyOf = items => items[randomInt(items.length)];

/** Those early in the list are the more popular. */
const favouring = items =>
  items[Math.floor(Math.random() ** 1.6 * items.length)];

/** One person's walk past a few stands, from the instant `start`. */
function walk(userId, start, stands) {
  const route = new Set(
    Array.from({length: randomInt(1, 6)}, () => favouring(stands)),
  );
  return [...route].flatMap(({id: exhibitorId, productIds}, step) => {
    const row = (type, subjectId = null) => ({
      id: randomUUID(),
      userId,
      type,
      exhibitorId,
      subjectId,
      at: toIso(start + step * 4 * MINUTE),
      counted: 1,
    });
    const views = Math.min(productIds.length, randomInt(4));
    return [
      row('stand_visit'),
      ...Array.from({length: views}, () =>
        row('product_view', favouring(productIds)),
      ),
      ...Object.keys(FOLLOW_UPS)
        .filter(type => Math.random() < FOLLOW_UPS[type])
        .map(type => row(type)),
    ];
  });
}

/** Fills the time from the show's start until now. The visitors are nobody's accounts. */
export async function addSampleHistory({db, clock, stats}, event) {
  const products = await db
    .selectFrom('products')
    .innerJoin('exhibitors', 'exhibitors.id', 'exhibitorId')
    .select(['products.id', 'exhibitorId'])
    .where('eventId', '=', event.id)
    .orderBy('gridY')
    .orderBy('gridX')
    .orderBy('position')
    .execute();
  const stands = [...new Set(products.map(row => row.exhibitorId))].map(id => ({
    id,
    productIds: products
      .filter(row => row.exhibitorId === id)
      .map(row => row.id),
  }));
  const people = Array.from({length: PEOPLE}, () => randomUUID());

  const rows = [];
  for (
    let hour = toMillis(event.startsAt);
    hour + HOUR <= clock.now();
    hour += HOUR
  ) {
    const length =
      ARRIVALS[Number(wallClock(hour, event.timezone).slice(11, 13))];
    for (const userId of new Set(Array.from({length}, () => anyOf(people)))) {
      // Early in the hour, so that nobody is back at a stand too soon to be counted.
      rows.push(...walk(userId, hour + randomInt(REPEAT_WINDOW / 3), stands));
    }
  }
  await stats.addHistory(event.id, rows);
}
