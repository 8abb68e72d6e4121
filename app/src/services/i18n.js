import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {DEFAULT_LANGUAGE} from '@exhibition/rules/languages';
import {applyDirection} from '../platform/direction';
import {loadTranslations} from '../platform/translations';

export const i18n = createInstance().use(initReactI18next);

let namespaces = ['app'];
let wanted;

/**
 * Rejects, and changes nothing, when the web cannot fetch the language. `needsRestart` is
 * true on a phone whose direction changes.
 */
export async function switchLanguage(language) {
  wanted = language;
  await Promise.all(
    namespaces.map(async namespace => {
      const texts = await loadTranslations(language, namespace);
      i18n.addResourceBundle(language, namespace, texts);
    }),
  );
  // A later choice may have arrived first.
  if (wanted !== language) {
    return {needsRestart: false};
  }
  const outcome = applyDirection(language);
  await i18n.changeLanguage(language);
  return outcome;
}

export async function startI18n(language, used = ['app']) {
  namespaces = used;
  await i18n.init({
    lng: DEFAULT_LANGUAGE,
    // Every language is complete, so the web need not fetch English as well.
    fallbackLng: false,
    ns: namespaces,
    defaultNS: 'app',
    resources: {},
    // React escapes what it renders.
    interpolation: {escapeValue: false},
    react: {useSuspense: false},
  });
  return switchLanguage(language);
}
