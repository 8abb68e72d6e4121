import {getLocales, getTimeZone} from 'react-native-localize';
import {DEFAULT_LANGUAGE, matchLanguage} from '@exhibition/rules/languages';
import {isZone} from '@exhibition/rules/time';

/** The first of the device's or browser's languages that the app speaks. */
export const deviceLanguage = () =>
  matchLanguage(getLocales().map(locale => locale.languageTag)) ??
  DEFAULT_LANGUAGE;

/** A device may name a zone that is newer than the bundled table, or none at all. */
export function deviceZone() {
  const zone = getTimeZone();
  return isZone(zone) ? zone : 'UTC';
}
