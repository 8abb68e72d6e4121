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
    expect(i18n.exists('common.back')).toBe(true);
    expect(Intl.PluralRules.supportedLocalesOf(language)).toEqual([language]);
  },
);

test('only a change of direction needs a restart', async () => {
  expect(await switchLanguage('ja')).toEqual({needsRestart: false});
  expect(await switchLanguage('ar')).toEqual({needsRestart: true});
  expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(true);
});

test('an English app stays left to right on an Arabic phone', () => {
  expect(I18nManager.allowRTL).toHaveBeenLastCalledWith(false);
});
