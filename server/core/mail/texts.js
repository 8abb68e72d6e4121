import fs from 'node:fs';
import i18next from 'i18next';
import {interpolated} from '@exhibition/rules/formats';
import {DEFAULT_LANGUAGE, LANGUAGES} from '@exhibition/rules/languages';
import {addPlaces} from '@exhibition/rules/time';

const read = (language, file) =>
  JSON.parse(
    fs.readFileSync(
      new URL(`../../../locales/${language}/${file}.json`, import.meta.url),
    ),
  );

LANGUAGES.forEach(language => addPlaces(language, read(language, 'zones')));

const texts = i18next.createInstance().use({
  type: 'formatter',
  format: (value, _format, language) => interpolated(value, {language}),
});
texts.init({
  initAsync: false,
  resources: Object.fromEntries(
    LANGUAGES.map(language => {
      // Exports name their columns as the screens do.
      const {cards, stats} = read(language, 'app');
      return [language, {mail: read(language, 'mail'), app: {cards, stats}}];
    }),
  ),
  defaultNS: 'mail',
  fallbackLng: DEFAULT_LANGUAGE,
  // Letters are plain text until the layout escapes them for HTML.
  interpolation: {escapeValue: false, alwaysFormat: true},
});

/** The `t` function for mail and exports in `language`. */
export const mailTexts = language => texts.getFixedT(language);
