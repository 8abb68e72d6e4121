import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {strToU8, zipSync} from 'fflate';
import iconv from 'iconv-lite';
import sharp from 'sharp';
import writeExcelFile from 'write-excel-file/node';
import {UNPACKED_BYTES} from '@exhibition/rules/inviteeFile';
import {INVITEE_FILE} from '@exhibition/rules/limits';
import {startTestServer} from '../../../testing/server.js';
import {createShow, signIn} from '../../../testing/show.js';

const server = await startTestServer();
after(server.close);

function upload(show, content, query = '') {
  const form = new FormData();
  form.set('file', new Blob([content]), 'invitees.csv');
  const path = `${show.path}/invitations/import?${query}`;
  return show.organiser.call('POST', path, form);
}

const itemsOf = async (...args) => (await upload(...args)).body.items;

const outcomesOf = async (...args) =>
  (await itemsOf(...args)).map(item => item.outcome);

const stored = async (show, q) =>
  (await show.organiser.must('GET', `${show.path}/invitations?q=${q}`)).items;

test('a preview saves nothing, and the import does what it showed', async () => {
  const show = await createShow(server);
  const file = iconv.encode('email;name;\nj@example.com;Müller;', 'cp1252');
  const preview = await upload(show, file, 'dryRun=true');
  assert.deepEqual(preview.body.file.columns[1], {
    heading: 'name',
    samples: ['Müller'],
    field: 'name',
  });
  assert.deepEqual(await stored(show, 'muller'), []);

  assert.deepEqual((await upload(show, file)).body, preview.body);
  const [{email, name, role}] = await stored(show, 'muller');
  assert.deepEqual([email, name, role], ['j@example.com', 'Müller', 'visitor']);
});

test('two spellings of an address make one invitation, and a third signs in', async () => {
  const show = await createShow(server);
  const file = '\ufeffemail,name\nAna@Example.com,Ana\n ana@example.com ,Ann';
  const [first, second] = await itemsOf(show, file);
  assert.deepEqual(
    [first.outcome, second.outcome, second.duplicateOf],
    ['new', 'duplicate', 2],
  );
  const {items} = await show.organiser.must(
    'POST',
    `${show.path}/credentials`,
    {},
  );
  assert.equal(items.length, 1);
  const ana = await signIn(server, 'ANA@EXAMPLE.COM', items[0].password);
  assert.equal(ana.session.user.name, 'Ana');
});

test('importing again updates, and never demotes or reinstates', async () => {
  const show = await createShow(server);
  const header = 'email,name,role,company\n';
  assert.deepEqual(
    await outcomesOf(
      show,
      `${header}e@again.example,Eve,exhibitor,Acme\nr@again.example,Rex\nx@again.example,Xi,exhibitor`,
    ),
    ['new', 'new', 'invalid'],
  );
  const [rex] = await stored(show, 'r@again');
  await show.organiser.must('DELETE', `${show.path}/invitations/${rex.id}`);

  const [eve, revoked] = await itemsOf(
    show,
    `${header}e@again.example,,,\nr@again.example,Rex Roy`,
  );
  assert.deepEqual([eve.outcome, eve.role], ['unchanged', 'exhibitor']);
  assert.deepEqual([revoked.outcome, revoked.revoked], ['updated', true]);
  assert.equal((await stored(show, 'r@again'))[0].status, 'revoked');
});

test('the organiser hears of the progress', async t => {
  const show = await createShow(server);
  const socket = await show.socket(show.organiser);
  t.after(socket.close);
  await upload(show, 'p@progress.example\nq@progress.example');
  assert.deepEqual(await socket.next('import:progress'), {
    done: 2,
    total: 2,
    dryRun: false,
  });
});

const workbook = () =>
  writeExcelFile([
    {sheet: 'Notes', data: [['Please fill in the next sheet']]},
    {
      sheet: 'Guests',
      data: [
        ['Spring show'],
        [],
        [null, 'Email', 'Company'],
        [null, 'a@book.example', 1881],
        [],
        [null, 'b@book.example', 'Bolt'],
      ],
    },
    {sheet: 'Late', data: [['c@book.example']]},
  ]).toBuffer();

test('a workbook is read from its sheet of addresses, or from the chosen one', async () => {
  const show = await createShow(server);
  const {file, items} = (await upload(show, await workbook())).body;
  assert.deepEqual(
    [file.sheets, file.sheet, file.headerLine],
    [['Notes', 'Guests', 'Late'], 2, 3],
  );
  assert.deepEqual(
    items.map(({line, email, company}) => [line, email, company]),
    [
      [4, 'a@book.example', '1881'],
      [6, 'b@book.example', 'Bolt'],
    ],
  );
  const [late] = await itemsOf(show, await workbook(), 'sheet=3');
  assert.equal(late.email, 'c@book.example');
});

test('a file that cannot be used is refused with its cause', async t => {
  const show = await createShow(server);
  const picture = await sharp({
    create: {width: 8, height: 8, channels: 3, background: 'red'},
  })
    .png()
    .toBuffer();
  const oldWorkbook = Buffer.concat([
    Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    Buffer.alloc(512),
  ]);
  const bomb = zipSync(
    {'xl/worksheets/sheet1.xml': new Uint8Array(UNPACKED_BYTES + 1)},
    {level: 1},
  );
  const refusals = [
    ['old_workbook', 415, oldWorkbook],
    ['picture', 415, picture],
    ['other_type', 415, '%PDF-1.7\n'],
    ['damaged', 422, (await workbook()).subarray(0, 900)],
    ['damaged', 422, zipSync({'notes.txt': strToU8('Hello')})],
    ['too_complex', 422, bomb],
    ['too_many_rows', 422, 'a@example.com\n'.repeat(INVITEE_FILE.rows + 1)],
    ['no_rows', 422, ''],
    ['no_rows', 422, 'email,name\n'],
    ['no_addresses', 422, 'name,phone\nAna,123'],
    ['no_such_sheet', 422, await workbook(), 'sheet=4'],
    ['file_too_large', 413, Buffer.alloc(INVITEE_FILE.bytes + 1, 'a')],
    ['invalid', 422, 'a@example.com', 'columns=name,name'],
  ];
  for (const [cause, status, content, query] of refusals) {
    await t.test(cause, async () => {
      const {body, ...reply} = await upload(show, content, query);
      assert.deepEqual(
        [body.cause ?? body.error, reply.status],
        [cause, status],
      );
    });
  }
  assert.equal((await stored(show, '')).length, 1);
});
