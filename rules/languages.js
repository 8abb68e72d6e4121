/** The shipped languages, each under its own name. */
export const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  ar: 'العربية',
  ja: '日本語',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

export const DEFAULT_LANGUAGE = 'en';

export const isRightToLeft = language => language === 'ar';

const primarySubtag = tag => tag.toLowerCase().split(/[-_]/)[0];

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
