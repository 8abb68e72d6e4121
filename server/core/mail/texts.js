import fs from 'node:fs';
import i18next from 'i18next';
import {DEFAULT_LANGUAGE, LANGUAGES} from '@exhibition/rules/languages';

const read = language =>
  JSON.parse(
    fs.readFileSync(
      new URL(`../../../locales/${language}/mail.json`, import.meta.url),
    ),
  );

const texts = i18next.createInstance();
await texts.init({
  resources: Object.fromEntries(
    LANGUAGES.map(language => [language, {mail: read(language)}]),
  ),
  defaultNS: 'mail',
  fallbackLng: DEFAULT_LANGUAGE,
  // Letters are plain text until the layout escapes them for HTML.
  interpolation: {escapeValue: false},
});

/** The `t` function for mail in `language`. */
export const mailTexts = language => texts.getFixedT(language);
