// Who may do what. Every route and socket event names one of these policies.
import {Refusal} from '@exhibition/rules/errors';
import {admits, isLive, opensAt} from '@exhibition/rules/events';
import {lockRow} from './database.js';
import {found} from './replies.js';

const anyone = () => true;

const POLICIES = {
  public: {who: 'anyone', anonymous: true, allows: anyone},
  passwordPending: {
    who: 'anyone signed in, even before the first password change',
    beforePasswordChange: true,
    allows: anyone,
  },
  signedIn: {who: 'anyone signed in', allows: anyone},
  reader: {
    who: 'anyone signed in, by header or by the read token in the path',
    byReadToken: true,
    allows: anyone,
  },
  admin: {who: 'server admins', allows: caller => caller.isAdmin},
  invited: {
    who: 'anyone invited to the event, even before they can enter',
    inEvent: true,
    beforeEntry: true,
    allows: anyone,
  },
  invitee: {
    who: 'anyone who can enter the event',
    inEvent: true,
    allows: anyone,
  },
  exhibitor: {
    who: 'the staff of any stand',
    inEvent: true,
    allows: caller => caller.role === 'exhibitor',
  },
  standStaff: {
    who: 'the staff of that stand',
    inEvent: true,
    allows: (caller, target) =>
      caller.role === 'exhibitor' && caller.exhibitorId === target.exhibitorId,
  },
  organiser: {
    who: 'the organisers of the event',
    inEvent: true,
    allows: caller => caller.role === 'organiser',
  },
};

/** Denied by default: a declaration without a known policy stops the server at start. */
export function policyOf({name, access, live}) {
  const policy = POLICIES[access];
  if (!policy || (live && !policy.inEvent)) {
    throw new Error(`${name} declares no usable access policy`);
  }
  return policy;
}

export const isId = value =>
  typeof value === 'string' &&
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(value);

export const eventFromRow = row => ({
  ...row,
  hallLayout: JSON.parse(row.hallLayout),
  languages: JSON.parse(row.languages),
});

/**
 * Every change to an event's times, invitations, floor plan or meetings holds this lock, so none
 * of them can pass another.
 */
export const lockEvent = async (trx, eventId) =>
  eventFromRow(found(await lockRow(trx, 'events', eventId)));

const invitationKey = (eventId, userId) => `${eventId} ${userId}`;

export function createAccess({db, clock, caches, bus}) {
  const events = caches.create('events', async id => {
    const row = await db
      .selectFrom('events')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    return row && eventFromRow(row);
  });

  const invitations = caches.create('invitations', key => {
    const [eventId, userId] = key.split(' ');
    return db
      .selectFrom('invitations')
      .select([
        'id',
        'name',
        'company',
        'role',
        'exhibitorId',
        'status',
        'locked',
      ])
      .where('eventId', '=', eventId)
      .where('userId', '=', userId)
      .executeTakeFirst();
  });

  async function accept(invitation, key) {
    await db
      .updateTable('invitations')
      .set({status: 'accepted', enteredAt: clock.iso()})
      .where('id', '=', invitation.id)
      .where('status', '=', 'sent')
      .execute();
    invitations.invalidate([key]);
  }

  /**
   * The caller inside an event. The role comes from the invitation, never from a token,
   * so a change or revocation applies to the very next request.
   */
  async function enter(identity, eventId, {beforeEntry = false} = {}) {
    const key = isId(eventId) && invitationKey(eventId, identity.userId);
    const invitation = key && (await invitations.get(key));
    const event = invitation && (await events.get(eventId));
    if (!event) {
      throw new Refusal('not_found');
    }
    if (invitation.status === 'revoked') {
      throw new Refusal('no_active_invitation');
    }
    if (!beforeEntry) {
      if (invitation.locked) {
        throw new Refusal('invitation_locked');
      }
      if (!admits(event, invitation.role, clock.now())) {
        throw new Refusal('event_not_open', {opensAt: opensAt(event)});
      }
      if (invitation.status === 'sent') {
        await accept(invitation, key);
      }
    }
    // Spelt out, since this runs for every message and spreading costs several times more.
    return {
      userId: identity.userId,
      sessionId: identity.sessionId,
      isAdmin: identity.isAdmin,
      eventId,
      event,
      invitationId: invitation.id,
      name: invitation.name,
      company: invitation.company,
      role: invitation.role,
      exhibitorId: invitation.exhibitorId,
    };
  }

  function requireLive(event) {
    if (!isLive(event, clock.now())) {
      throw new Refusal('event_not_live');
    }
  }

  return {
    enter,
    event: events.get,

    /** Gives the caller if a declaration allows them at `target` (its ids), else throws. */
    async authorise(declaration, identity, target) {
      const policy = POLICIES[declaration.access];
      if (identity.mustChangePassword && !policy.beforePasswordChange) {
        throw new Refusal('must_change_password');
      }
      const caller = policy.inEvent
        ? await enter(identity, target.eventId, policy)
        : identity;
      if (!policy.allows(caller, target)) {
        throw new Refusal('forbidden');
      }
      if (declaration.live) {
        requireLive(caller.event);
      }
      return caller;
    },

    /** Call after committing a change to the event's row. */
    eventChanged(eventId) {
      events.invalidate([eventId]);
      bus.publish('event:changed', {eventId});
    },

    /** Call after committing a change to these people's invitations. Their sockets close. */
    invitationsChanged(eventId, userIds) {
      if (userIds.length > 0) {
        invitations.invalidate(
          userIds.map(userId => invitationKey(eventId, userId)),
        );
        bus.publish('invitations:changed', {eventId, userIds});
      }
    },
  };
}
