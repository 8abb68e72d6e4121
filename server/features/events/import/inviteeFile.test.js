import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {readInviteeFile} from './inviteeFile.js';

const read = (content, options) =>
  readInviteeFile(Buffer.from(content), options);

/** Each row as its defined values, or as its line and the codes of its problems. */
const rowsOf = async (content, options) =>
  (await read(content, options)).items.map(item =>
    item.fields
      ? [item.line, ...Object.values(item.fields).map(({code}) => code)]
      : [
          item.line,
          item.email,
          item.name,
          item.role,
          item.company,
          item.locale,
        ].filter(Boolean),
  );

function reads(title, content, expected, options) {
  test(title, async () =>
    assert.deepEqual(await rowsOf(content, options), expected),
  );
}

describe('encodings', () => {
  const table = 'email;name;\r\nj@example.com;Müller;\r\n';
  const expected = [[2, 'j@example.com', 'Müller']];
  reads('UTF-8 with a byte-order mark', `\ufeff${table}`, expected);
  for (const encoding of ['windows-1252', 'utf-16le', 'utf-16be']) {
    reads(encoding, iconv.encode(table, encoding), expected);
  }
  reads('Excel’s Unicode text', iconv.encode(table, 'utf-16'), expected);
  reads(
    'the letters that only Windows-1252 has',
    iconv.encode('email,name\no@example.com,Šárka O’Neill', 'windows-1252'),
    [[2, 'o@example.com', 'Šárka O’Neill']],
  );
  reads(
    'a chosen encoding',
    iconv.encode('メール,氏名\ny@example.com,山田 太郎', 'Shift_JIS'),
    [[2, 'y@example.com', '山田 太郎']],
    {encoding: 'Shift_JIS'},
  );
  reads(
    'a name that the encoding cannot read is reported, not stored',
    iconv.encode(table, 'windows-1252'),
    [[2, 'wrong_encoding']],
    {encoding: 'UTF-8'},
  );

  test('the first accent may come very late', async () => {
    const plain = 'someone@example.com,Some One\n'.repeat(20_000);
    const {file, items} = await read(
      `email,name\n${plain}z@example.com,Zoë Groß`,
    );
    assert.equal(items.at(-1).name, 'Zoë Groß');
    assert.ok(file.columns[1].samples.includes('Zoë Groß'));
  });
});

describe('layout', () => {
  reads(
    'titles, empty rows and spaces only move the line numbers',
    'Guests, spring; final\nContact;pat@example.com\n\n Name ; E-MAIL \n;\n "Lee; Ana" ; a@example.com ',
    [[6, 'a@example.com', 'Lee; Ana']],
  );
  reads(
    'Excel’s sep= line is obeyed and not counted',
    'sep=|\nemail|name\na@example.com|Lee, Ana',
    [[2, 'a@example.com', 'Lee, Ana']],
  );
  reads(
    'a row with a line break counts once',
    'name,email\n"Ana\nLee",a@example.com\nBo,b@example.com',
    [
      [2, 'a@example.com', 'Ana Lee'],
      [3, 'b@example.com', 'Bo'],
    ],
  );
  reads(
    'a repeated header is passed over',
    'email\na@example.com\nemail\nb@example.com',
    [
      [2, 'a@example.com'],
      [4, 'b@example.com'],
    ],
  );
  reads('text that starts like a picture', 'BMW,a@example.com\n', [
    [1, 'a@example.com', 'BMW'],
  ]);

  test('any table survives any separator, line end and quoting', async () => {
    const name = fc
      .string({unit: fc.constantFrom(...'aü山,;|"\''), minLength: 1})
      .map(text => `N${text}`);
    const format = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t', '|'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      quotes: fc.boolean(),
    });
    const property = fc.asyncProperty(
      fc.array(name, {minLength: 1}),
      format,
      async (names, options) => {
        const rows = names.map((text, n) => [`p${n}@example.com`, text]);
        const csv = Papa.unparse([['email', 'name'], ...rows], options);
        assert.deepEqual(
          await rowsOf(csv, {encoding: 'UTF-8'}),
          rows.map((row, n) => [n + 2, ...row]),
        );
      },
    );
    await fc.assert(property, {seed: 1});
  });
});

