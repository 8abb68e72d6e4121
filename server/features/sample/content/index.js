// The sample show's companies, products and people are invented. English is the original;
// German, Arabic and Japanese are model-translated.
import {readFileSync} from 'node:fs';

const CATEGORY_KEYS = [
  'energy',
  'mobility',
  'lighting',
  'furniture',
  'kitchen',
  'garden',
];

const sections = CATEGORY_KEYS.map(key =>
  JSON.parse(readFileSync(new URL(`${key}.json`, import.meta.url), 'utf8')),
);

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
