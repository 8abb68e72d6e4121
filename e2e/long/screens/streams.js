import {addSeminar, liveSeminar} from '../../../server/testing/seminars.js';
import {captionUpload, startSending} from '../../../server/testing/streams.js';

export default async function streams({
  server,
  show,
  visitor,
  staff,
  organiser,
}) {
  const crew = {
    title: 'Daylight, dimmers and reading lamps for very small city flats',
    hostIds: [staff.id],
    interpreters: [{userId: visitor.id, language: 'pt-BR'}],
  };
  const upcoming = await addSeminar(server, show, {...crew, minutes: 90});
  const live = await liveSeminar(server, show, crew);
  await organiser.must('POST', `${live.path}/stream-key`, {});

  const ended = await liveSeminar(server, show, crew);
  const socket = await show.socket(organiser);
  await (await startSending(socket, ended)).talk(5);
  socket.close();
  await organiser.must('POST', `${ended.path}/stop`, {});
  const captions = captionUpload('00:01.000 --> 00:03.000\nWillkommen');
  await organiser.must('PUT', `${ended.path}/captions/de`, captions);

  const studio = ({id}) => ({
    screen: 'Studio',
    params: {seminarId: id},
    as: 'staff',
  });
  return [
    studio(upcoming),
    {
      ...studio(live),
      state: 'encoder',
      async open(page, t) {
        await page
          .getByRole('radio', {name: t('streams.source.encoder')})
          .click();
        await page
          .getByRole('button', {name: t('streams.encoder.show')})
          .waitFor();
      },
    },
    {...studio(ended), state: 'ended'},
    {screen: 'Booth', params: {seminarId: live.id}},
  ];
}
