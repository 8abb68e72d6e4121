// Who may start a conversation with whom. A pair has one conversation, for ever.
import {randomUUID} from 'node:crypto';
import {invalidField} from '@exhibition/rules/errors';
import {foldForSearch} from '@exhibition/rules/text';
import {found} from '../../core/replies.js';
import {columnOf, isBlocked} from './sides.js';

const keyOf = (oneId, otherId) => [oneId, otherId].sort().join(' ');

const searchTextOf = ({name, company = ''}) =>
  [name, company].map(foldForSearch).join(' ');

export function createPairs(services) {
  const {db, clock, bus, jobs} = services;

  const find = (eventId, oneId, otherId) =>
    db
      .selectFrom('conversations')
      .select(['id', 'blockedA', 'blockedB'])
      .where(eb => eb.and({eventId, pairKey: keyOf(oneId, otherId)}))
      .executeTakeFirst();

  const personOf = async (eventId, userId) =>
    found(
      await db
        .selectFrom('invitations')
        .select(['name', 'company'])
        .where(eb => eb.and({eventId, userId}))
        .executeTakeFirst(),
    );

  /** The id of the conversation. `describeOther` gives side B's name, if one must be made. */
  async function findOrCreate({eventId, userId, ...other}, describeOther) {
    const otherId = other.exhibitorId ?? other.peerId;
    if (!(await find(eventId, userId, otherId))) {
      await db
        .insertInto('conversations')
        .values({
          id: randomUUID(),
          eventId,
          pairKey: keyOf(userId, otherId),
          userId,
          ...other,
          searchTextA: searchTextOf(await personOf(eventId, userId)),
          searchTextB: searchTextOf(await describeOther()),
          createdAt: clock.iso(),
        })
        .onConflict(conflict =>
          conflict.columns(['eventId', 'pairKey']).doNothing(),
        )
        .execute();
    }
    return (await find(eventId, userId, otherId)).id;
  }

  const withStand = (eventId, userId, exhibitorId) =>
    findOrCreate({eventId, userId, exhibitorId}, async () => ({
      name: found(await services.stands.publishedStand(eventId, exhibitorId))
        .companyName,
    }));

  async function rename(party, id, side, named) {
    const [column, text] = [columnOf('searchText', side), searchTextOf(named)];
    await db
      .updateTable('conversations')
      .set({[column]: text})
      .where(eb => eb.and({[party]: id, eventId: named.eventId}))
      .where(column, '!=', text)
      .execute();
  }

  // A chat is searched by the names that its row shows now.
  bus.subscribe('invitations:changed', ({eventId, userIds}) =>
    jobs.inBackground('chat.names', async () => {
      for (const [party, side] of [
        ['userId', 'a'],
        ['peerId', 'b'],
      ]) {
        const people = await db
          .selectFrom('conversations as c')
          .innerJoin('invitations as i', join =>
            join
              .onRef('i.userId', '=', `c.${party}`)
              .onRef('i.eventId', '=', 'c.eventId'),
          )
          .select(['i.userId', 'i.eventId', 'i.name', 'i.company'])
          .distinct()
          .where(`c.${party}`, 'in', userIds)
          .execute();
        for (const person of people.filter(row => row.eventId === eventId)) {
          await rename(party, person.userId, side, person);
        }
      }
    }),
  );
  bus.subscribe('hall:changed', ({eventId, exhibitorId}) =>
    jobs.inBackground('chat.names', async () => {
      const stand =
        exhibitorId &&
        (await services.stands.publishedStand(eventId, exhibitorId));
      if (stand) {
        await rename('exhibitorId', exhibitorId, 'b', {
          eventId,
          name: stand.companyName,
        });
      }
    }),
  );

  return {
    withStand,

    async open({eventId, ...caller}, {exhibitorId, userId, asStand}) {
      if (exhibitorId) {
        if (exhibitorId === caller.exhibitorId) {
          throw invalidField('exhibitorId', 'own_stand');
        }
        return withStand(eventId, caller.userId, exhibitorId);
      }
      const {cards} = services;
      if (
        !asStand &&
        (await cards.areContacts(eventId, caller.userId, userId))
      ) {
        return findOrCreate(
          {eventId, userId: caller.userId, peerId: userId},
          () => personOf(eventId, userId),
        );
      }
      found(
        caller.exhibitorId &&
          (await cards.isLeadOf(eventId, userId, caller.exhibitorId)),
      );
      return withStand(eventId, userId, caller.exhibitorId);
    },

    /** Whether a person and another person or stand have a conversation that either blocked. */
    isBlocked: async (eventId, userId, otherId) =>
      isBlocked((await find(eventId, userId, otherId)) ?? {}),
  };
}
