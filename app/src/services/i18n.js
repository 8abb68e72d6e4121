import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {interpolated} from '@exhibition/rules/formats';
import {DEFAULT_LANGUAGE} from '@exhibition/rules/languages';
import {addPlaces} from '@exhibition/rules/time';
import {applyDirection} from '../platform/direction';
import {deviceFormats} from '../platform/locale';
import {loadTranslations} from '../platform/translations';

let namespaces = ['app'];
let wanted;
let reader = {language: DEFAULT_LANGUAGE};
let fallback;

/** `{language, formats}`, for rules/formats.js. It changes only with the language. */
export const currentReader = () => reader;

export const i18n = createInstance()
  .use(initReactI18next)
  .use({type: 'formatter', format: value => interpolated(value, reader)});

const loadTexts = language =>
  Promise.all(
    namespaces.map(async namespace => {
      const texts = await loadTranslations(language, namespace);
      i18n.addResourceBundle(language, namespace, texts);
    }),
  );

// The web fetches English only for a language that turns out to lack a text.
function loadFallback() {
  fallback ??= loadTexts(DEFAULT_LANGUAGE).then(
    () => i18n.changeLanguage(i18n.language),
    () => {},
  );
}

/**
 * Rejects, and changes nothing, when the web cannot fetch the language. `needsRestart` is
 * true on a phone whose direction changes.
 */
export async function switchLanguage(language) {
  wanted = language;
  const [places] = await Promise.all([
    loadTranslations(language, 'zones'),
    loadTexts(language),
  ]);
  // A later choice may have arrived first.
  if (wanted !== language) {
    return {needsRestart: false};
  }
  addPlaces(language, places);
  reader = {language, formats: deviceFormats(language)};
  const outcome = applyDirection(language);
  await i18n.changeLanguage(language);
  return outcome;
}

export async function startI18n(language, used = ['app']) {
  namespaces = used;
  fallback = undefined;
  await i18n.init({
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    saveMissing: true,
    missingKeyHandler: loadFallback,
    // i18next changes the list that it is given.
    ns: [...namespaces],
    defaultNS: 'app',
    resources: {},
    // React escapes what it renders.
    interpolation: {escapeValue: false, alwaysFormat: true},
    react: {useSuspense: false},
  });
  return switchLanguage(language);
}
