import { z } from 'zod';

import { mapInBatches } from '../mapInBatches';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  REPLACEMENT_CHARACTER,
} from './backupFile';
import {
  dateTimeSchema,
  RECORD_SCHEMAS,
  type BackupRecord,
  type ListName,
} from './recordSchemas';
import { RestoreError, type FieldProblem } from './RestoreError';
import { getIssueReason } from './restoreText';

export interface Backup {
  exportedAt: string;
  records: { [Name in ListName]: BackupRecord<Name>[] };
}

const VALIDATION_BATCH_SIZE = 2_000;
const TITLE_FIELDS = ['name', 'itemName', 'title', 'label', 'localDate'];

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.unknown().optional(),
});

const listSchema = z.array(z.unknown());
const fileSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: dateTimeSchema,
  records: z.object({
    friend: listSchema,
    deletedFriend: listSchema,
    connect: listSchema,
    specialDate: listSchema,
    borrowing: listSchema,
    loveRec: listSchema,
  }),
});

function parseJson(text: string): unknown {
  // trim also removes a byte-order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') {
    throw new RestoreError({ kind: 'empty' });
  }
  try {
    return JSON.parse(trimmedText);
  } catch {
    const kind = text.includes(BACKUP_FORMAT) ? 'invalidJson' : 'foreign';
    throw new RestoreError({ kind });
  }
}

function describeIssue({ issues: [issue] }: z.ZodError): FieldProblem {
  return {
    kind: 'invalidField',
    field: issue?.path.join('.') ?? '',
    reason: issue?.message ?? '',
  };
}

function parseFile(text: string): z.output<typeof fileSchema> {
  const json = parseJson(text);
  const { data: header } = headerSchema.safeParse(json);
  if (!header) {
    throw new RestoreError({ kind: 'foreign' });
  }
  if (typeof header.version === 'number' && header.version > BACKUP_VERSION) {
    throw new RestoreError({ kind: 'newerVersion' });
  }
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new RestoreError({ kind: 'invalidEncoding' });
  }
  const result = fileSchema.safeParse(json, { error: getIssueReason });
  if (!result.success) {
    throw new RestoreError(describeIssue(result.error));
  }
  return result.data;
}

/** A value by which the member can find an invalid record in the file. */
function getRecordTitle(input: unknown): string | null {
  const values: Record<string, unknown> = Object(input);
  const title = TITLE_FIELDS.map(field => values[field]).find(Boolean);
  return typeof title === 'string' ? title : null;
}

/** Validates the whole file. Rejects with a RestoreError that describes the first problem. */
export async function parseBackup(text: string): Promise<Backup> {
  const { exportedAt, records } = parseFile(text);
  const listNameById = new Map<string, ListName>();

  function findReferenceProblem(
    record: BackupRecord<ListName>,
  ): FieldProblem | null {
    if (listNameById.has(record.id)) {
      return { kind: 'invalidField', field: 'id', reason: 'is used twice' };
    }
    if ('friendId' in record) {
      const listName = listNameById.get(record.friendId);
      if (listName !== 'friend' && listName !== 'deletedFriend') {
        const reason = 'matches no friend in the file';
        return { kind: 'invalidField', field: 'friendId', reason };
      }
    }
    return null;
  }

  function parseList<Name extends ListName>(
    listName: Name,
  ): Promise<BackupRecord<Name>[]> {
    return mapInBatches(
      records[listName],
      VALIDATION_BATCH_SIZE,
      (input, index) => {
        const createError = (problem: FieldProblem) =>
          new RestoreError({
            ...problem,
            record: { listName, index, title: getRecordTitle(input) },
          });
        const result = RECORD_SCHEMAS[listName].safeParse(input, {
          error: getIssueReason,
        });
        if (!result.success) {
          throw createError(describeIssue(result.error));
        }
        const referenceProblem = findReferenceProblem(result.data);
        if (referenceProblem) {
          throw createError(referenceProblem);
        }
        listNameById.set(result.data.id, listName);
        return result.data as BackupRecord<Name>;
      },
    );
  }

  return {
    exportedAt,
    // Friends come first, because the other lists refer to them.
    records: {
      friend: await parseList('friend'),
      deletedFriend: await parseList('deletedFriend'),
      connect: await parseList('connect'),
      specialDate: await parseList('specialDate'),
      borrowing: await parseList('borrowing'),
      loveRec: await parseList('loveRec'),
    },
  };
}
