// The sample show's companies, products and people are invented. English is the original;
// every other language is model-translated.
import {readFileSync} from 'node:fs';

const CATEGORY_KEYS = [
  'energy',
  'mobility',
  'lighting',
  'furniture',
  'kitchen',
  'garden',
];

const read = name =>
  JSON.parse(readFileSync(new URL(`${name}.json`, import.meta.url), 'utf8'));

const sections = CATEGORY_KEYS.map(read);

export const showName = 'Future Living Expo';

export const categories = sections.map(({key, name, translations}) => ({
  key,
  name,
  translations,
}));

/** A stand's `key` and `scene`, and a product's `drawing`, name their pictures in ../art. */
export const stands = sections.flatMap(section =>
  section.stands.map(stand => ({...stand, category: section.key})),
);

/** The languages in which all of the content is written. Categories have every shipped one. */
export const languages = ['en', 'de', 'ar', 'ja'];

/** A talk's `stand`, and its interpreter's, is a stand's `key`. `day` counts from today. */
export const talks = read('seminars');
