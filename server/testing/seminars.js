import {HOUR, MINUTE, toIso} from '@exhibition/rules/time';

/** An hour's seminar that starts in `minutes`, with the `path` of its routes. */
export async function addSeminar(server, show, {minutes = 5, ...fields} = {}) {
  const start = server.now() + minutes * MINUTE;
  const seminar = await show.organiser.must('POST', `${show.path}/seminars`, {
    title: 'Light for small rooms',
    speakerText: 'Mina Okafor',
    startsAt: toIso(start),
    endsAt: toIso(start + HOUR),
    ...fields,
  });
  return {...seminar, path: `${show.path}/seminars/${seminar.id}`};
}

export async function liveSeminar(server, show, fields) {
  const {path} = await addSeminar(server, show, fields);
  return {...(await show.organiser.must('POST', `${path}/start`, {})), path};
}
