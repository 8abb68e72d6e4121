// How a reader writes dates and numbers. A reader is `{language, formats?}`, where `formats` is
// a locale tag from their device, such as `en-US` or `de-CH-u-hc-h12`.
import {isRightToLeft, matchLanguage} from './languages.js';

const FORMATS = /^([a-z]{2}(?:-[A-Z]{2}|-\d{3})?)(?:-u-hc-(h12|h23))?$/;

// Plain `en` would give American dates under British spelling.
const HOME_LOCALES = {en: 'en-GB', 'zh-Hans': 'zh-CN'};

// These would put Traditional characters into a date among Simplified text.
const OTHER_SCRIPT = /^zh-(TW|HK|MO)$/;

export const isFormats = text => FORMATS.test(text);

/** `{locale, hourCycle}` for `Intl`. A region counts only together with its own language. */
function conventionsOf({language, formats}) {
  const [, locale, hourCycle] = FORMATS.exec(formats ?? '') ?? [];
  const applies =
    locale &&
    matchLanguage([locale]) === language &&
    !OTHER_SCRIPT.test(locale);
  return {
    locale: applies ? locale : (HOME_LOCALES[language] ?? language),
    hourCycle,
  };
}

/** The `formats` of a device that prefers the locales `tags`, while it shows `language`. */
export function formatsFor(language, tags, hourCycle) {
  const region = tags
    .filter(tag => matchLanguage([tag]) === language)
    .map(tag => /[-_]([A-Z]{2}|\d{3})(?![a-z\d])/.exec(tag)?.[1])
    .find(Boolean);
  const formats = region && `${language.slice(0, 2)}-${region}`;
  const {locale} = conventionsOf({language, formats});
  return hourCycle ? `${locale}-u-hc-${hourCycle}` : locale;
}

/** Gives `(reader, style) => build(conventions, style)`, which builds each only once. */
export function perReader(build) {
  const built = new Map();
  return (reader, style) => {
    const key = `${reader.language} ${reader.formats} ${style}`;
    if (!built.has(key)) {
      built.set(key, build(conventionsOf(reader), style));
    }
    return built.get(key);
  };
}

const NUMBER_STYLES = {
  decimal: {},
  percent: {style: 'percent'},
};

const numberFormat = perReader(
  ({locale}, style) => new Intl.NumberFormat(locale, NUMBER_STYLES[style]),
);

/** `style` is a key of NUMBER_STYLES. */
export const formatNumber = (number, reader, style = 'decimal') =>
  numberFormat(reader, style).format(number);

const collator = perReader(
  ({locale}) => new Intl.Collator(locale, {numeric: true}),
);

/** A comparison for `sort` in the order of the reader's alphabet, with 9 before 10. */
export const alphabetically = reader => collator(reader).compare;

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT = /[a-z+\u00c0-\u058f\u0904-\u1fff\u3040-\ud7af]/i;

const fenced = text => `\u2068${text}\u2069`;

/**
 * A value as it goes into a sentence. A number is written the reader's way. Text that runs against
 * the sentence is fenced off, or the punctuation around it would change sides.
 */
export function interpolated(value, reader) {
  if (typeof value === 'number') {
    return formatNumber(value, reader);
  }
  const opposite = isRightToLeft(reader.language)
    ? LEFT_TO_RIGHT
    : RIGHT_TO_LEFT;
  return typeof value === 'string' && opposite.test(value)
    ? fenced(value)
    : value;
}

/** Facts on one line, without the empty ones. Where directions can mix, each keeps its own. */
export function dotted(facts) {
  const shown = facts.filter(Boolean);
  const canMix =
    shown.length > 1 && shown.some(fact => RIGHT_TO_LEFT.test(fact));
  return (canMix ? shown.map(fenced) : shown).join(' · ');
}
