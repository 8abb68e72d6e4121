import {enterRoom} from '../server/testing/rooms.js';
import {createShow} from '../server/testing/show.js';
import {openAs, pressButton} from './steps/chat.js';
import {join, moveTo, standRoomOf} from './steps/rooms.js';
import {assertAccessible, journey, screenshot, see} from './support/index.js';

journey(
  '9: a ninth person who is moved into a breakout of eight sees "Room full"',
  async ({server, openPage}) => {
    const show = await createShow(server);
    const staff = await show.openStand('Lumen', undefined, {name: 'Sam Okoro'});
    const room = standRoomOf(staff);
    const host = await openAs(openPage, show, staff, room, {viewport: 'desk'});
    await join(host);

    const owner = {exhibitorId: staff.exhibitorId};
    const names = Array.from({length: 8}, (_, n) => `Guest ${n + 1}`);
    await Promise.all(
      names.map(async name => {
        const guest = await show.join('visitor', {name});
        await enterRoom(show, guest, owner, await show.socket(guest));
      }),
    );
    const visitor = await show.join('visitor', {name: 'Zoë Adler'});
    const ninth = await openAs(openPage, show, visitor, room);
    await join(ninth);
    await see(ninth, 'Page 1 of 2');
    await screenshot(ninth, 'room-paged');
    await pressButton(ninth, 'Next page');
    await see(ninth, 'Page 2 of 2');

    await pressButton(host, 'Participants');
    await pressButton(host, 'Add breakout room');
    for (const name of names) {
      await moveTo(host, name, 'Breakout 1');
    }
    await see(host, '8 of 8');
    await moveTo(host, 'Zoë Adler', 'Breakout 1');

    await see(ninth, /^Room full/);
    await see(ninth, 'Main room');
    await see(host, 'Room full');
    await see(host.getByRole('group', {name: 'Main room'}), 'Zoë Adler');
    await assertAccessible(host);
    await screenshot(host, 'room-breakouts');
    await screenshot(ninth, 'room-full');
  },
);
