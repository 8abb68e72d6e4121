// Each file becomes a chunk of its own, fetched when its language is chosen.
const FILES = import.meta.glob('../../../locales/*/{app,console,zones}.json', {
  import: 'default',
});

export const loadTranslations = (language, namespace) =>
  FILES[`../../../locales/${language}/${namespace}.json`]();
