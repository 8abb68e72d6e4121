export const placeName = (breakout, t) =>
  breakout
    ? t('rooms.breakout.name', {number: breakout})
    : t('rooms.breakout.main');
