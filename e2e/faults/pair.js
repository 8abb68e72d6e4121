import {DAY, toIso} from '@exhibition/rules/time';
import {launchServer} from '../../server/testing/server.js';
import {createShow} from '../../server/testing/show.js';
import {startDevice, until} from './device.js';

/** A real server, and a connected device each for a visitor and a stand who have not yet talked. */
export async function startPair(t) {
  const server = await launchServer({CHAT_PER_MINUTE: '100000'});
  t.after(server.close);
  const show = await createShow(server, {endsAt: toIso(Date.now() + 30 * DAY)});
  const [visitor, staff] = await Promise.all([
    show.join('visitor'),
    show.openStand('Lumen'),
  ]);
  const phone = await startDevice(t, server, show, visitor);
  const desk = await startDevice(t, server, show, staff);
  await until(() => phone.isConnected() && desk.isConnected());

  /** Every message as the server holds it, read as `reader`. */
  async function history(reader = visitor, cursor = 0) {
    const path = `${show.path}/conversations`;
    const [conversation] = (await reader.must('GET', path)).items;
    if (!conversation) {
      return [];
    }
    const {items, next} = await reader.must(
      'GET',
      `${path}/${conversation.id}/messages?cursor=${cursor}`,
    );
    return next ? [...items, ...(await history(reader, next))] : items;
  }

  return {
    server,
    show,
    visitor,
    staff,
    phone,
    desk,
    history,
    ask: text => phone.chat.send({exhibitorId: staff.exhibitorId}, {text}),
  };
}

/** Pages back to the first message, once the device has caught up to `lastSeq`. */
export async function wholeThread(device, lastSeq) {
  await until(() => device.thread.cursor >= lastSeq);
  await until(async () => {
    const [{seq, conversationId}] = device.thread.messages;
    await device.chat.threads.loadOlder(conversationId);
    return seq === 1;
  });
  return device.thread.messages;
}
