// Reads WebVTT and SRT, and writes WebVTT. A cue is `{startMs, endMs, text}` with plain text.
import {decodeHTMLStrict} from 'entities';
import {withoutDirectionMarks} from '@exhibition/rules/cards';
import {invalidField} from '@exhibition/rules/errors';
import {plainDigits, tidyText} from '@exhibition/rules/text';
import {HOUR, SECOND} from '@exhibition/rules/time';
import {decodeCaptions} from './captionEncoding.js';

// Enough of a line to tell what it is. The patterns below are not run on more.
const LINE_START = 80;

const TIME = String.raw`(?:(\d{1,2}):)?([0-5]?\d):([0-5]\d)(?:[.,](\d{1,3}))?`;
const TIMING = new RegExp(String.raw`^${TIME}\s*-->\s*${TIME}(?:\s|$)`);
// An arrow beside a time, two exact times with anything between, or one alone on its line.
const MEANT_AS_TIMING =
  /:[\d.,]+\s*-->|-->\s*\d+:|^[\d:]+:\d\d[.,]\d+[^\p{L}\d]+\d+:\d|^\d+:\d\d:\d\d[.,]\d{3}$/u;
const NOT_A_CUE = /^(WEBVTT|NOTE|STYLE|REGION)(\s|$)/;

const LINE_BREAK = /<br ?\/?>/gi;
// Without its styling, ruby's reading aid would run on as if it were the next word.
const RUBY_TEXT = /<r[tp](?:\.[^<>]*)?>[^<]*/gi;
const MARKUP =
  /<\/?(?:[bciuv]|em|strong|span|font|ruby|r[tp]|lang)(?:[.\s][^<>]*)?>|<[\d:.]+>|\{\\[^{}]*\}/gi;

const broken = (code, line) => invalidField('file', `caption_${code}`, {line});

const toMs = ([hours = 0, minutes, seconds, fraction = '']) =>
  ((hours * 60 + Number(minutes)) * 60 + Number(seconds)) * SECOND +
  Number(fraction.padEnd(3, '0'));

const plain = lines =>
  tidyText(
    decodeHTMLStrict(
      lines
        .join('\n')
        .replace(LINE_BREAK, '\n')
        .replace(RUBY_TEXT, '')
        .replace(MARKUP, ''),
    ),
  ).replace(/\n\s+/g, '\n');

// Right-to-left editors put marks around numbers and times too, and may use local digits.
const startOf = line =>
  plainDigits(withoutDirectionMarks(line.slice(0, LINE_START))).trim();

function cueAt(line, number) {
  const times = TIMING.exec(line);
  if (!times) {
    throw broken('time', number);
  }
  const [startMs, endMs] = [times.slice(1, 5), times.slice(5)].map(toMs);
  if (endMs < startMs) {
    throw broken('order', number);
  }
  return {startMs, endMs, lines: []};
}

/** The cues in a file in `language`, in time order. A broken one is refused with its line. */
export function readCaptions(bytes, language) {
  const lines = decodeCaptions(bytes, language)
    .split(/\r{0,2}\n|\r/)
    .map(line => line.trim());
  const starts = lines.map(line => line && startOf(line));
  const isWebVtt = starts.find(Boolean)?.startsWith('WEBVTT');
  const cues = [];
  let open;

  starts.forEach((start, index) => {
    if (!start) {
      return;
    }
    const followsBlank = !starts[index - 1];
    const isDoubleSpaced = !isWebVtt && followsBlank;
    const next =
      starts[index + 1] || (isDoubleSpaced && starts[index + 2]) || '';
    const opensBlock = isWebVtt && followsBlank;
    const namesCue =
      (opensBlock || /^\d+$/.test(start)) &&
      (next.includes('-->') || MEANT_AS_TIMING.test(next));
    if (MEANT_AS_TIMING.test(start) || (!open && start.includes('-->'))) {
      open = cueAt(start, index + 1);
      cues.push(open);
    } else if (namesCue || (opensBlock && NOT_A_CUE.test(start))) {
      open = undefined;
    } else {
      open?.lines.push(lines[index]);
    }
  });

  const spoken = cues
    .map(({lines: text, ...times}) => ({...times, text: plain(text)}))
    .filter(cue => cue.text && cue.endMs > cue.startMs);
  if (spoken.length === 0) {
    throw broken('empty');
  }
  return spoken.sort((a, b) => a.startMs - b.startMs);
}

const clockTime = ms =>
  `${String(Math.floor(ms / HOUR)).padStart(2, '0')}${new Date(ms).toISOString().slice(13, 23)}`;

const escaped = text =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

export const writeCaptions = (cues, ...headers) =>
  [
    ['WEBVTT', ...headers].join('\n'),
    ...cues.map(
      ({startMs, endMs, text}) =>
        `${clockTime(startMs)} --> ${clockTime(endMs)}\n${escaped(text)}`,
    ),
    '',
  ].join('\n\n');
