// A show with a stand and a visitor, for tests of meetings.
import ICAL from 'ical.js';
import {DAY, HOUR, MINUTE, toIso} from '@exhibition/rules/time';
import {createShow} from './show.js';

export async function meetingShow(server, fields) {
  const show = await createShow(server, fields);
  const staff = await show.openStand('Lumen', undefined, {name: 'Lena'});
  const visitor = await show.join('visitor', {name: 'Kenji', company: 'Aoba'});
  const tomorrow = Math.ceil(server.now() / DAY + 1) * DAY;
  const pathOf = meeting => `${show.path}/meetings/${meeting.id}`;

  const request = (slots, by = visitor, stand = staff) =>
    by.must('POST', `${show.path}/meetings`, {
      exhibitorId: stand.exhibitorId,
      slots,
      topic: 'Lamps',
    });
  const answer = (person, meeting, name, body = {}) =>
    person.must('POST', `${pathOf(meeting)}/${name}`, body);

  return {
    show,
    staff,
    visitor,
    request,
    answer,
    /** An instant on a day to come, by the clock in UTC. */
    at: (hour, minute = 0) => toIso(tomorrow + hour * HOUR + minute * MINUTE),
    colleague: (name = 'Omar') =>
      show.join('exhibitor', {company: 'Lumen', name}),
    read: (meeting, person = visitor) => person.must('GET', pathOf(meeting)),
    refusal: (person, meeting, name, body = {}) =>
      person.refusal('POST', `${pathOf(meeting)}/${name}`, body),
    book: async (slot, by = visitor, host = staff) =>
      answer(host, await request([slot], by, host), 'accept', {slot}),
  };
}

/** A calendar's entries as another library reads them: `{uid, sequence, status, …}`. */
export const entriesIn = text =>
  new ICAL.Component(ICAL.parse(String(text)))
    .getAllSubcomponents('vevent')
    .map(entry =>
      Object.fromEntries(
        entry
          .getAllProperties()
          .map(one => [one.name, String(one.getFirstValue())]),
      ),
    );
