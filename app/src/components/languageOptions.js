import {LANGUAGES, LANGUAGE_NAMES} from '@exhibition/rules/languages';

/** A language under its own name, as an option of `Select`, `Pills` or `ChoiceSheet`. */
export const languageOption = tag => ({value: tag, label: LANGUAGE_NAMES[tag]});

export const LANGUAGE_OPTIONS = LANGUAGES.map(languageOption);
