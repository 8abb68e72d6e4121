import {withoutDirectionMarks} from '@exhibition/rules/cards';
import {inBatches} from '../../core/database.js';
import {rooms} from '../../core/realtime.js';
import {found, requireVersion} from '../../core/replies.js';
import {cardOf, involving, lockCard, otherIn, searchTextOf} from './rows.js';

export const PHOTO_OWNER = 'card';

const OPTIONAL_FIELDS = ['phone', 'email', 'website', 'photoUrl'];

export const photoOwner = ({eventId, userId}) => ({
  kind: PHOTO_OWNER,
  id: `${eventId} ${userId}`,
});

export const ownerOfPhoto = file => file.ownerId.split(' ')[1];

function fieldsFrom(invitation) {
  const name = withoutDirectionMarks(invitation.name);
  const company = withoutDirectionMarks(invitation.company);
  const searchText = searchTextOf({name, company});
  return {name, company, email: invitation.email, searchText};
}

function toColumns({shareOnVisit, listed, interests, ...texts}) {
  const emptied = OPTIONAL_FIELDS.filter(field => texts[field] === '');
  return {
    ...texts,
    ...Object.fromEntries(emptied.map(field => [field, null])),
    ...(shareOnVisit !== undefined && {shareOnVisit: Number(shareOnVisit)}),
    ...(listed !== undefined && {listed: Number(listed)}),
    ...(interests && {interests: JSON.stringify([...new Set(interests)])}),
  };
}

const fromRow = row => ({...row, interests: JSON.parse(row.interests)});

export function createOwnCards({db, clock, files, realtime, bus, jobs}) {
  const claimAndFill = ids =>
    db.transaction().execute(async trx => {
      const claimed = await trx
        .updateTable('invitations')
        .set({cardFilled: 1})
        .where('id', 'in', ids)
        .where('cardFilled', '=', 0)
        .returningAll()
        .execute();
      const cards = claimed.map(invitation => ({
        eventId: invitation.eventId,
        userId: invitation.userId,
        ...fieldsFrom(invitation),
        updatedAt: clock.iso(),
      }));
      if (cards.length > 0) {
        await trx
          .insertInto('cards')
          .values(cards)
          .onConflict(conflict => conflict.doNothing())
          .execute();
      }
    });

  /** Gives a card to those of the invitations that `narrow` picks that have never had one. */
  async function fill(narrow) {
    const unfilled = await db
      .selectFrom('invitations')
      .select('invitations.id')
      .where('cardFilled', '=', 0)
      .$call(narrow)
      .execute();
    await inBatches(
      unfilled.map(({id}) => id),
      claimAndFill,
    );
  }

  const fillFor = (eventId, userId) =>
    fill(query => query.where(eb => eb.and({eventId, userId})));

  // Staff are listed before they first come, and until then the organiser may correct them.
  const followCorrections = (eventId, userIds) =>
    inBatches(userIds, async batch => {
      const corrected = await db
        .selectFrom('invitations')
        .selectAll()
        .where(eb => eb.and({eventId, status: 'sent', cardFilled: 1}))
        .where('userId', 'in', batch)
        .execute();
      for (const invitation of corrected) {
        await db
          .updateTable('cards')
          .set(fieldsFrom(invitation))
          .where(eb => eb.and({eventId, userId: invitation.userId, version: 1}))
          .execute();
      }
    });
  bus.subscribe('invitations:changed', ({eventId, userIds}) =>
    jobs.inBackground('cards.corrections', () =>
      followCorrections(eventId, userIds),
    ),
  );

  const recordSharing = (trx, {eventId, userId}, isOn) =>
    (isOn
      ? trx
          .insertInto('sharePeriods')
          .values({eventId, userId, startsAt: clock.iso()})
      : trx
          .updateTable('sharePeriods')
          .set({endsAt: clock.iso()})
          .where(eb => eb.and({eventId, userId}))
          .where('endsAt', 'is', null)
    ).execute();

  async function replacePhoto(trx, caller, url) {
    if (url) {
      const use = {url, purpose: 'photo', field: 'photoUrl'};
      await files.attach(trx, caller, photoOwner(caller), use);
    }
    await files.keepOnly(trx, photoOwner(caller), url ? [url] : []);
  }

  async function tellHolders({eventId, userId}) {
    const swaps = await db
      .selectFrom('cardSwaps')
      .select(['fromUserId', 'toUserId'])
      .$call(involving({eventId, userId}))
      .where('status', '=', 'accepted')
      .execute();
    const people = [userId, ...swaps.map(swap => otherIn(swap, userId))];
    realtime
      .to(people.map(id => rooms.user(eventId, id)))
      .emit('card:update', {userId});
  }

  async function read({eventId, userId}) {
    await fillFor(eventId, userId);
    const card = cardOf(db, eventId, userId).selectAll();
    return fromRow(found(await card.executeTakeFirst()));
  }

  return {
    fillFor,
    read,

    fillForStaff: eventId =>
      fill(query =>
        query.where('exhibitorId', 'in', eb =>
          eb
            .selectFrom('exhibitors')
            .select('exhibitors.id')
            .where('exhibitors.eventId', '=', eventId)
            .where('published', '=', 1),
        ),
      ),

    /** A new card for someone who deleted theirs. It starts as the first one did. */
    async start(caller) {
      await db
        .updateTable('invitations')
        .set({cardFilled: 0})
        .where('id', '=', caller.invitationId)
        .execute();
      return read(caller);
    },

    async change(caller, {version, ...input}) {
      const {eventId, userId} = caller;
      await fillFor(eventId, userId);
      const saved = await db.transaction().execute(async trx => {
        const before = found(await lockCard(trx, eventId, userId));
        requireVersion(before, version);
        const card = {...before, ...toColumns(input)};
        if (card.photoUrl !== before.photoUrl) {
          await replacePhoto(trx, caller, card.photoUrl);
        }
        if (card.shareOnVisit !== before.shareOnVisit) {
          await recordSharing(trx, caller, card.shareOnVisit);
        }
        return trx
          .updateTable('cards')
          .set({
            ...toColumns(input),
            searchText: searchTextOf(card),
            version: before.version + 1,
            updatedAt: clock.iso(),
          })
          .where(eb => eb.and({eventId, userId}))
          .returningAll()
          .executeTakeFirst();
      });
      await tellHolders(caller);
      return fromRow(saved);
    },
  };
}
