// Who may enter a room follows from what it belongs to.
import {Refusal} from '@exhibition/rules/errors';
import {ownerOf} from '@exhibition/rules/rooms';
import {found} from '../../core/replies.js';

export function createOwners(services) {
  async function staffOf(exhibitorId) {
    const staff = await services.db
      .selectFrom('exhibitorStaff')
      .select('userId')
      .where('exhibitorId', '=', exhibitorId)
      .execute();
    return staff.map(({userId}) => userId);
  }

  async function ofConversation(caller, id) {
    const {conversations, inbox} = services.chat;
    const {conversation, side} = await conversations.membership(caller, id);
    if (!(await conversations.isOpen(conversation))) {
      throw new Refusal('blocked');
    }
    const {userId, peerId, exhibitorId} = conversation;
    const sideB = exhibitorId ? await staffOf(exhibitorId) : [peerId];
    return {
      title: (await inbox.one(caller, id)).peer.name,
      exhibitorId,
      calleeIds: side === 'a' ? sideB : [userId],
    };
  }

  async function ofMeeting(caller, id) {
    const meeting = await services.meetings.one(caller, id);
    found(meeting.status === 'accepted');
    const {requesterId, assigneeId, exhibitorId} = meeting;
    return caller.userId === requesterId
      ? {title: meeting.standName, exhibitorId, calleeIds: [assigneeId]}
      : {title: meeting.requesterName, exhibitorId, calleeIds: [requesterId]};
  }

  async function ofStand({eventId, userId, ...caller}, exhibitorId) {
    const stand = await services.stands.publishedStand(eventId, exhibitorId);
    if (caller.exhibitorId === exhibitorId) {
      const title = stand?.companyName ?? caller.company;
      return {title, exhibitorId, calleeIds: []};
    }
    const title = found(stand).companyName;
    if (await services.chat.isBlocked(eventId, userId, exhibitorId)) {
      throw new Refusal('blocked');
    }
    return {title, exhibitorId, calleeIds: await staffOf(exhibitorId)};
  }

  /**
   * The room as the caller knows it, or a refusal: its `title`, the `exhibitorId` whose staff
   * host it, and the `calleeIds` to ring if none of them is there.
   */
  return async (caller, roomName) => {
    const {conversationId, meetingId, exhibitorId} = ownerOf(roomName);
    if (conversationId) {
      return ofConversation(caller, conversationId);
    }
    return meetingId
      ? ofMeeting(caller, meetingId)
      : ofStand(caller, found(exhibitorId));
  };
}
