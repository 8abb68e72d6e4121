// Hermes has no plural rules, and without them i18next picks wrong forms and says nothing.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ja.js';

const TEXTS = {
  ar: () => require('../../../locales/ar/app.json'),
  de: () => require('../../../locales/de/app.json'),
  en: () => require('../../../locales/en/app.json'),
  ja: () => require('../../../locales/ja/app.json'),
};

/** Phones hold only the `app` namespace. */
export const loadTranslations = async language => TEXTS[language]();
