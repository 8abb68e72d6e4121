import {formatsFor} from '@exhibition/rules/formats';
import {DEFAULT_LANGUAGE, matchLanguage} from '@exhibition/rules/languages';
import {isZone} from '@exhibition/rules/time';
import {preferredHourCycle, preferredLocales, systemZone} from './region';

/** The first of the device's or browser's languages that the app speaks. */
export const deviceLanguage = () =>
  matchLanguage(preferredLocales()) ?? DEFAULT_LANGUAGE;

/** How this device writes dates and numbers in `language`: see rules/formats.js. */
export const deviceFormats = language =>
  formatsFor(language, preferredLocales(), preferredHourCycle());

/** A device may name a zone that is newer than the bundled table, or none at all. */
export function deviceZone() {
  const zone = systemZone();
  return isZone(zone) ? zone : 'UTC';
}
