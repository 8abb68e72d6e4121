import assert from 'node:assert/strict';
import {test} from 'node:test';
import {LANGUAGES, LANGUAGE_NAMES} from '@exhibition/rules/languages';
import {readJson} from '../scripts/lib/files.js';
import {findTable} from '../server/features/events/import/columns.js';
import {
  fieldOfHeading,
  languageOfWord,
  roleOfWord,
} from '../server/features/events/import/vocabulary.js';

const read = (language, file) =>
  readJson(new URL(`${language}/${file}.json`, import.meta.url));

const MEANINGS = {
  headings: fieldOfHeading,
  roles: roleOfWord,
  languages: languageOfWord,
};

const fieldsUnder = (headings, cells) =>
  findTable([{cells: headings}, {cells}]).columns.map(({field}) => field);

for (const language of LANGUAGES) {
  test(`no word of ${language}/invitees.json means something else in another language`, () => {
    const vocabulary = read(language, 'invitees');
    for (const [section, meaningOf] of Object.entries(MEANINGS)) {
      const groups = vocabulary[section];
      assert.deepEqual(
        Object.keys(groups),
        Object.keys(read('en', 'invitees')[section]),
      );
      for (const [meaning, words] of Object.entries(groups)) {
        words.forEach(word => assert.equal(meaningOf(word), meaning, word));
      }
    }
    assert.equal(languageOfWord(LANGUAGE_NAMES[language]), language);
  });

  test(`the console's sample file in ${language} is understood`, () => {
    const {invitee, role} = read(language, 'console').events;
    for (const field of ['email', 'role', 'company', 'locale']) {
      assert.equal(fieldOfHeading(invitee[field]), field, invitee[field]);
    }
    // Some languages have one word for a name and a first name.
    assert.match(
      fieldOfHeading(invitee.name) ?? invitee.name,
      /^(name|firstName)$/,
    );
    for (const name of ['visitor', 'exhibitor', 'organiser']) {
      assert.equal(roleOfWord(role[name]), name, role[name]);
    }
  });
}

test('the plain word for a name is the half that the other column lacks', () => {
  const cells = ['ana@example.com', 'Ana', 'Ruiz'];
  for (const headings of [
    ['Correo', 'Nombre', 'Apellidos'],
    ['E-mail', 'Nome', 'Cognome'],
    ['Courriel', 'Prénom', 'Nom'],
  ]) {
    assert.deepEqual(fieldsUnder(headings, cells), [
      'email',
      'firstName',
      'lastName',
    ]);
  }
});
