import {createAttachments} from './attachments.js';
import {createConversations} from './conversations.js';
import {createInbox} from './inbox.js';
import {createMessages} from './messages.js';
import {createReports} from './reports.js';
import {createTeam} from './team.js';
import {scheduleUnreadNotices} from './unreadNotices.js';

export function createChat(services) {
  const conversations = createConversations(services);
  const messages = createMessages(services, conversations);
  const reports = createReports(services, conversations);
  scheduleUnreadNotices(services);
  return {
    conversations,
    messages,
    reports,
    attachments: createAttachments(services, conversations, reports),
    inbox: createInbox(services),
    team: createTeam(services),
    close: messages.close,
  };
}
