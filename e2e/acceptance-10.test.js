import assert from 'node:assert/strict';
import {createShow} from '../server/testing/show.js';
import {
  assertOrder,
  messages,
  openAs,
  openChat,
  seeMark,
  sendMessage,
} from './steps/chat.js';
import {
  assertAccessible,
  journey,
  screenshot,
  see,
  seeNo,
} from './support/index.js';

journey(
  '10: a message sent in airplane mode shows as queued and is delivered after reconnecting',
  async ({server, openPage}) => {
    const show = await createShow(server);
    const staff = await show.openStand('Lumen');
    const visitor = await show.join('visitor', {name: 'Zoë Adler'});
    const phone = await openAs(
      openPage,
      show,
      visitor,
      `thread?exhibitorId=${staff.exhibitorId}`,
      {viewport: 'phone'},
    );
    await see(phone, 'Start the conversation');

    await phone.context().setOffline(true);
    await see(phone, /^Offline/);
    const questions = [
      'Question 1: do you ship to Oman?',
      'Question 2: by sea?',
    ];
    for (const question of questions) {
      await sendMessage(phone, question);
    }
    await see(messages(phone), 'Queued');
    await assertAccessible(phone);
    await screenshot(phone, 'chat-queued');
    assert.deepEqual(
      (await staff.must('GET', `${show.path}/conversations`)).items,
      [],
    );

    await phone.context().setOffline(false);
    await seeMark(phone, 'Sent');
    await seeNo(phone, 'Queued');
    await seeNo(phone, /^Offline/);

    const desk = await openAs(openPage, show, staff, 'chats', {
      viewport: 'desk',
    });
    await openChat(desk, 'Zoë Adler');
    await assertOrder(desk, /^Question/, questions);
    await seeMark(phone, 'Read');
    await assertOrder(phone, /^Question/, questions);
  },
);
