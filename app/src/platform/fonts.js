const WEIGHT_NAMES = {
  400: 'Regular',
  500: 'Medium',
  600: 'SemiBold',
  700: 'Bold',
};
const FAMILIES = {
  latin: 'NotoSans',
  arabic: 'NotoSansArabic',
  hebrew: 'NotoSansHebrew',
  devanagari: 'NotoSansDevanagari',
};

/**
 * Each weight is a font of its own, under its PostScript name. Giving Android a weight as
 * well would make it look for another file and settle for the system's font.
 */
export const fontFor = (script, weight) =>
  script === 'cjk'
    ? {fontWeight: String(weight)}
    : {fontFamily: `${FAMILIES[script]}-${WEIGHT_NAMES[weight]}`};

/** Phones scale text by the system's setting themselves. */
export const textLength = points => points;