describe('columns', () => {
  reads(
    'German, where Name beside Vorname is the last name',
    'Firma;Name;Vorname;E-Mail-Adresse (Pflicht);Rolle;Sprache\nWerk;Groß;Jürgen;j@example.com;Ausstellerin;Englisch',
    [[2, 'j@example.com', 'Jürgen Groß', 'exhibitor', 'Werk', 'en']],
  );
  reads(
    'Japanese, family name first',
    '姓,名,メールアドレス,区分,言語\n山田,太郎,y@example.com,主催者,日本語',
    [[2, 'y@example.com', '山田 太郎', 'organiser', 'ja']],
  );
  reads(
    'Arabic, with or without vowel marks and hamza',
    'الاسم,البريد الالكتروني,الدور,اللغة\nليلى,l@example.com,منظم,ar-EG',
    [[2, 'l@example.com', 'ليلى', 'organiser', 'ar']],
  );
  reads(
    'a full name beside a first name',
    'First name,Name,Email\nAna,Ana Lee,a@example.com',
    [[2, 'a@example.com', 'Ana Lee']],
  );
  reads('no header', 'Guest list\na@example.com,Ana Lee,Exhibitor,Acme,de', [
    [2, 'a@example.com', 'Ana Lee', 'exhibitor', 'Acme', 'de'],
  ]);
  reads(
    'with no header, two columns of text are not guessed at',
    'a@example.com,Ana,Acme',
    [[1, 'a@example.com']],
  );
  reads(
    'the organiser’s own matching',
    'Société,Nom,Note,Courriel\nAcme,Ana,x,a@example.com',
    [[2, 'a@example.com', 'Ana', 'Acme']],
    {columns: 'company,name,,email'},
  );
  reads(
    'addresses as mail programs copy them',
    'email\n"Lee, Ana" <A@example.com>\nMAILTO:b@example.com?subject=Hi',
    [
      [2, 'a@example.com', 'Lee, Ana'],
      [3, 'b@example.com'],
    ],
  );
  reads(
    'recipients pasted on one line',
    'Ana <a@example.com>; b@example.com;',
    [
      [1, 'a@example.com', 'Ana'],
      [1, 'b@example.com'],
    ],
  );

  test('a language that is not offered is noted, and the row goes in', async () => {
    const {items} = await read('email,language\na@example.com,Swedish');
    assert.deepEqual(items, [
      {line: 2, email: 'a@example.com', unknownLanguage: 'Swedish'},
    ]);
  });
});

describe('bad rows', () => {
  reads(
    'each is reported by line and cause',
    `email,name,role\nana.example.com,Ana\n,Bo\nc@example.com,Cy,CEO\nd@example.com,${'D'.repeat(121)}\ne@example.com,Lee, Eve,visitor\nf@example.com`,
    [
      [2, 'email'],
      [3, 'required'],
      [4, 'not_allowed'],
      [5, 'too_long'],
      [6, 'extra_cells'],
      [7, 'f@example.com'],
    ],
  );
  reads(
    'letters lost in saving are reported, and a failed formula is blank',
    'email,name,company\ny@example.com,?? ??,\nb@example.com,Bo,#N/A',
    [
      [2, 'lost_letters'],
      [3, 'b@example.com', 'Bo'],
    ],
  );
  reads(
    'a mistyped first address is not taken for a header',
    'ana@example\nb@example.com',
    [
      [1, 'email'],
      [2, 'b@example.com'],
    ],
  );
  reads(
    'an unclosed quote costs one row',
    'email,name\na@example.com,"Ana\nb@example.com,Bo\nc@example.com,"Lee, Cy"',
    [
      [2, 'unclosed_quote'],
      [3, 'b@example.com', 'Bo'],
      [4, 'c@example.com', 'Lee, Cy'],
    ],
  );
  reads(
    'two stray quotes do not hide the rows between them',
    'email,name\na@example.com,"Ana\nb@example.com,Bo\nc@example.com,Cy"',
    [
      [2, 'unclosed_quote'],
      [3, 'b@example.com', 'Bo'],
      [4, 'c@example.com', 'Cy"'],
    ],
  );
});
