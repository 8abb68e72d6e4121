// Saves a change to a meeting, and tells everyone whom it concerns.
import {sideOf, timeOf} from '@exhibition/rules/meetings';
import {rooms} from '../../core/realtime.js';
import {calendarLetter} from './calendar.js';
import {teamOf} from './diary.js';
import {shownMeeting} from './replies.js';
import {meetingById} from './rows.js';

/** What each person's calendar must hear, as `[userId, kind]`. */
function calendarNews(before, after) {
  const isUnchanged = ['status', 'startsAt', 'assigneeId'].every(
    field => before[field] === after[field],
  );
  if (!after.startsAt || isUnchanged) {
    return [];
  }
  const [visitor, oldHost] = [after.requesterId, before.assigneeId];
  if (after.status !== 'accepted') {
    return [
      [visitor, after.status === 'requested' ? 'returned' : 'cancelled'],
      [oldHost, 'cancelled'],
    ];
  }
  const kind = before.status === 'accepted' ? 'moved' : 'confirmed';
  return after.assigneeId === oldHost
    ? [
        [visitor, kind],
        [oldHost, kind],
      ]
    : [
        [visitor, kind],
        [after.assigneeId, 'confirmed'],
        [oldHost, 'cancelled'],
      ];
}

export function createChanges(services) {
  const {config, clock, mail, realtime} = services;

  async function mailCalendars(trx, event, before, after) {
    for (const [userId, kind] of calendarNews(before, after)) {
      const reader =
        userId && (await services.events.readerOf(event, userId, trx));
      if (reader) {
        const context = {reader, config, event, userId};
        await mail.queue(trx, [calendarLetter(after, kind, context)]);
      }
    }
  }

  async function notify(trx, event, meeting, change, caller) {
    const {id, requesterId, assigneeId, standName, requesterName} = meeting;
    const team = (await teamOf(trx, event, meeting.exhibitorId))
      .map(({userId}) => userId)
      .filter(userId => userId !== requesterId);
    const side = caller && sideOf(meeting, caller.userId);
    const notice = (userIds, name, kind = change) => ({
      eventId: event.id,
      userIds: userIds.filter(userId => userId !== caller?.userId),
      kind: `meetings_${kind}`,
      subjectId: id,
      data: {name, time: timeOf(meeting)},
    });
    const hosts = team.includes(assigneeId) ? [assigneeId] : team;
    const notices = [notice([requesterId], standName)];
    if (side !== 'stand') {
      notices.push(notice(hosts, requesterName));
    } else if (change === 'accepted') {
      notices.push(notice(hosts, requesterName, 'assigned'));
    } else if (change === 'cancelled' && assigneeId) {
      notices.push(notice(hosts, requesterName));
    }
    // Older news of this meeting no longer asks anything of anyone.
    return [
      await services.notices.settle(trx, id, [requesterId, ...team]),
      await services.notices.post(trx, notices),
    ];
  }

  function postNote(meeting, change, caller) {
    const {id, eventId, exhibitorId, requesterId: userId, version} = meeting;
    const {status, slots, chosenSlot, topic, reason} = meeting;
    // A message needs a sender, so what nobody did is filed under the visitor.
    return services.chat.postNote(
      caller ?? {eventId, userId, name: meeting.requesterName},
      {userId, exhibitorId},
      `meeting ${id} ${version}`,
      {meeting: {id, change, status, slots, chosenSlot, topic, reason}},
    );
  }

  /** Gives the function to call after the commit, which gives the meeting as it now is. */
  async function record(trx, event, before, change, caller) {
    const meeting = await meetingById(trx, before.id);
    const announcements = await notify(trx, event, meeting, change, caller);
    if (mail.isConfigured) {
      await mailCalendars(trx, event, before, meeting);
    }
    return async () => {
      realtime
        .to([
          rooms.user(event.id, meeting.requesterId),
          rooms.staff(meeting.exhibitorId),
        ])
        .emit('meeting:update', shownMeeting(meeting));
      announcements.forEach(announce => announce());
      await postNote(meeting, change, caller);
      return meeting;
    };
  }

  return {
    record,

    /** `change` names what happened, and the rest are columns. No `caller` means nobody's doing. */
    async save(trx, event, meeting, {change, ...columns}, caller) {
      await trx
        .updateTable('meetings')
        .set({...columns, version: meeting.version + 1, updatedAt: clock.iso()})
        .where('id', '=', meeting.id)
        .execute();
      return record(trx, event, meeting, change, caller);
    },
  };
}
