// Hermes has no plural rules, and without them i18next picks wrong forms and says nothing.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/he.js';
import '@formatjs/intl-pluralrules/locale-data/hi.js';
import '@formatjs/intl-pluralrules/locale-data/it.js';
import '@formatjs/intl-pluralrules/locale-data/ja.js';
import '@formatjs/intl-pluralrules/locale-data/ko.js';
import '@formatjs/intl-pluralrules/locale-data/nl.js';
import '@formatjs/intl-pluralrules/locale-data/pl.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';
import '@formatjs/intl-pluralrules/locale-data/ru.js';
import '@formatjs/intl-pluralrules/locale-data/tr.js';
import '@formatjs/intl-pluralrules/locale-data/zh.js';

// Metro bundles only paths that are written out.
const FILES = {
  ar: {
    app: () => require('../../../locales/ar/app.json'),
    zones: () => require('../../../locales/ar/zones.json'),
  },
  de: {
    app: () => require('../../../locales/de/app.json'),
    zones: () => require('../../../locales/de/zones.json'),
  },
  en: {
    app: () => require('../../../locales/en/app.json'),
    zones: () => require('../../../locales/en/zones.json'),
  },
  es: {
    app: () => require('../../../locales/es/app.json'),
    zones: () => require('../../../locales/es/zones.json'),
  },
  fr: {
    app: () => require('../../../locales/fr/app.json'),
    zones: () => require('../../../locales/fr/zones.json'),
  },
  he: {
    app: () => require('../../../locales/he/app.json'),
    zones: () => require('../../../locales/he/zones.json'),
  },
  hi: {
    app: () => require('../../../locales/hi/app.json'),
    zones: () => require('../../../locales/hi/zones.json'),
  },
  it: {
    app: () => require('../../../locales/it/app.json'),
    zones: () => require('../../../locales/it/zones.json'),
  },
  ja: {
    app: () => require('../../../locales/ja/app.json'),
    zones: () => require('../../../locales/ja/zones.json'),
  },
  ko: {
    app: () => require('../../../locales/ko/app.json'),
    zones: () => require('../../../locales/ko/zones.json'),
  },
  nl: {
    app: () => require('../../../locales/nl/app.json'),
    zones: () => require('../../../locales/nl/zones.json'),
  },
  pl: {
    app: () => require('../../../locales/pl/app.json'),
    zones: () => require('../../../locales/pl/zones.json'),
  },
  'pt-BR': {
    app: () => require('../../../locales/pt-BR/app.json'),
    zones: () => require('../../../locales/pt-BR/zones.json'),
  },
  ru: {
    app: () => require('../../../locales/ru/app.json'),
    zones: () => require('../../../locales/ru/zones.json'),
  },
  tr: {
    app: () => require('../../../locales/tr/app.json'),
    zones: () => require('../../../locales/tr/zones.json'),
  },
  'zh-Hans': {
    app: () => require('../../../locales/zh-Hans/app.json'),
    zones: () => require('../../../locales/zh-Hans/zones.json'),
  },
};

/** Phones hold only `app` and `zones`. */
export const loadTranslations = async (language, file) =>
  FILES[language][file]();
