import assert from 'node:assert/strict';
import {
  assertOrder,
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
import {journey, see, seeNo} from '../support/index.js';

journey(
  'two tabs share one outbox and one read mark',
  async ({server, openPage}) => {
    const {show, visitor, sam, say, texts, thread} = await standChat(server);
    await say(sam, 'Note 0');
    const first = await openAs(openPage, show, visitor, 'chats', PHONE);
    await first.getByRole('button', {name: /^Lumen, 1 new/}).waitFor();
    await first.getByLabel('Chats, 1 new').waitFor();
    await check(first, 'list');

    const second = await first.context().newPage();
    await second.goto(`${show.path}/${thread}`);
    await first.getByLabel('Chats, 1 new').waitFor({state: 'detached'});
    await openChat(first, 'Lumen');
    await readReply(first, 'Note 0');

    await first.context().setOffline(true);
    const notes = [0, 1, 2, 3, 4].map(number => `Note ${number}`);
    for (const [index, note] of notes.slice(1).entries()) {
      const [writer, other] = index % 2 ? [first, second] : [second, first];
      await see(writer, /^Offline/);
      await sendMessage(writer, note);
      await readReply(other, note);
    }
    await first.context().setOffline(false);
    for (const page of [first, second]) {
      await seeNo(page, 'Queued');
      await messages(page)
        .getByRole('img', {name: 'Sending'})
        .first()
        .waitFor({state: 'detached'});
      await assertOrder(page, /^Note/, notes);
    }
    assert.deepEqual(await texts(), notes);
  },
);

journey(
  'Enter sends, but not to confirm a Japanese conversion or past the limit',
  async ({server, openPage}) => {
    const {show, visitor, texts, thread} = await standChat(server);
    const desk = await openAs(openPage, show, visitor, thread, DESK);
    const input = composer(desk);
    await input.focus();

    const browser = await desk.context().newCDPSession(desk);
    await browser.send('Input.imeSetComposition', {
      text: 'にほん',
      selectionStart: 3,
      selectionEnd: 3,
    });
    await browser.send('Input.dispatchKeyEvent', {
      type: 'rawKeyDown',
      key: 'Enter',
      windowsVirtualKeyCode: 13,
    });
    await browser.send('Input.insertText', {text: '日本'});
    // Safari reports the confirming key after the composition has ended.
    await browser.send('Input.dispatchKeyEvent', {
      type: 'rawKeyDown',
      key: 'Enter',
      windowsVirtualKeyCode: 229,
    });
    await input.press('Shift+Enter');
    await input.pressSequentially('2');
    assert.equal(await input.inputValue(), '日本\n2');

    await desk.reload();
    await desk.waitForFunction(
      () => document.querySelector('textarea')?.value === '日本\n2',
    );
    await input.press('Enter');
    await seeMark(desk, 'Sent');

    await input.fill('😀'.repeat(4001));
    await see(desk, /Too long to send: 4,?001 of 4,?000/);
    await input.press('Enter');
    await input.fill('😀'.repeat(4000));
    await input.press('Enter');
    await readReply(desk, '😀');
    await messages(desk)
      .getByRole('img', {name: 'Sending'})
      .waitFor({state: 'detached'});
    assert.deepEqual(await texts(), ['日本\n2', '😀'.repeat(4000)]);
  },
);

journey(
  'a long thread opens at its end, pages back, and is read only at its end',
  async ({server, openPage}) => {
    const {show, visitor, sam, say, read, thread} = await standChat(server);
    await say(
      sam,
      ...Array.from({length: 130}, (_, index) => `Line ${index + 1}.`),
    );
    const phone = await openAs(openPage, show, visitor, 'chats', PHONE);
    await phone.getByRole('searchbox').fill('no such words');
    await see(phone, 'Nothing matches');
    await phone.getByRole('searchbox').fill('line 17.');
    await openChat(phone, 'Lumen');
    await readReply(phone, 'Line 130.');
    assert.equal(await messages(phone).getByText('Line 80.').count(), 0);
    assert.ok(phone.url().endsWith(thread));

    await messages(phone).hover();
    while ((await messages(phone).getByText('Line 1.').count()) === 0) {
      await phone.mouse.wheel(0, -400);
    }
    await say(sam, 'Are you still there?');
    const toLatest = phone.getByRole('button', {
      name: 'Go to the latest message, 1 new',
    });
    await toLatest.waitFor();
    assert.equal((await read(visitor)).unread, 1);
    await Promise.all([phone.waitForResponse(/\/read$/), toLatest.click()]);
    await readReply(phone, 'Are you still there?');
    assert.equal((await read(visitor)).unread, 0);
  },
  {CHAT_PER_MINUTE: '1000'},
);

journey(
  'a thread reads right to left in Arabic',
  async ({server, openPage}) => {
    const {show, visitor, sam, say} = await standChat(server);
    await say(visitor, 'هل تشحنون إلى مسقط؟', 'Model AX-200, please.');
    await say(sam, 'نعم، خلال عشرة أيام. التفاصيل في https://example.com/oman');
    await visitor.must('PATCH', '/me', {locale: 'ar', timezone: 'Asia/Muscat'});
    const phone = await openAs(openPage, show, sam, 'chats', {
      ...PHONE,
      language: 'ar',
    });
    await see(phone, 'Aiko Tanaka');
    await check(phone, 'list-arabic');
    await pressButton(phone, /Aiko Tanaka/);
    const log = phone.getByRole('log');
    const [theirs, own] = await Promise.all(
      [/مسقط/, /عشرة/].map(text => log.getByText(text).boundingBox()),
    );
    assert.ok(own.x < theirs.x);
    await check(phone, 'thread-arabic');
  },
);
