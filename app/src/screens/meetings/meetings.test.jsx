import {tray} from '@notifee/react-native';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import Share from 'react-native-share';
import {DAY, HOUR, MINUTE, instantsAt, toIso} from '@exhibition/rules/time';
import {
  choose,
  chooseFromMenu,
  enterAs,
  launchApp,
  openLink,
  press,
  quitApp,
  see,
  type,
} from '../../../testing/app';
import {withServer} from '../../../testing/server';
import {deviceZone} from '../../platform/locale';
import {readMoment} from './parts/MomentField';

const world = withServer();

const at = hour => toIso(Math.ceil(Date.now() / DAY + 1) * DAY + hour * HOUR);

async function setUp() {
  const show = await world.createShow();
  const staff = await show.openStand('Lumen', undefined, {name: 'Lena'});
  const visitor = await show.join('visitor', {name: 'Kenji'});
  const meetings = `${show.path}/meetings`;
  return {
    show,
    staff,
    visitor,
    list: async () => (await visitor.must('GET', meetings)).items,
    request: (slots, by = visitor) =>
      by.must('POST', meetings, {exhibitorId: staff.exhibitorId, slots}),
    answer: (person, {id}, name, body = {}) =>
      person.must('POST', `${meetings}/${id}/${name}`, body),
  };
}

const spin = async (picker, date) =>
  fireEvent(await screen.findByTestId(picker), 'valueChange', {}, date);

test('a time that is skipped is refused, and one that is repeated asks which', () => {
  const read = (day, occurrence) =>
    readMoment({day, clock: '02:30', occurrence}, 'Europe/Berlin');
  expect(read('2027-03-28').problem.code).toBe('time_skipped');
  expect(read('2027-10-31').problem.code).toBe('time_repeated');
  expect(read('2027-10-31', 0).instant).toBe('2027-10-31T00:30:00.000Z');
  expect(read('2027-10-31', 1).instant).toBe('2027-10-31T01:30:00.000Z');
  expect(read(null).problem.code).toBe('instant');
});

test('a request names what is wrong and keeps what was typed', async () => {
  const {show, staff, visitor, list} = await setUp();
  await enterAs(visitor);
  await openLink(
    `exhibition://${show.path.slice(1)}/stands/${staff.exhibitorId}`,
  );
  await press('Request meeting');
  await type('Topic (optional)', 'Lamps');
  await press('Send request');
  await see('Choose at least one time.');

  await press('Pick another time');
  await press(/^Date: /);
  for (const [days, refusal] of [
    [-2, /That time has passed/],
    [9, /must start and end within the event/],
  ]) {
    await spin('day-picker', new Date(Date.now() + days * DAY));
    await press('Add this time');
    await see(refusal);
  }
  const day = at(0).slice(0, 10);
  await spin('day-picker', new Date(`${day}T12:00:00`));
  await press(/^Time: /);
  await spin('clock-picker', new Date('2001-01-01T10:05Z'));
  await press('Add this time');

  for (const index of [0, 1, 2]) {
    await fireEvent.press((await screen.findAllByRole('checkbox'))[index]);
  }
  await see(/three times at most/);
  await press('Send request');
  await see('Offered to Lumen');
  const [{topic, slots}] = await list();
  expect(topic).toBe('Lamps');
  expect(slots).toHaveLength(3);
  expect(slots).toContain(instantsAt(`${day}T10:05`, deviceZone())[0]);
});

test('a slot that has gone offers the next free ones', async () => {
  const {show, staff, list, request, answer} = await setUp();
  await answer(staff, await request([at(10)], show.organiser), 'accept', {
    slot: at(10),
  });
  const meeting = await request([at(10)]);
  await enterAs(staff);
  await chooseFromMenu('Meetings');
  await press(/Kenji/);
  await press('Accept');
  await see(/That time has gone/);
  await press('Offer these free times instead');
  await see('Offered to Kenji');
  const [offered] = await list();
  expect(offered).toMatchObject({id: meeting.id, proposedBy: 'stand'});
  expect(offered.slots).toHaveLength(3);
  expect(offered.slots).not.toContain(at(10));
});

test('staff accept for a colleague, and cancel with a reason', async () => {
  const {show, staff, list, request} = await setUp();
  await show.join('exhibitor', {company: 'Lumen', name: 'Omar'});
  await enterAs(staff);
  await request([at(10)]);
  await press(/^Inbox.*1/);
  await press(/Kenji asks for a meeting/);
  await press(/^Host: /);
  await choose('radio', 'Omar');
  await press('Accept');
  await see('Host: Omar');

  await press('Cancel meeting');
  await type('Reason (optional)', 'Flight delayed');
  await fireEvent.press(
    screen.getAllByRole('button', {name: 'Cancel meeting'}).at(-1),
  );
  await see('Your side called this off.');
  expect(await list()).toMatchObject([
    {status: 'cancelled', reason: 'Flight delayed'},
  ]);
});

test('the reminder follows the meeting, which can be exported and read offline', async () => {
  const {staff, visitor, request, answer} = await setUp();
  const meeting = await request([at(10)]);
  const minutesBefore = slot =>
    [...tray.scheduled.values()]
      .filter(({data}) => data.path.includes(meeting.eventId))
      .map(({trigger}) =>
        Math.round((Date.parse(slot) - trigger.timestamp) / MINUTE),
      );
  await enterAs(visitor);
  await chooseFromMenu('Meetings');
  await see('Waiting · 1');

  await answer(staff, meeting, 'accept', {slot: at(10)});
  await waitFor(() => expect(minutesBefore(at(10))).toEqual([10]));
  await answer(visitor, meeting, 'offer', {slots: [at(14)]});
  await answer(staff, meeting, 'accept', {slot: at(14)});
  await waitFor(() => expect(minutesBefore(at(14))).toEqual([10]));

  await press('Export my agenda');
  await waitFor(() =>
    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({type: 'text/calendar'}),
    ),
  );

  await answer(staff, meeting, 'cancel');
  await waitFor(() => expect(minutesBefore(at(14))).toEqual([]));
  await see('Cancelled');
  await quitApp();
  await world.goOffline();
  await launchApp();
  await chooseFromMenu('Meetings');
  await see('Lumen');
});
