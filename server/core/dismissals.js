import {admits} from '@exhibition/rules/events';
import {SECOND} from '@exhibition/rules/time';
import {inBatches} from './database.js';
import {rooms} from './socketRooms.js';

/** Has `dismiss(rooms)` close this node's sockets once their people may no longer be there. */
export function dismissOutsiders(services, io, dismiss) {
  const {db, sessions, access, bus, jobs, clock} = services;
  const everySocket = () => [...io.sockets.sockets.values()];

  async function dismissUnadmitted(eventId) {
    const event = await access.event(eventId);
    if (!event || !admits(event, 'visitor', clock.now())) {
      dismiss([event ? rooms.role(eventId, 'visitor') : rooms.event(eventId)]);
    }
  }

  async function dismissEnded() {
    const ids = everySocket().map(({data}) => data.caller.sessionId);
    sessions.announceEnded(await sessions.endedAmong(ids));
  }

  async function dismissChanged(sockets) {
    const rows = await db
      .selectFrom('invitations')
      .select(['id', 'role', 'exhibitorId'])
      .where(
        'id',
        'in',
        sockets.map(({data}) => data.caller.invitationId),
      )
      .where('status', '!=', 'revoked')
      .where('locked', '=', 0)
      .execute();
    const invitations = new Map(rows.map(row => [row.id, row]));
    for (const {id, data} of sockets) {
      const {invitationId, role, exhibitorId} = data.caller;
      const now = invitations.get(invitationId);
      if (now?.role !== role || now.exhibitorId !== exhibitorId) {
        dismiss([id]);
      }
    }
  }

  async function checkEveryone() {
    const sockets = everySocket();
    const eventIds = new Set(sockets.map(({data}) => data.caller.eventId));
    await inBatches(sockets, dismissChanged);
    await Promise.all([...eventIds].map(dismissUnadmitted));
    await dismissEnded();
  }

  bus.subscribe('sessions:ended', ids => dismiss(ids.map(rooms.session)));
  bus.subscribe('invitations:changed', ({eventId, userIds}) =>
    dismiss(userIds.map(userId => rooms.user(eventId, userId))),
  );
  bus.subscribe('event:changed', ({eventId}) => {
    io.local.to(rooms.event(eventId)).emit('event:update');
    jobs.inBackground('sockets.admit', () => dismissUnadmitted(eventId));
  });

  // Sessions also end by age and from the command line, which nothing announces.
  jobs.every('sockets.sweep', 20 * SECOND, dismissEnded, {onEveryNode: true});

  // Said again each round while it lasts, so one check at a time is enough.
  let isChecking = false;
  bus.subscribe('bus:missed', () => {
    if (!isChecking) {
      isChecking = true;
      jobs.inBackground('sockets.check', () =>
        checkEveryone().finally(() => (isChecking = false)),
      );
    }
  });
}
