import assert from 'node:assert/strict';
import {DAY, HOUR, toIso} from '@exhibition/rules/time';
import {createShow} from '../server/testing/show.js';
import {pressButton} from './steps/chat.js';
import {
  join,
  openWithCamera,
  seeButton,
  seeMoving,
  tileOf,
} from './steps/rooms.js';
import {assertAccessible, journey, screenshot, see} from './support/index.js';

journey(
  '11: with the camera denied, a person joins with video off and an explanation',
  async ({server, openPage}) => {
    const show = await createShow(server);
    const staff = await show.openStand('Lumen', undefined, {name: 'Sam Okoro'});
    const visitor = await show.join('visitor', {name: 'Zoë Adler'});
    const slot = toIso(Math.ceil((server.now() + DAY) / HOUR) * HOUR);
    const {id} = await visitor.must('POST', `${show.path}/meetings`, {
      exhibitorId: staff.exhibitorId,
      slots: [slot],
    });
    await staff.must('POST', `${show.path}/meetings/${id}/accept`, {slot});

    async function joinMeeting(person, camera) {
      const page = await openWithCamera(
        openPage,
        show,
        person,
        `meetings/${id}`,
        {camera},
      );
      await pressButton(page, 'Join');
      await join(page);
      return page;
    }
    const host = await joinMeeting(staff, 'allowed');
    const phone = await joinMeeting(visitor, 'denied');

    await see(phone, 'The camera or microphone is not allowed');
    await seeButton(phone, 'Turn camera on');
    await seeButton(phone, 'Unmute');
    await seeMoving(phone, 'Sam Okoro');
    await host.getByRole('img', {name: 'Zoë Adler, Muted'}).waitFor();
    assert.equal(await tileOf(host, 'Zoë Adler').locator('video').count(), 0);
    await assertAccessible(phone);
    await screenshot(phone, 'room-denied');
  },
);
