import { MAX_BACKUP_BYTES } from '../../src/domain/backup/backupFile';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import { describeRestoreProblem } from '../../src/domain/backup/restoreText';
import { LIMITS } from '../../src/types/api';
import { editBackup, VERSION_1_TEXT } from '../support/backups';

function getProblem(text: string) {
  return parseBackup(text).then(
    () => null,
    error => error.problem,
  );
}

function reverseKeys(_key: string, value: unknown) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

test.each([
  ['a byte-order mark', `\ufeff${VERSION_1_TEXT}`],
  ['CRLF line endings', VERSION_1_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(VERSION_1_TEXT), null, '\t')],
  [
    'another key order',
    JSON.stringify(JSON.parse(VERSION_1_TEXT), reverseKeys),
  ],
  [
    'times in another zone',
    VERSION_1_TEXT.replace(
      '2027-01-09T19:30:00.000Z',
      '2027-01-10 01:00:00+05:30',
    ),
  ],
  ['escaped letters', VERSION_1_TEXT.replaceAll('á', '\\u00e1')],
  ['an unknown field', editBackup(file => (file.records.friend[0].tag = 1))],
])('a file with %s holds the same records', async (_name, text) => {
  expect(await parseBackup(text)).toEqual(await parseBackup(VERSION_1_TEXT));
});

test.each([
  ['a blank file', ' \n', 'empty'],
  ['a CSV file', 'name,phone\nMaya,123', 'foreign'],
  ['another app’s JSON', '{"version": 2, "contacts": []}', 'foreign'],
  ['JSON null', 'null', 'foreign'],
  ['a truncated file', VERSION_1_TEXT.slice(0, 900), 'invalidJson'],
  [
    'a Latin-1 file',
    Buffer.from(VERSION_1_TEXT, 'latin1').toString('utf8'),
    'invalidEncoding',
  ],
  ['version 2', '{"format": "fondly-export", "version": 2}', 'newerVersion'],
])('%s is rejected with its cause', async (_name, text, expectedKind) => {
  expect(await getProblem(text)).toEqual({ kind: expectedKind });
});

test.each([
  [
    editBackup(file => (file.records.friend[1].intervalDays = 400)),
    'In friend 2 (Zoë 🌻), “intervalDays” must be at most 365.',
  ],
  [
    editBackup(file => delete file.records.connect[0].note),
    'In catch-up 1 (2027-01-09), “note” is missing.',
  ],
  [
    editBackup(file => (file.records.specialDate[0].year = 2001)),
    'In special date 1, “day” doesn’t exist in that month.',
  ],
  [
    editBackup(file => (file.records.borrowing[0].amountMinor = 42.5)),
    'In borrowing 1, “amountMinor” must be a whole number.',
  ],
  [
    editBackup(file => (file.records.deletedFriend = [])),
    'In borrowing 3 (Pasta machine), “friendId” matches no friend in the file.',
  ],
  [
    editBackup(file => file.records.loveRec.push(file.records.loveRec[0])),
    'In love or rec 2 (Past Lives), “id” is used twice.',
  ],
  [
    editBackup(file => file.records.friend.push(null)),
    'In friend 3, the entry is missing.',
  ],
  [
    editBackup(file => delete file.records.connect),
    '“records.connect” is missing.',
  ],
])(
  'an invalid field is named with its record (%#)',
  async (text, expectedMessage) => {
    expect(describeRestoreProblem(await getProblem(text)).message).toBe(
      expectedMessage,
    );
  },
);

test('the size limit holds a full account of the largest kind of record', () => {
  const [sharedBorrowing] = JSON.parse(VERSION_1_TEXT).records.borrowing;
  const record = { ...sharedBorrowing, note: 'n'.repeat(400) };

  const recordBytes = Buffer.byteLength(JSON.stringify(record, null, 4));

  expect(recordBytes * LIMITS.recordCount).toBeLessThan(MAX_BACKUP_BYTES);
});
