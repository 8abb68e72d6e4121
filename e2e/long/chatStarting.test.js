import assert from 'node:assert/strict';
import {cardShow} from '../../server/testing/cards.js';
import {
  composer,
  openAs,
  openChat,
  pressButton,
  readReply,
  seeMark,
  sendMessage,
} from '../steps/chat.js';
import {assertAccessible, journey, see} from '../support/index.js';

journey(
  'a question from a product’s bar is queued offline with its product',
  async ({server, openPage}) => {
    const show = await cardShow(server);
    const staff = await show.stand('Lumen', 'Sam Okafor');
    const visitor = await show.visitor('Aiko Tanaka');
    const {id} = await staff.must('POST', `${staff.stand}/products`, {
      name: 'Arc floor lamp',
    });
    const phone = await openAs(
      openPage,
      show,
      visitor,
      `stands/${staff.exhibitorId}/products/${id}`,
    );
    // A browser must have the thread's code before its connection drops.
    await pressButton(phone, 'Ask the exhibitor');
    await phone.getByRole('textbox', {name: 'Message', exact: true}).fill('');
    await pressButton(phone, 'Back');

    await phone.context().setOffline(true);
    await pressButton(phone, 'Suggest a message');
    await pressButton(phone, 'Send');
    await readReply(phone, 'Queued');
    await phone.context().setOffline(false);

    const desk = await openAs(openPage, show, staff, 'chats', {
      viewport: 'desk',
    });
    await openChat(desk, 'Aiko Tanaka');
    await readReply(desk, 'price and availability of Arc floor lamp');
    await readReply(desk, 'About this product');
    await seeMark(phone, 'Read');

    // As when a tablet is turned upright.
    await composer(desk).fill('It ships in');
    await desk.setViewportSize({width: 800, height: 1280});
    await desk.getByRole('button', {name: 'Back'}).waitFor();
    await desk.keyboard.type(' May');
    assert.equal(await composer(desk).inputValue(), 'It ships in May');
    await pressButton(desk, 'Back');
    await desk.getByRole('button', {name: /^Aiko Tanaka,/}).waitFor();
  },
);

journey(
  'two contacts write to each other in private',
  async ({server, openPage}) => {
    const show = await cardShow(server);
    const [aiko, omar] = [
      await show.visitor('Aiko Tanaka'),
      await show.visitor('Omar Haddad'),
    ];
    await aiko.scan(omar);
    const aikos = await openAs(
      openPage,
      show,
      aiko,
      `thread?userId=${omar.id}`,
    );
    await see(aikos, 'This chat is between the two of you.');
    await sendMessage(aikos, 'Good to meet you');

    const omars = await openAs(openPage, show, omar, 'chats');
    await openChat(omars, 'Aiko Tanaka');
    await readReply(omars, 'Good to meet you');
    await sendMessage(omars, 'Likewise');
    await readReply(aikos, 'Likewise');
    await see(aikos, /^Online/);
    await assertAccessible(aikos);
  },
);
