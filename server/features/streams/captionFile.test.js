import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import {readCaptions, writeCaptions} from './captionFile.js';

const SRT = `1
00:00:01,000 --> 00:00:02,500
Schöne Grüße aus München,
und herzlich willkommen.

2
01:00:03,000 --> 01:00:04,000
<i>2027</i>
`;

const CUES = [
  {
    startMs: 1000,
    endMs: 2500,
    text: 'Schöne Grüße aus München,\nund herzlich willkommen.',
  },
  {startMs: 3_603_000, endMs: 3_604_000, text: '2027'},
];

const read = text => readCaptions(Buffer.from(text));
const refusal = file => ({details: {fields: {file}}});

test('SRT reads the same however it was saved', () => {
  const files = [
    Buffer.from(SRT),
    Buffer.from(`\uFEFF${SRT.replaceAll('\n', '\r\n')}`),
    Buffer.from(SRT.replaceAll('\n', '\r')),
    Buffer.from(SRT.replaceAll('\n', ' \n\n')),
    Buffer.from(SRT.replace('\n\n', '\n').trim()),
    iconv.encode(SRT, 'utf-16'),
    iconv.encode(SRT, 'windows-1252'),
  ];
  files.forEach(file => assert.deepEqual(readCaptions(file), CUES));
});

test("WebVTT's names, notes, styles and markup are left out", () => {
  const file = `WEBVTT A title

STYLE
::cue { color: red }

opening
00:01.000 --> 00:02.500 align:start
<v Mina>Salt &amp; light, 1 < 2

NOTE Checked twice
by the speaker
`;
  assert.deepEqual(read(file), [
    {startMs: 1000, endMs: 2500, text: 'Salt & light, 1 < 2'},
  ]);
});

test('a broken file is refused with its line', () => {
  const refuses = (text, code, line) =>
    assert.throws(() => read(text), refusal({code, line}));
  refuses(SRT.replace('03,000 -->', '03,000 ->'), 'caption_time', 7);
  refuses(SRT.replace('01:00:04', '01:00:74'), 'caption_time', 7);
  refuses(SRT.replace('02,500', '00,500'), 'caption_order', 2);
  refuses('Only a transcript.', 'caption_empty');
  refuses('', 'caption_empty');
});

test('what is written reads back, and any bytes are read or refused', () => {
  const text = fc.stringMatching(/^[a-z<&][a-z <>&;-]{0,30}[a-z>;]$/);
  fc.assert(
    fc.property(fc.nat(36_000_000), text, (startMs, words) => {
      const cues = [{startMs, endMs: startMs + 1, text: words}];
      assert.deepEqual(read(writeCaptions(cues)), cues);
    }),
    {seed: 7},
  );
  fc.assert(
    fc.property(fc.uint8Array(), bytes =>
      assert.throws(() => readCaptions(Buffer.from(bytes)), {code: 'invalid'}),
    ),
    {seed: 7},
  );
});
