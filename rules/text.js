// Normalising a run of combining marks takes time that grows with its square. No language
// needs more than 30, so longer runs are broken up as Unicode's stream-safe format does.
const LONG_RUN = /(?:(?!\u034f)\p{M}){30}(?=(?!\u034f)\p{M})/gu;

const composed = text => text.replace(LONG_RUN, '$&\u034f').normalize('NFC');

/** A character is a code point after NFC, so that 😀 and é count once on every device. */
export const countCharacters = text => Array.from(composed(text)).length;

// Controls (tab and line feed aside) and halves of surrogate pairs cannot be stored or shown.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\0-\x08\x0b-\x1f\x7f\ud800-\udfff]/gu;

/** Text as it is stored: NFC, Unix line ends, no control characters, trimmed. */
export const tidyText = text =>
  composed(text.replace(/\r\n?/g, '\n').replace(UNSTORABLE, '')).trim();

/** As `tidyText`, for a name or title, where any run of white space is one space. */
export const tidyLine = text => tidyText(text).replace(/[^\S\u3000]+/g, ' ');

// Arabic, Persian, Devanagari and full-width digits.
const ZEROS = [0x0660, 0x06f0, 0x0966, 0xff10];
const LOCAL_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\uff10-\uff19]/g;

/** The same text with 0 to 9 for the digits that a local keyboard types. */
export const plainDigits = text =>
  text.replace(LOCAL_DIGITS, digit => {
    const code = digit.charCodeAt(0);
    return String(code - ZEROS.find(zero => code < zero + 10));
  });

// Spreadsheets and right-to-left keyboards leave these around addresses, unseen.
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

export const normaliseEmail = address =>
  tidyText(address.replace(INVISIBLE, '')).toLowerCase();

// Letters of any script are allowed; whatever could end or extend a mail header is not.
const LOCAL_PART = /^[^\s"(),.:;<>@[\\\]]+(\.[^\s"(),.:;<>@[\\\]]+)*$/;
const DOMAIN = /^([a-z\d\u00a1-\uffff-]+\.)+[a-z\d\u00a1-\uffff-]{2,}$/i;

export function isEmail(address) {
  const parts = address.split('@');
  return (
    parts.length === 2 &&
    !/\s/.test(address) &&
    LOCAL_PART.test(parts[0]) &&
    DOMAIN.test(parts[1])
  );
}

/** Equal for two spellings of one name that differ only in case, width or spacing. */
export const nameKey = name => tidyLine(name.normalize('NFKC')).toLowerCase();

// Latin accents, then Hebrew and Arabic vowel marks and the Arabic stretching stroke.
const MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u0670\u0640]/g;
const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  ى: 'ي',
  ة: 'ه',
};
const UNMARKED_VARIANTS = new RegExp(
  `[${Object.keys(PLAIN_LETTERS).join('')}]`,
  'g',
);

/** Text for searching: no case, accents, width, vowel marks or spaces. */
export const foldForSearch = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(UNMARKED_VARIANTS, letter => PLAIN_LETTERS[letter])
    .replace(INVISIBLE, '')
    .replace(/\s+/g, '')
    .normalize('NFC');

/** The folded words of a query. A text matches when its folded form contains them all. */
export const searchTerms = query =>
  query.split(/\s+/).map(foldForSearch).filter(Boolean);
