/** The shipped languages, each under its own name. */
export const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  'pt-BR': 'Português',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  tr: 'Türkçe',
  ru: 'Русский',
  ar: 'العربية',
  he: 'עברית',
  hi: 'हिन्दी',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

export const DEFAULT_LANGUAGE = 'en';

export const isRightToLeft = language => ['ar', 'he'].includes(language);

// Android before 15 reports Hebrew by its withdrawn code.
const primarySubtag = tag =>
  tag.toLowerCase().split(/[-_]/)[0].replace(/^iw$/, 'he');

/** The shipped language for the first of `tags` that has one (`de-AT` gives `de`), if any. */
export function matchLanguage(tags) {
  return tags
    .map(tag =>
      LANGUAGES.find(known => primarySubtag(known) === primarySubtag(tag)),
    )
    .find(Boolean);
}

/** A field of a record with `translations: {de: {name}}`: the reader's, else the original. */
export const localised = (record, field, language) =>
  record.translations?.[language]?.[field] || record[field];

/** Whether a reader of `language` gets any of `fields` in other words than the author's first. */
export const isTranslated = (record, fields, language) =>
  fields.some(
    field =>
      Boolean(record[field]) &&
      localised(record, field, language) !== record[field],
  );

/** Those of the event's `languages`, after the original's, in which a written field has no text. */
export const missingLanguages = (record, fields, languages) =>
  languages
    .slice(1)
    .filter(language =>
      fields.some(
        field => record[field] && !record.translations?.[language]?.[field],
      ),
    );
