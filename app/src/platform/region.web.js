// react-native-localize would remember the first zone, and call a browser without a region American.

export const preferredLocales = () => [...window.navigator.languages];

/** Browsers do not tell of the system's switch, so the region decides. */
export const preferredHourCycle = () => undefined;

export const systemZone = () =>
  new Intl.DateTimeFormat().resolvedOptions().timeZone;
