import assert from 'node:assert/strict';
import {addSeminar} from '../server/testing/seminars.js';
import {createShow} from '../server/testing/show.js';
import {until} from '../server/testing/until.js';
import {pressButton} from './steps/chat.js';
import {
  PATIENTLY,
  choose,
  goLive,
  openWithCamera,
  plays,
  seek,
  showsCaption,
} from './steps/streams.js';
import {journey, screenshot, see} from './support/index.js';

journey(
  'one browser hosts, and another watches, hears the interpreter and plays the recording',
  async ({server, openPage}) => {
    const show = await createShow(server);
    const [visitor, interpreter] = [
      await show.join('visitor'),
      await show.join('visitor'),
    ];
    const seminar = await addSeminar(server, show, {
      interpreters: [{userId: interpreter.id, language: 'de'}],
    });
    const open = person =>
      openWithCamera(openPage, show, person, `seminars/${seminar.id}`);

    const viewer = await open(visitor);
    await see(viewer, 'Not started yet');
    const booth = await open(interpreter);
    await pressButton(booth, "Open the interpreter's booth");
    await pressButton(booth, 'Start interpreting');
    const studio = await open(show.organiser);
    await pressButton(studio, 'Open the studio');
    await goLive(studio);
    await booth.getByText('On air', {exact: true}).waitFor(PATIENTLY);
    await plays(viewer);
    await see(studio, /^Watching: [1-9]/);

    const caption = studio.getByRole('textbox', {name: 'Caption'});
    await caption.fill('Good morning, everyone');
    await caption.press('Enter');
    await choose(viewer, 'Quality', 'Low');
    await choose(viewer, 'Audio', 'Deutsch');
    await plays(viewer, {height: 360});

    // The interpreter's segments have the speaker's times, and other sound.
    await until(async () => {
      const german = await viewer.waitForResponse(
        /audio-de\.\d+\.m4s/,
        PATIENTLY,
      );
      const bytesOf = async url =>
        Buffer.from(await (await fetch(url)).arrayBuffer());
      const original = await bytesOf(german.url().replace('audio-de', 'audio'));
      return !original.equals(await bytesOf(german.url()));
    });
    await screenshot(viewer, 'streams-live');

    await pressButton(studio, 'End the seminar');
    await pressButton(studio.getByRole('dialog'), 'End the seminar');
    await see(viewer, 'Session ended');
    await pressButton(viewer, 'Watch the recording');
    await plays(viewer, {height: 360});
    const file = await show.organiser.call(
      'GET',
      `${seminar.path}/captions/en`,
    );
    const [, minutes, seconds] = /00:(\d+):([\d.]+) -->/.exec(file.bytes);
    await seek(viewer, 60 * minutes + Number(seconds));
    await showsCaption(viewer, 'Good morning, everyone');
    const {audio} = await visitor.must('GET', `${seminar.path}/stream`);
    assert.deepEqual(audio, ['en', 'de']);
  },
);
