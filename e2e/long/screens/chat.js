import {randomUUID} from 'node:crypto';
import {REPORT_REASONS} from '@exhibition/rules/chat';

export default async function chat({show, visitor, staff}) {
  const {id: conversationId} = await visitor.must(
    'POST',
    `${show.path}/conversations`,
    {
      exhibitorId: staff.exhibitorId,
    },
  );
  async function say(person, text) {
    const socket = await show.socket(person);
    await socket.request('message:send', {
      conversationId,
      clientId: randomUUID(),
      text,
    });
    socket.close();
  }
  await say(
    staff,
    'Welcome! Our price list: https://example.com/price-list-2027',
  );
  await say(visitor, 'هل يتوفر طراز Lumen 40 للشحن إلى الرياض؟');
  await visitor.must(
    'POST',
    `${show.path}/conversations/${conversationId}/reports`,
    {
      seq: 1,
      reason: REPORT_REASONS[0],
    },
  );
  const params = {conversationId};
  return [
    {screen: 'Chats'},
    {screen: 'Chats', as: 'staff'},
    {screen: 'Thread', params},
    {screen: 'Thread', params, as: 'staff'},
    {screen: 'ChatDetails', params, as: 'staff'},
    {screen: 'SharedFiles', params},
    {screen: 'SavedReplies', as: 'staff'},
    {screen: 'console/Reports'},
  ];
}
