import {getLocales, getTimeZone, uses24HourClock} from 'react-native-localize';

export const preferredLocales = () =>
  getLocales().map(locale => locale.languageTag);

export const preferredHourCycle = () => (uses24HourClock() ? 'h23' : 'h12');

export const systemZone = getTimeZone;
