import {rooms} from '../../core/realtime.js';
import {createAttachments} from './attachments.js';
import {createConversations} from './conversations.js';
import {createInbox} from './inbox.js';
import {createMessages} from './messages.js';
import {createPairs} from './pairs.js';
import {createPeerPresence} from './peerPresence.js';
import {chatPrivacy} from './privacy.js';
import {createReports} from './reports.js';
import {createTeam} from './team.js';
import {scheduleUnreadNotices} from './unreadNotices.js';

export function createChat(services) {
  const conversations = createConversations(services);
  const pairs = createPairs(services);
  const inbox = createInbox(services);
  const messages = createMessages(services, conversations);
  const reports = createReports(services, conversations);
  scheduleUnreadNotices(services);
  return {
    ...chatPrivacy(services),
    pairs,
    inbox,
    conversations,
    messages,
    reports,
    attachments: createAttachments(services, conversations, reports),
    peerPresence: createPeerPresence(services, conversations),
    team: createTeam(services),
    close: messages.close,
    isBlocked: pairs.isBlocked,
    hasSentCard: inbox.hasSentCard,

    /** Call after committing that these people are contacts no longer. */
    parted: (eventId, userIds) =>
      services.bus.publish('chat:parted', {
        rooms: userIds.map(userId => rooms.user(eventId, userId)),
      }),

    /**
     * Shows something that `caller` did, such as `{meeting}`, in the thread between a person
     * and a stand, live or not. A thread that cannot take it, being blocked, is left alone.
     */
    async postNote(caller, {userId, exhibitorId}, clientId, extras) {
      try {
        const id = await pairs.withStand(caller.eventId, userId, exhibitorId);
        return await messages.postNote(caller, id, clientId, extras);
      } catch (error) {
        if (!['blocked', 'not_found'].includes(error.code)) {
          throw error;
        }
      }
    },
  };
}
