import assert from 'node:assert/strict';
import {MB} from '@exhibition/rules/limits';
import {PDF, plainPicture} from '../../server/testing/uploads.js';
import {
  attach,
  composer,
  messages,
  openAs,
  openChat,
  pressButton,
  readReply,
  seeMark,
  sendMessage,
} from '../steps/chat.js';
import {DESK, PHONE, check, standChat} from '../steps/standChat.js';
import {journey, screenshot, see} from '../support/index.js';

const choose = (page, name) => page.getByRole('radio', {name}).click();

journey(
  'a team claims a question, answers from a saved reply and hands it on',
  async ({server, openPage}) => {
    const {show, visitor, sam, cleo, thread} = await standChat(server);
    const phone = await openAs(openPage, show, visitor, thread, {
      ...PHONE,
      zone: 'Asia/Tokyo',
    });
    const desk = await openAs(openPage, show, sam, 'chats', DESK);
    await see(desk, 'No chats yet');
    await see(phone, 'The whole stand team can read this chat.');

    await pressButton(desk, 'Saved replies');
    for (const [language, text] of [
      ['English', 'Thank you for visiting.'],
      ['日本語', 'ご来場ありがとうございます。'],
    ]) {
      await pressButton(desk, 'Add a reply');
      await desk.getByRole('textbox', {name: 'Text'}).fill(text);
      await desk.getByLabel(/^Language/).click();
      await choose(desk, language);
      await pressButton(desk, 'Save');
      await desk.getByRole('button', {name: text}).waitFor();
    }
    await check(desk, 'saved-replies');
    await pressButton(desk, 'Back');

    await sendMessage(
      phone,
      'Do you ship to Osaka? Our specification is at https://example.com/spec, not http://example.com/old.',
    );
    await visitor.must('PATCH', '/me', {locale: 'ja'});
    await choose(desk, 'Unanswered (1)');
    await openChat(desk, 'Aiko Tanaka');
    await see(desk, /Tokyo, UTC\+9/);
    await seeMark(phone, 'Read');
    const link = messages(desk).getByRole('link');
    assert.equal(await link.getAttribute('href'), 'https://example.com/spec');
    assert.equal(await link.getAttribute('target'), '_blank');

    await pressButton(desk, 'Saved replies');
    const offered = desk
      .getByRole('dialog')
      .getByRole('button', {name: /visiting|ご来場/});
    assert.equal(
      await offered.first().textContent(),
      'ご来場ありがとうございます。',
    );
    await offered.first().click();
    await composer(desk).pressSequentially('!');
    await see(phone, 'Sam Okafor is typing…');
    await screenshot(phone, 'chat-typing');
    await composer(desk).press('Enter');
    await readReply(phone, 'ご来場ありがとうございます。!');
    await readReply(phone, 'Sam Okafor');
    await see(desk, 'Everyone has an answer');
    await choose(desk, 'Mine');
    await desk
      .getByRole('button', {name: /^Aiko Tanaka, Online.*With you/})
      .waitFor();
    await check(desk, 'team-desk');

    await pressButton(desk, 'Hand on');
    await choose(desk, 'Cleo Marchetti');
    await see(desk, 'With Cleo Marchetti');
    await see(desk, 'No chats yet');

    const cleosPhone = await openAs(openPage, show, cleo, 'chats', PHONE);
    await choose(cleosPhone, 'Mine');
    await see(cleosPhone, 'With you');
    await check(cleosPhone, 'team-list');
    await openChat(cleosPhone, 'Aiko Tanaka');
    await sendMessage(cleosPhone, 'Yes, within ten days.');
    await readReply(phone, 'Cleo Marchetti');
    await check(cleosPhone, 'team-thread');
    await check(phone, 'thread');
  },
);

