import {I18nManager} from 'react-native';
import {LANGUAGES} from '@exhibition/rules/languages';
import {i18n, startI18n, switchLanguage} from './i18n';

jest.spyOn(I18nManager, 'allowRTL');
jest.spyOn(I18nManager, 'forceRTL');

beforeEach(() => startI18n('en'));

test.each(LANGUAGES)(
  'phones carry the texts and plural rules of %s',
  async language => {
    await switchLanguage(language);
    expect(i18n.getResource(language, 'app', 'common.back')).toBeTruthy();
    expect(Intl.PluralRules.supportedLocalesOf(language)).toEqual([language]);
  },
);

test("plural forms are right without the engine's own rules", async () => {
  const forms = ['zero', 'one', 'two', 'few', 'many', 'other'];
  const formsOf = async (language, counts) => {
    await switchLanguage(language);
    const named = forms.map(form => [`form_${form}`, form]);
    i18n.addResourceBundle(language, 'test', Object.fromEntries(named));
    return counts.map(count => i18n.t('form', {ns: 'test', count}));
  };
  expect(Intl.PluralRules.polyfilled).toBe(true);
  expect(await formsOf('ar', [0, 1, 2, 3, 11, 100])).toEqual(forms);
  expect(await formsOf('ru', [1, 2, 5, 21])).toEqual([
    'one',
    'few',
    'many',
    'one',
  ]);

  // Hermes lacks this too, and the polyfill asks for it when a tag names a script.
  const locale = jest.spyOn(Intl, 'Locale').mockImplementation(() => {
    throw new TypeError('Intl.Locale is not a constructor');
  });
  expect(await formsOf('zh-Hans', [1])).toEqual(['other']);
  locale.mockRestore();
});

test('a text that a language lacks is shown in English', async () => {
  await startI18n('de');
  i18n.removeResourceBundle('de', 'app');
  const changed = new Promise(resolve => i18n.on('languageChanged', resolve));
  i18n.t('common.back');
  await changed;
  expect(i18n.t('common.back')).toBe('Back');
});

test('only a change of direction needs a restart', async () => {
  expect(await switchLanguage('ja')).toEqual({needsRestart: false});
  expect(await switchLanguage('he')).toEqual({needsRestart: true});
  expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(true);
});

test('an English app stays left to right on an Arabic phone', async () => {
  const mirrored = jest.replaceProperty(I18nManager, 'isRTL', true);
  expect(await switchLanguage('en')).toEqual({needsRestart: true});
  expect(I18nManager.allowRTL).toHaveBeenLastCalledWith(false);
  expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(false);
  mirrored.restore();
});
