// What the words of an invitee file mean, in every shipped language at once.
import {readFileSync} from 'node:fs';
import {LANGUAGES, matchLanguage} from '@exhibition/rules/languages';
import {foldForSearch, isEmail, normaliseEmail} from '@exhibition/rules/text';

const vocabularies = LANGUAGES.map(tag =>
  JSON.parse(
    readFileSync(
      new URL(`../../../../locales/${tag}/invitees.json`, import.meta.url),
    ),
  ),
);

const wordKey = word => foldForSearch(word).replace(/[^\p{L}\p{N}]/gu, '');

// "E-mail (required)" and "Name / 氏名" are tried whole, then part by part.
const PARTS = /[/(（\n]/;

function lookUpIn(section) {
  const meanings = new Map(
    vocabularies.flatMap(vocabulary =>
      Object.entries(vocabulary[section]).flatMap(([meaning, words]) =>
        words.map(word => [wordKey(word), meaning]),
      ),
    ),
  );
  const meaningOf = text => meanings.get(wordKey(text));
  return text =>
    meaningOf(text) ?? text.split(PARTS).map(meaningOf).find(Boolean);
}

export const fieldOfHeading = lookUpIn('headings');

export const roleOfWord = lookUpIn('roles');

const languageOfName = lookUpIn('languages');

export const languageOfWord = word =>
  matchLanguage([word]) ?? languageOfName(word);

const NAMED_ADDRESS = /^([^<>]*)<([^<>]+)>$/;

/** Takes apart what mail programs copy: `Ana Lee <ana@example.com>` and `mailto:` links. */
export function readAddress(cell) {
  const bare = cell.replace(/[;,]$/, '');
  const [, name = '', address = bare] = NAMED_ADDRESS.exec(bare) ?? [];
  return {
    email: normaliseEmail(address).replace(/^mailto:([^?]*).*/, '$1'),
    name: name.trim().replace(/^(["'])(.*)\1$/, '$2'),
  };
}

export const holdsAddress = cell =>
  cell.includes('@') && isEmail(readAddress(cell).email);
