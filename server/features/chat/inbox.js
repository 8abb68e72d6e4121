// Conversations as one person sees them in their list.
import {sql} from 'kysely';
import {searchTerms} from '@exhibition/rules/text';
import {contains} from '../../core/database.js';
import {newestFirst} from '../../core/pages.js';
import {found} from '../../core/replies.js';
import {messagesAt} from './messageRows.js';
import {columnOf, lastSeqOf, otherSide, peopleOn, sideOf} from './sides.js';

const UNREAD_CAP = 100;

/** SQL for a per-side column, from where `caller` stands. */
function viewpoint({userId}) {
  const pick = (ifA, ifB) =>
    sql`case when c."userId" = ${userId} then ${ifA} else ${ifB} end`;
  const column = (name, side) => sql.ref(`c.${columnOf(name, side)}`);
  return {
    side: pick(sql.lit('a'), sql.lit('b')),
    peerUserId: pick(sql.ref('c.peerId'), sql.ref('c.userId')),
    mine: name => pick(column(name, 'a'), column(name, 'b')),
    theirs: name => pick(column(name, 'b'), column(name, 'a')),
  };
}

export function createInbox({db}) {
  const visibleTo = ({eventId, userId, exhibitorId}) =>
    db
      .selectFrom('conversations as c')
      .where(eb =>
        eb.or([
          eb('c.userId', '=', userId),
          eb('c.peerId', '=', userId),
          ...(exhibitorId ? [eb('c.exhibitorId', '=', exhibitorId)] : []),
        ]),
      )
      // Hidden from the planner, which would otherwise walk the whole event's conversations.
      .where(sql`c."eventId" || ''`, '=', eventId);

  function conditions(caller) {
    const {mine, theirs} = viewpoint(caller);
    const isOwn = sql`(c."exhibitorId" is null or c."userId" = ${caller.userId})`;
    const isMine = sql`(${isOwn} or c."assigneeId" = ${caller.userId})`;
    const isOpen = sql`${mine('blocked')} = 0`;
    return {
      all: sql`1 = 1`,
      mine: isMine,
      blocked: sql`${mine('blocked')} = 1`,
      unanswered: sql`(${theirs('wordsSeq')} > ${mine('wordsSeq')} and ${isOpen})`,
      unread: sql`(${theirs('lastSeq')} > ${mine('readSeq')} and (${isMine} or c."assigneeId" is null))`,
    };
  }

  function matches(caller, q) {
    const name = searchTerms(q).map(term =>
      contains(viewpoint(caller).theirs('searchText'), term),
    );
    const inText = contains(sql`lower(text)`, q.toLowerCase());
    return eb =>
      eb.or([
        eb.and(name),
        sql`exists (select 1 from messages where "conversationId" = c.id and ${inText})`,
      ]);
  }

  function detailed(query, caller) {
    const {side, peerUserId, mine} = viewpoint(caller);
    const inEvent = (alias, userId) => join =>
      join
        .on(`${alias}.userId`, '=', userId)
        .onRef(`${alias}.eventId`, '=', 'c.eventId');
    return query
      .leftJoin('invitations as peer', inEvent('peer', peerUserId))
      .leftJoin('users as account', 'account.id', 'peer.userId')
      .leftJoin(
        'invitations as assignee',
        inEvent('assignee', sql.ref('c.assigneeId')),
      )
      .leftJoin('exhibitors as stand', 'stand.id', 'c.exhibitorId')
      .selectAll('c')
      .select([
        'peer.userId as peerUserId',
        'peer.name as peerName',
        'peer.company as peerCompany',
        'peer.locale as invitedLocale',
        'account.locale',
        'account.timezone',
        'assignee.name as assigneeName',
        'stand.companyName',
        'stand.logoUrl',
        sql`(select count(*) from (
          select 1 from messages m
          where m."conversationId" = c.id and m.seq > ${mine('readSeq')} and m.side != ${side}
          limit ${sql.lit(UNREAD_CAP)}) as unseen)`.as('unread'),
      ]);
  }

  function peerOf(row, side) {
    const nobody = {
      userId: null,
      company: '',
      logoUrl: null,
      locale: null,
      timezone: null,
    };
    if (row.exhibitorId && side === 'a') {
      return {...nobody, name: row.companyName, logoUrl: row.logoUrl};
    }
    const person = {
      ...nobody,
      userId: row.peerUserId,
      name: row.peerName,
      company: row.peerCompany,
    };
    return row.exhibitorId
      ? {
          ...person,
          locale: row.locale ?? row.invitedLocale,
          timezone: row.timezone,
        }
      : person;
  }

  async function shown(rows, caller) {
    const messageAt = await messagesAt(
      db,
      rows.map(row => [row.id, lastSeqOf(row)]),
    );
    return rows.map(row => {
      const side = sideOf(row, caller);
      const mine = name => row[columnOf(name, side)];
      const theirs = name => row[columnOf(name, otherSide(side))];
      return {
        ...row,
        side,
        kind: row.exhibitorId ? 'stand' : 'direct',
        // No outside provider carries chat, so a conversation goes by its own id.
        chatProviderId: row.id,
        peer: peerOf(row, side),
        assignee: row.assigneeId && {
          userId: row.assigneeId,
          name: row.assigneeName,
        },
        lastSeq: lastSeqOf(row),
        lastMessage: messageAt(row.id, lastSeqOf(row)) ?? null,
        readSeq: mine('readSeq'),
        peerReadSeq: theirs('readSeq'),
        unanswered: theirs('wordsSeq') > mine('wordsSeq'),
        blockedByMe: mine('blocked'),
        blockedByPeer: theirs('blocked'),
      };
    });
  }

  const byIds = (caller, ids) =>
    detailed(visibleTo(caller), caller).where('c.id', 'in', ids);

  return {
    async list(caller, {filter = 'all', q, exhibitorId, cursor}) {
      if (exhibitorId) {
        const own = detailed(visibleTo(caller), caller).where(eb =>
          eb.and({'c.userId': caller.userId, 'c.exhibitorId': exhibitorId}),
        );
        return {items: await shown(await own.execute(), caller)};
      }
      // The page is chosen first, so that only its rows are joined and counted.
      const listed = visibleTo(caller)
        .where('c.lastMessageAt', 'is not', null)
        .where(conditions(caller)[filter])
        .$if(Boolean(q), query => query.where(matches(caller, q)));
      const {items, next} = await newestFirst(
        listed,
        ['c.lastMessageAt', 'c.id'],
        cursor,
      );
      if (items.length === 0) {
        return {items};
      }
      const rows = await byIds(
        caller,
        items.map(({pageId}) => pageId),
      )
        .orderBy('c.lastMessageAt', 'desc')
        .orderBy('c.id', 'desc')
        .execute();
      return {items: await shown(rows, caller), next};
    },

    async one(caller, id) {
      const row = found(await byIds(caller, [id]).executeTakeFirst());
      const [[conversation], people] = await Promise.all([
        shown([row], caller),
        peopleOn(db, [row]),
      ]);
      return {
        ...conversation,
        memberIds: [...people(row, 'a'), ...people(row, 'b')],
      };
    },

    /** Whether `ownerId` has sent their card in a conversation that `reader` is in. */
    hasSentCard: async (reader, ownerId) =>
      Boolean(
        await visibleTo(reader)
          .innerJoin('messages as m', 'm.conversationId', 'c.id')
          .select('c.id')
          .where('m.cardOf', '=', ownerId)
          .executeTakeFirst(),
      ),

    summary(caller) {
      const {unread, unanswered} = conditions(caller);
      return visibleTo(caller)
        .select(({fn}) => [
          fn.countAll().filterWhere(unread).as('unread'),
          fn.countAll().filterWhere(unanswered).as('unanswered'),
        ])
        .executeTakeFirst();
    },
  };
}
