import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {
  DAY,
  HOUR,
  dayOf,
  instantsAt,
  offsetMinutes,
  toIso,
} from '@exhibition/rules/time';
import {entriesIn, meetingShow} from '../../server/testing/meetings.js';
import {PASSWORD} from '../../server/testing/show.js';
import {openAs, pressButton} from '../steps/chat.js';
import {answer, goTo} from '../steps/console.js';
import {
  assertAccessible,
  journey,
  screenshot,
  see,
  signIn,
} from '../support/index.js';

const BERLIN = 'Europe/Berlin';

/** The next day, a few days off at least, on which Berlin's clocks go forward. */
function nextShortDay() {
  let noon = Math.ceil(Date.now() / DAY + 4) * DAY + 12 * HOUR;
  while (offsetMinutes(noon, BERLIN) <= offsetMinutes(noon - DAY, BERLIN)) {
    noon += DAY;
  }
  return noon;
}

const choice = (page, role, name) => page.getByRole(role, {name}).first();

async function check(page, name) {
  await assertAccessible(page);
  await screenshot(page, `meetings-${name}`);
}

journey(
  'Tokyo books Berlin, and they move it across a clock change',
  async ({server, openPage}) => {
    const change = nextShortDay();
    const {show, staff, visitor, colleague} = await meetingShow(server, {
      startsAt: toIso(change - 1.5 * DAY),
      endsAt: toIso(change + 1.5 * DAY),
    });
    const omar = await colleague();
    for (const member of [staff, omar]) {
      await member.must('PUT', `${show.path}/availability`, {
        zone: BERLIN,
        hours: [{from: '12:00', to: '18:00'}],
        languages: ['ar'],
      });
    }

    const tokyo = await openAs(
      openPage,
      show,
      visitor,
      `stands/${staff.exhibitorId}`,
      {
        viewport: 'phone',
        zone: 'Asia/Tokyo',
      },
    );
    await see(tokyo, /Next staffed: .*20:00, Tokyo/);

    const berlin = await openAs(openPage, show, staff, 'availability', {
      viewport: 'desk',
    });
    await pressButton(berlin, 'Remove these hours');
    await pressButton(berlin, 'Add hours');
    await berlin.getByLabel('Until').fill('16:00');
    await choice(berlin, 'checkbox', 'English').click();
    await pressButton(berlin, 'Block a time');
    await berlin.getByLabel('Start time').fill('13:00');
    await berlin.getByLabel('End time').fill('14:00');
    await answer(berlin, 'Add this time');
    await pressButton(berlin, 'Save');
    await see(berlin, 'Availability saved');
    await check(berlin, 'availability');
    await berlin.goto(`${server.origin}${show.path}/meetings`);
    await see(berlin, 'No meetings coming up');

    await pressButton(tokyo, 'Request meeting');
    await choice(
      tokyo,
      'checkbox',
      /Saturday.*17:00.*Their time: 0?9:00 \(Berlin, UTC\+1\)/,
    ).click();
    await check(tokyo, 'picker');
    await pressButton(tokyo, 'Send request');
    await see(tokyo, 'Offered to Lumen');

    await choice(berlin, 'button', /Kenji/).click();
    await see(berlin, 'Their time: 17:00 (Tokyo, UTC+9)');
    await check(berlin, 'answer');
    await pressButton(berlin, 'Accept');
    await see(tokyo, 'Confirmed');

    await pressButton(berlin, 'Move meeting');
    await pressButton(berlin, 'Pick another time');
    await berlin.getByLabel('Date', {exact: true}).fill(dayOf(change, BERLIN));
    await berlin.getByLabel('Time', {exact: true}).fill('02:30');
    await answer(berlin, 'Add this time');
    await see(berlin, /This time does not exist/);
    await check(berlin, 'skipped-time');
    await berlin.getByLabel('Time', {exact: true}).fill('09:00');
    await answer(berlin, 'Add this time');
    await pressButton(berlin, 'Send these times');

    // The same hour in Berlin is now an hour earlier in Tokyo.
    await choice(
      tokyo,
      'radio',
      /Sunday.*16:00.*Their time: 0?9:00 \(Berlin, UTC\+2\)/,
    ).click();
    await check(tokyo, 'move');
    await pressButton(tokyo, 'Accept');

    const [moved] = instantsAt(`${dayOf(change, BERLIN)}T09:00`, BERLIN);
    for (const page of [tokyo, berlin]) {
      await see(page, 'Confirmed');
      const download = page.waitForEvent('download');
      await pressButton(page, 'Add to calendar');
      const [entry] = entriesIn(await readFile(await (await download).path()));
      assert.equal(toIso(entry.dtstart), moved);
    }

    await pressButton(berlin, 'Back');
    await see(berlin, 'Upcoming · 1');
    await check(berlin, 'list');
    await choice(berlin, 'radio', 'Team day').click();
    await choice(
      berlin,
      'button',
      /^Kenji, 0?9:00 – 0?9:30, with Lena/,
    ).waitFor();
    await check(berlin, 'team');

    await tokyo.goto(`${server.origin}${show.path}/chats`);
    await pressButton(tokyo, /^Lumen,/);
    await see(tokyo, 'Other times offered');
    await check(tokyo, 'thread');
  },
);

journey(
  'an organiser sees which meetings a shorter event would cancel',
  async ({server, openPage}) => {
    const {show, at, book, read} = await meetingShow(server, {timezone: 'UTC'});
    const meeting = await book(at(15));
    const page = await openPage({
      path: `/console${show.path}`,
      viewport: 'desk',
    });
    await signIn(page, show.organiser.email, PASSWORD);
    await goTo(page, 'Event settings');
    await page.getByLabel('End', {exact: true}).fill(at(12).slice(0, 16));
    await pressButton(page, 'Save changes');
    await see(page, 'Kenji with Lumen');
    await check(page, 'shorten');
    await answer(page, 'Go back');
    assert.equal((await read(meeting)).status, 'accepted');

    await pressButton(page, 'Save changes');
    await answer(page, 'Save and cancel them');
    await see(page, 'The event was saved');
    assert.equal((await read(meeting)).status, 'cancelled');
  },
);
