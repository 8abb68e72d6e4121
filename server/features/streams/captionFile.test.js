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

test("an older encoding is read as its language's, however short the file", () => {
  for (const [language, encoding, text] of [
    ['he', 'windows-1255', 'שלום לכולם, תודה שבאתם.'],
    ['ar', 'windows-1256', 'شكرًا'],
    ['tr', 'windows-1254', 'Işık'],
    ['pl', 'windows-1250', 'Proszę usiąść'],
    ['ru', 'windows-1251', 'Да'],
    ['ja', 'Shift_JIS', '照明'],
    ['ko', 'EUC-KR', '조명'],
    ['zh-Hans', 'GBK', '照明'],
    ['es', 'windows-1252', '¿Sí?'],
    ['he', 'utf-16le', 'שלום'],
  ]) {
    const file = iconv.encode(
      `1\n00:00:01,000 --> 00:00:02,000\n${text}`,
      encoding,
    );
    assert.equal(readCaptions(file, language)[0].text, text);
  }
});

test('direction marks and local digits around numbers and times hide no cue', () => {
  const marked = SRT.replace(/^(?=\d)/gm, '\u200f').replace('2\n', '٢\n');
  assert.deepEqual(read(marked), CUES);
});

test("a cue's words are kept whole, without markup", () => {
  const long = 'word '.repeat(300).trim();
  for (const [typed, text = typed] of [
    ['It&#39;s &quot;caf&eacute;&quot; &amp;lt; R&D', 'It\'s "café" &lt; R&D'],
    ['&rlm;OBS!', '\u200fOBS!'],
    ['<span style="x">One</span><br>two', 'One\ntwo'],
    ['<ruby>照明<rt>しょうめい</rt></ruby>です', '照明です'],
    ['2 --> 3'],
    ['10:30 - 11:00'],
    ['2027'],
    [long],
  ]) {
    const file = `00:01,000 --> 00:02,000\n${typed}\n\n00:03,000 --> 00:04,000\nEnd`;
    assert.deepEqual(
      read(file).map(cue => cue.text),
      [text, 'End'],
    );
  }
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
  for (const timing of [
    '00:03.000 -> 00:04.000',
    '00:00:03.000 -- > 00:00:04.000',
    '-00:03.000 --> 00:04.000',
    '00:00:03.000',
  ]) {
    const file = `WEBVTT\n\n00:01.000 --> 00:02.000\nOne\n\n${timing}\nTwo`;
    refuses(file, 'caption_time', 6);
  }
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
