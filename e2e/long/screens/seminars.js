import {addSeminar, liveSeminar} from '../../../server/testing/seminars.js';

const TITLE =
  'Energy-saving daylight for very small rooms in listed buildings, from survey to switch';

export default async function seminars({server, show, visitor, staff}) {
  const fields = {
    title: TITLE,
    speakerText: 'Dr Maximiliane Oberhausen-Okafor, Institute for Daylight',
    description: 'What we measured in two hundred flats, and what it cost.',
    exhibitorId: staff.exhibitorId,
    hostIds: [staff.id],
    interpreters: [{userId: visitor.id, language: 'pt-BR'}],
  };
  const live = await liveSeminar(server, show, fields);
  const coming = await addSeminar(server, show, {...fields, minutes: 50});
  for (const answered of [false, true]) {
    const questions = `${live.path}/questions`;
    const {id} = await visitor.must('POST', questions, {text: `${TITLE}?`});
    await staff.must('PATCH', `${questions}/${id}`, {answered});
  }

  const sheet = name => async (page, t) => {
    await page
      .getByRole('button', {name: t(name, {name: TITLE})})
      .first()
      .click();
    await page.getByRole('dialog').waitFor();
  };
  return [
    {screen: 'Seminars'},
    {
      screen: 'Seminars',
      state: 'agenda',
      open: (page, t) =>
        page.getByRole('radio', {name: t('seminars.agenda.title')}).click(),
    },
    {screen: 'Seminar', params: {seminarId: live.id}, as: 'staff'},
    {screen: 'Seminar', state: 'upcoming', params: {seminarId: coming.id}},
    {screen: 'console/Seminars'},
    {
      screen: 'console/Seminars',
      state: 'editor',
      open: sheet('console:seminars.edit'),
    },
  ];
}
