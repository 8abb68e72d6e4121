import {I18nManager} from 'react-native';
import {isRightToLeft} from '@exhibition/rules/languages';

export const TEXT_START = 'start';

export const rootProps = direction => ({style: {flex: 1}, dir: direction});

export const textProps = direction => ({dir: direction});

export const inputProps = textProps;

export function applyDirection(language) {
  const isRTL = isRightToLeft(language);
  document.documentElement.lang = language;
  document.documentElement.dir = isRTL ? 'rtl' : 'ltr';
  // Libraries ask I18nManager, which on the web always answers left to right.
  I18nManager.getConstants = () => ({isRTL});
  return {needsRestart: false};
}

export const restartApp = () => window.location.reload();
