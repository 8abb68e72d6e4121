// Reads WebVTT and SRT, and writes WebVTT. A cue is `{startMs, endMs, text}` with plain text.
import {isUtf8} from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import {invalidField} from '@exhibition/rules/errors';
import {tidyText} from '@exhibition/rules/text';
import {HOUR, SECOND} from '@exhibition/rules/time';

const LONGEST_LINE = 1000;

const TIME = String.raw`(?:(\d{1,2}):)?([0-5]?\d):([0-5]\d)(?:[.,](\d{1,3}))?`;
const TIMING = new RegExp(String.raw`^${TIME}\s*-->\s*${TIME}(?:\s|$)`);
const MEANT_AS_TIMING = /-->|^\d+:\d+:\d+[.,]\d+\s*\S+\s*\d+:\d+/;
const NOT_A_CUE = /^(WEBVTT|NOTE|STYLE|REGION)(\s|$)/;

const MARKUP =
  /<\/?(?:[biucv]|font|ruby|rt|lang)(?:[.\s][^<>]*)?>|<[\d:.]+>|\{\\[^{}]*\}/gi;
const ENTITIES = {amp: '&', lt: '<', gt: '>', nbsp: ' ', lrm: '', rlm: ''};

const broken = (code, line) => invalidField('file', `caption_${code}`, {line});

function decode(bytes) {
  const encoding =
    isUtf8(bytes) && !bytes.includes(0)
      ? 'UTF-8'
      : chardet.detect(bytes.subarray(0, 65_536));
  if (!iconv.encodingExists(encoding)) {
    throw broken('empty');
  }
  return iconv.decode(bytes, encoding);
}

const toMs = ([hours = 0, minutes, seconds, fraction = '']) =>
  ((hours * 60 + Number(minutes)) * 60 + Number(seconds)) * SECOND +
  Number(fraction.padEnd(3, '0'));

const plain = lines =>
  tidyText(
    lines
      .join('\n')
      .replace(MARKUP, '')
      .replace(/&(amp|lt|gt|nbsp|lrm|rlm);/g, (_, name) => ENTITIES[name]),
  ).replace(/\n\s+/g, '\n');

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

/** The cues in a file, in time order. A broken one is refused with its line. */
export function readCaptions(bytes) {
  const lines = decode(bytes)
    .split(/\r*\n|\r/)
    .map(line => line.slice(0, LONGEST_LINE).trim());
  const isWebVtt = lines.find(Boolean)?.startsWith('WEBVTT');
  const cues = [];
  let open;

  lines.forEach((line, index) => {
    const followsBlank = !lines[index - 1];
    const next = lines[index + 1] || (isWebVtt ? '' : lines[index + 2]) || '';
    const namesCue =
      MEANT_AS_TIMING.test(next) &&
      (/^\d+$/.test(line) || (isWebVtt && followsBlank));
    if (MEANT_AS_TIMING.test(line) && (/^\d/.test(line) || !open)) {
      open = cueAt(line, index + 1);
      cues.push(open);
    } else if (namesCue || (isWebVtt && followsBlank && NOT_A_CUE.test(line))) {
      open = undefined;
    } else if (line) {
      open?.lines.push(line);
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