journey(
  'a product, a picture and a PDF go with messages',
  async ({server, openPage}) => {
    const {show, visitor, sam, thread} = await standChat(server);
    const product = await sam.must('POST', `${sam.stand}/products`, {
      name: 'Arc floor lamp',
    });
    const phone = await openAs(
      openPage,
      show,
      visitor,
      `thread?exhibitorId=${sam.exhibitorId}&productId=${product.id}&draft=How%20tall%20is%20it%3F`,
      PHONE,
    );
    await see(phone, 'Arc floor lamp');
    await pressButton(phone, 'Send');
    await readReply(phone, 'How tall is it?');

    await attach(phone, 'PDF', {
      name: 'huge.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.alloc(10 * MB + 1),
    });
    await see(phone, 'The limit is 10 MB');
    await attach(phone, 'PDF', {
      name: 'Floor plan.pdf',
      mimeType: 'application/pdf',
      buffer: PDF,
    });
    await phone.getByRole('button', {name: 'Remove the attachment'}).waitFor();
    await sendMessage(phone, 'Here is the room.');
    const buffer = await plainPicture({width: 800, height: 600})
      .png()
      .toBuffer();
    await attach(phone, 'Picture', {
      name: 'room.png',
      mimeType: 'image/png',
      buffer,
    });
    await phone.getByRole('button', {name: 'Remove the attachment'}).waitFor();
    await check(phone, 'attaching');
    await pressButton(phone, 'Send');

    const desk = await openAs(openPage, show, sam, thread, DESK);
    await readReply(desk, 'Arc floor lamp');
    assert.equal(await messages(desk).getByText('Arc floor lamp').count(), 1);
    await pressButton(messages(desk), /View the picture room/);
    await desk.waitForFunction(
      () =>
        document.querySelector('[role=dialog] img[alt^=room]')?.naturalWidth ===
        800,
    );
    await check(desk, 'viewer');
    await pressButton(desk, 'Close');
    await messages(desk).getByText('Here is the room.').hover();
    await check(desk, 'attachments');

    await pressButton(desk, 'Chat details');
    await desk.getByRole('button', {name: /View the picture room/}).waitFor();
    await check(desk, 'details');
    await pressButton(desk, 'Shared files');
    await choose(desk, 'Documents (1)');
    await check(desk, 'files');
    const [download] = await Promise.all([
      new Promise(resolve => {
        desk.once('download', resolve);
        desk.context().once('page', tab => tab.once('download', resolve));
      }),
      pressButton(desk, /Floor plan\.pdf/),
    ]);
    assert.equal(download.suggestedFilename(), 'Floor plan.pdf');
  },
);

journey(
  'a visitor copies, reports and blocks, and a refused message can be sent again',
  async ({server, openPage}) => {
    const {show, visitor, sam, say, texts, thread} = await standChat(server);
    await say(sam, 'Welcome', 'Pay a deposit today');
    const phone = await openAs(openPage, show, visitor, thread, {
      ...PHONE,
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    const desk = await openAs(openPage, show, sam, thread, DESK);
    await readReply(desk, 'Welcome');
    await desk.context().setOffline(true);
    await see(desk, /^Offline/);
    await sendMessage(desk, 'Last chance');

    await pressButton(phone, 'Message options');
    await pressButton(phone, 'Copy text');
    await see(phone, 'Copied');
    assert.equal(
      await phone.evaluate(() => navigator.clipboard.readText()),
      'Welcome',
    );

    await pressButton(phone, 'Chat details');
    await pressButton(phone, 'Report a message');
    await choose(phone, 'Fraud');
    await check(phone, 'report');
    await pressButton(phone, 'Send the report');
    await see(phone, 'The organisers have your report.');
    const {items} = await show.organiser.must('GET', `${show.path}/reports`);
    assert.deepEqual(
      items.map(({reason, message}) => [reason, message.text]),
      [['fraud', 'Pay a deposit today']],
    );

    await pressButton(phone, 'Block');
    await see(phone, 'Block Lumen?');
    await pressButton(phone, 'Block');
    await see(phone, 'Unblock');
    await pressButton(phone, 'Back');
    await see(phone, 'You have blocked this chat.');

    await desk.context().setOffline(false);
    await see(messages(desk), 'Not sent');
    await see(desk, 'You can no longer write in this chat.');
    await check(desk, 'refused');

    await pressButton(phone, 'Unblock');
    await composer(desk).waitFor();
    await pressButton(desk, 'Try again');
    await readReply(phone, 'Last chance');
    assert.deepEqual(await texts(), [
      'Welcome',
      'Pay a deposit today',
      'Last chance',
    ]);
  },
);
