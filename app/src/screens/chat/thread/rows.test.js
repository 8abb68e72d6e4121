import {dayOf} from '@exhibition/rules/time';
import {rowsOf} from './rows';

const conversation = {kind: 'stand', side: 'a', peerReadSeq: 1};

const from = (senderId, seq, createdAt) => ({
  seq,
  senderId,
  createdAt,
  clientId: `c${seq}`,
  side: senderId === 'me' ? 'a' : 'b',
});

const rowsIn = (zone, messages, unsent = []) =>
  rowsOf(
    {conversation, messages, unsent},
    {
      userId: 'me',
      isOnline: false,
      isNote: () => false,
      dayOf: instant => dayOf(instant, zone),
    },
  ).reverse();

const daysOf = rows => rows.filter(row => row.startsDay).map(row => row.day);

test('days turn in the viewer’s zone, and never backwards for a queued message', () => {
  const messages = [
    from('me', 1, '2027-05-18T18:20Z'),
    from('me', 2, '2027-05-18T18:40Z'),
  ];
  const unsent = [{clientId: 'old', createdAt: '2027-05-17T09:00Z'}];
  expect(daysOf(rowsIn('Europe/Berlin', messages, unsent))).toEqual([
    '2027-05-18',
  ]);
  expect(daysOf(rowsIn('Asia/Kolkata', messages, unsent))).toEqual([
    '2027-05-18',
    '2027-05-19',
  ]);
});

test('each writer is named once a run, and each change of state shows', () => {
  const createdAt = '2027-05-18T10:00Z';
  const rows = rowsIn(
    'UTC',
    ['me', 'me', 'sam', 'sam', 'cleo'].map((sender, index) =>
      from(sender, index + 1, createdAt),
    ),
    [
      {clientId: 'refused', createdAt, refusal: {error: 'blocked'}},
      {clientId: 'waiting', createdAt},
    ],
  );
  expect(
    rows.map(({isNamed, endsRun, state}) => [isNamed, endsRun, state]),
  ).toEqual([
    [false, true, 'read'],
    [false, true, 'sent'],
    [true, false, undefined],
    [false, true, undefined],
    [true, true, undefined],
    [false, true, 'failed'],
    [false, true, 'queued'],
  ]);
});
