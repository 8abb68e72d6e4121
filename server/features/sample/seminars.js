import {
  DAY,
  MINUTE,
  dayOf,
  instantsAt,
  toIso,
  toMillis,
} from '@exhibition/rules/time';
import {stands, talks} from './content/index.js';

const LENGTH = 45 * MINUTE;
const QUARTER = 15 * MINUTE;

/** Holds the seminar as its people would have, and leaves its questions and recording. */
async function hold({seminars, streams}, seminar, {host, audience, questions}) {
  await seminars.start(host, seminar.id);
  for (const [index, {text, votes}] of questions.entries()) {
    const asker = audience.at(-1 - index);
    const {id} = await seminars.questions.ask(asker, seminar.id, {text});
    for (const voter of audience.slice(0, votes)) {
      await seminars.questions.vote(voter, seminar.id, id, true);
    }
  }
  await streams.addSampleRecording(seminar);
  await seminars.stop(host, seminar.id);
}

/**
 * The first talk has just ended, and the second can be started at once by the sample's
 * exhibitor. `staff[i]` is a caller who works at `stands[i]` of the content.
 */
export async function addSampleSeminars(services, {organiser, staff}) {
  const now = services.clock.now();
  const {timezone} = organiser.event;
  const staffAt = key => staff[stands.findIndex(stand => stand.key === key)];

  function add(talk, start, length = LENGTH) {
    const {title, description, translations, language, interpreter} = talk;
    const host = staffAt(talk.stand);
    return services.seminars.create(organiser, {
      title,
      description,
      translations,
      language,
      speakerText: `${host.name}, ${host.company}`,
      startsAt: toIso(start),
      endsAt: toIso(toMillis(start) + length),
      exhibitorId: host.exhibitorId,
      hostIds: [host.userId],
      interpreters: interpreter
        ? [
            {
              userId: staffAt(interpreter.stand).userId,
              language: interpreter.language,
            },
          ]
        : [],
    });
  }

  const [recorded, next, ...later] = talks;
  const quarter = Math.floor(now / QUARTER) * QUARTER;
  const host = staffAt(recorded.stand);
  await hold(services, await add(recorded, quarter - QUARTER, QUARTER), {
    host,
    audience: staff.filter(member => member !== host),
    questions: recorded.questions,
  });
  await add(next, quarter + QUARTER);
  for (const talk of later) {
    const day = dayOf(now + talk.day * DAY, timezone);
    await add(talk, instantsAt(`${day}T${talk.at}`, timezone)[0]);
  }
}
