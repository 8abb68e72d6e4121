import {isUtf8} from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';

const SAMPLE_BYTES = 65_536;

// A caption file is mostly digits and arrows, and a free guess often names another script.
// These are what each language was saved in before UTF-8, the likeliest first.
const OLDER_ENCODINGS = {
  pl: ['windows-1250', 'ISO-8859-2'],
  tr: ['windows-1254'],
  ru: ['windows-1251', 'KOI8-R'],
  ar: ['windows-1256'],
  he: ['windows-1255'],
  ja: ['Shift_JIS', 'EUC-JP'],
  ko: ['EUC-KR'],
  'zh-Hans': ['GB18030'],
};
const WESTERN = ['windows-1252'];

function encodingOf(bytes, language) {
  const usual = OLDER_ENCODINGS[language] ?? WESTERN;
  const fits = ({name}, rank) =>
    usual.includes(name) || (rank === 0 && name.startsWith('UTF'));
  const guesses = chardet.analyse(bytes.subarray(0, SAMPLE_BYTES));
  return guesses.find(fits)?.name ?? usual[0];
}

/** The text of a caption file in `language`. */
export const decodeCaptions = (bytes, language) =>
  iconv.decode(
    bytes,
    isUtf8(bytes) && !bytes.includes(0) ? 'UTF-8' : encodingOf(bytes, language),
  );
