import {byStart} from '@exhibition/rules/seminars';
import {toSpan} from '@exhibition/rules/slots';
import {toIso} from '@exhibition/rules/time';

const HOSTING = '';

function fromRow(row, crew) {
  const names = new Map(crew.map(({userId, name}) => [userId, name ?? '']));
  return {
    ...row,
    translations: JSON.parse(row.translations),
    hostIds: crew
      .filter(({language}) => language === HOSTING)
      .map(({userId}) => userId),
    interpreters: crew
      .filter(({language}) => language !== HOSTING)
      .map(({userId, language}) => ({userId, language})),
    people: [...names].map(([userId, name]) => ({userId, name})),
  };
}

/** The seminars whose `column` is `value`, earliest first, each with its crew. */
export async function seminarsBy(trx, column, value) {
  const chosen = trx
    .selectFrom('seminars')
    .where(`seminars.${column}`, '=', value);
  const rows = await chosen.selectAll().execute();
  const crew = await chosen
    .innerJoin('seminarCrew as crew', 'crew.seminarId', 'seminars.id')
    .leftJoin('invitations', join =>
      join
        .onRef('invitations.userId', '=', 'crew.userId')
        .onRef('invitations.eventId', '=', 'seminars.eventId'),
    )
    .select(['crew.seminarId', 'crew.userId', 'crew.language', 'name'])
    .orderBy('crew.language')
    .orderBy('crew.userId')
    .execute();
  const crews = new Map(rows.map(({id}) => [id, []]));
  crew.forEach(member => crews.get(member.seminarId)?.push(member));
  return rows.map(row => fromRow(row, crews.get(row.id))).sort(byStart);
}

export const toRow = seminar => ({
  exhibitorId: seminar.exhibitorId,
  title: seminar.title,
  speakerText: seminar.speakerText,
  description: seminar.description,
  translations: JSON.stringify(seminar.translations),
  language: seminar.language,
  startsAt: seminar.startsAt,
  endsAt: seminar.endsAt,
});

export async function saveCrew(trx, {id: seminarId, hostIds, interpreters}) {
  await trx
    .deleteFrom('seminarCrew')
    .where('seminarId', '=', seminarId)
    .execute();
  const crew = [
    ...[...new Set(hostIds)].map(userId => ({userId, language: HOSTING})),
    ...interpreters,
  ];
  if (crew.length > 0) {
    await trx
      .insertInto('seminarCrew')
      .values(crew.map(member => ({seminarId, ...member})))
      .execute();
  }
}

export const addToAgendas = (trx, seminarId, userIds) =>
  trx
    .insertInto('agendaItems')
    .values(userIds.map(userId => ({userId, seminarId})))
    .onConflict(conflict => conflict.doNothing())
    .execute();

/** `{userId, start, end}` for each seminar in `range` that one of `userIds` hosts or interprets. */
export async function dutiesOf(trx, userIds, range) {
  const rows = await trx
    .selectFrom('seminarCrew')
    .innerJoin('seminars', 'seminars.id', 'seminarCrew.seminarId')
    .select(['userId', 'startsAt', 'endsAt'])
    .where('userId', 'in', userIds)
    .where('stoppedAt', 'is', null)
    .where('endsAt', '>', toIso(range.start))
    .where('startsAt', '<', toIso(range.end))
    .execute();
  return rows.map(row => ({userId: row.userId, ...toSpan(row)}));
}
