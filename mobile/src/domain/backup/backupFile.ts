import { LIMITS } from '../../types/api';
import type { RecordsByEntity } from '../../types/records';
import type { CalendarDate } from '../calendarDate';

export const BACKUP_FORMAT = 'fondly-export';
export const BACKUP_VERSION = 1;

// A contact takes about 250 bytes and a shared borrowing about 470, plus their notes.
const BYTES_PER_RECORD = 1_000;
export const MAX_BACKUP_BYTES = LIMITS.recordCount * BYTES_PER_RECORD;

/** What a decoder substitutes for bytes that are not UTF-8. */
export const REPLACEMENT_CHARACTER = '\ufffd';

export function getBackupFileName(today: CalendarDate): string {
  return `fondly-${today}.json`;
}

/** Every friend that a record refers to must be in the file, also one that a sync has yet to deliver. */
function getDeletedFriends(
  { friend, connect, specialDate, borrowing, loveRec }: RecordsByEntity,
  deletedFriendNames: Record<string, string>,
): { id: string; name: string }[] {
  const children = [...connect, ...specialDate, ...borrowing, ...loveRec];
  const friendIds = new Set(children.map(({ friendId }) => friendId));
  friend.forEach(({ id }) => friendIds.delete(id));
  return Array.from(friendIds, id => ({
    id,
    name: deletedFriendNames[id] ?? 'Unknown friend',
  }));
}

function serializeList([name, items]: [string, readonly object[]]): string {
  const lines = items.map(item => `\n      ${JSON.stringify(item)}`);
  return `    "${name}": [${lines.join(',')}\n    ]`;
}

/** Writes one record per line, which is readable and smaller than one field per line. */
export function serializeBackup(
  records: RecordsByEntity,
  deletedFriendNames: Record<string, string>,
  exportedAt: Date,
): string {
  const deletedFriend = getDeletedFriends(records, deletedFriendNames);
  const lists = Object.entries({ ...records, deletedFriend });
  const text = [
    '{',
    `  "format": "${BACKUP_FORMAT}",`,
    `  "version": ${BACKUP_VERSION},`,
    `  "exportedAt": "${exportedAt.toISOString()}",`,
    '  "records": {',
    lists.map(serializeList).join(',\n'),
    '  }',
    '}\n',
  ].join('\n');
  // parseBackup reads an unescaped U+FFFD as a decoding error.
  return text.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}
