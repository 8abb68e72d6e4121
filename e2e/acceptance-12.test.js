import assert from 'node:assert/strict';
import {HOUR, toIso} from '@exhibition/rules/time';
import {cardShow} from '../server/testing/cards.js';
import {downloadBy, showSection} from './steps/cards.js';
import {openAs, pressButton} from './steps/chat.js';
import {assertAccessible, journey, see, seeNo} from './support/index.js';

const QUESTION = 'Do the lamps dim?';
const TITLE = 'Head of lighting';

journey(
  '12: after "Delete my content" neither the card nor the questions appear',
  async ({server, openPage}) => {
    const show = await cardShow(server);
    // Reduced motion opens the hall as a list, which spares drawing it in software.
    const open = (person, path) =>
      openAs(openPage, show, person, path, {reducedMotion: 'reduce'});
    const ana = await show.visitor('Ana Ferreira', {title: TITLE});
    const ben = await show.visitor('Ben Okafor');
    await ana.scan(ben);
    const {id} = await show.organiser.must('POST', `${show.path}/seminars`, {
      title: 'Light at home',
      speakerText: 'Lena',
      startsAt: toIso(server.now()),
      endsAt: toIso(server.now() + HOUR),
    });
    await show.organiser.must('POST', `${show.path}/seminars/${id}/start`, {});
    await ana.does('POST', `/seminars/${id}/questions`, {text: QUESTION});

    const bens = await open(ben, 'networking?section=contacts');
    await see(bens, TITLE);
    const hosts = await open(show.organiser, `seminars/${id}`);
    await see(hosts, QUESTION);

    const anas = await open(ana, 'networking');
    await see(anas, TITLE);
    await pressButton(anas, 'Menu');
    await pressButton(anas, 'Settings');
    const saved = String((await downloadBy(anas, 'Download my data')).bytes);
    assert.ok(saved.includes(TITLE) && saved.includes(QUESTION));
    await pressButton(anas, 'Delete my content');
    await see(anas, 'What stays');
    await assertAccessible(anas);
    await pressButton(anas, 'Delete for good');
    await see(anas, 'Your content has been deleted.');

    await see(bens, 'No contacts yet');
    await seeNo(hosts, QUESTION);
    await pressButton(anas, 'Back');
    await see(anas, 'You deleted your card');
    await anas.waitForFunction(
      title => !JSON.stringify({...localStorage}).includes(title),
      TITLE,
    );
    await showSection(anas, 'Contacts');
    await see(anas, 'No contacts yet');
    assert.deepEqual(
      (await ben.does('GET', `/seminars/${id}/questions`)).items,
      [],
    );
  },
);
