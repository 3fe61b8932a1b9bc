import type { z } from 'zod';

import { LIMITS } from '../../types/api';
import { cleanLine, formatCount, formatNumber, truncateText } from '../text';
import { MAX_BACKUP_BYTES } from './backupFile';
import type { ListName } from './recordSchemas';
import type { FieldProblem, RestoreProblem } from './RestoreError';

export interface ProblemText {
  title: string;
  message: string;
}

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_TITLE_LENGTH = 40;

const RECORD_LABELS: Record<ListName, string> = {
  friend: 'friend',
  deletedFriend: 'deleted friend',
  connect: 'catch-up',
  specialDate: 'special date',
  borrowing: 'borrowing',
  loveRec: 'love or rec',
};

const TYPE_DESCRIPTIONS: Record<string, string> = {
  string: 'text in quotes',
  number: 'a number without quotes',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a set of fields',
};

/** A zod error map. Each result completes a sentence that starts with the field's name. */
export function getIssueReason(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null) {
    return 'is missing';
  }
  switch (issue.code) {
    case 'invalid_type':
      return `must be ${TYPE_DESCRIPTIONS[issue.expected]}`;
    case 'invalid_value':
      return `must be ${issue.values.map(value => JSON.stringify(value)).join(' or ')}`;
    case 'too_small':
      return `must be at least ${issue.minimum}`;
    case 'too_big':
      return issue.origin === 'string'
        ? `is longer than ${formatCount(Number(issue.maximum), 'character')}`
        : `must be at most ${issue.maximum}`;
    default:
      return 'isn’t valid';
  }
}

/** "In friend 3 (Maya), “intervalDays” must be at most 365." */
function formatFieldProblem({ record, field, reason }: FieldProblem): string {
  const statement = `${field ? `“${field}”` : 'the entry'} ${reason}.`;
  if (!record) {
    return statement;
  }
  const title = truncateText(cleanLine(record.title ?? ''), MAX_TITLE_LENGTH);
  const position = `${RECORD_LABELS[record.listName]} ${formatNumber(record.index + 1)}`;
  return `In ${position}${title && ` (${title})`}, ${statement}`;
}

export function describeRestoreProblem(problem: RestoreProblem): ProblemText {
  switch (problem.kind) {
    case 'empty':
      return {
        title: 'That file is empty',
        message: 'If it’s in cloud storage, let it download and try again.',
      };
    case 'foreign':
      return {
        title: 'That’s not a Fondly backup',
        message:
          'Look for a name like fondly-2027-01-31.json. If you edited the file, save it as UTF-8 text.',
      };
    case 'invalidJson':
      return {
        title: 'That backup is damaged',
        message:
          'It’s cut short, or an edit left it as invalid JSON. Try another copy.',
      };
    case 'invalidEncoding':
      return {
        title: 'Some letters are unreadable',
        message:
          'The file was saved in another text encoding. Save it as UTF-8, or try another copy.',
      };
    case 'invalidField':
      return {
        title: 'That backup is damaged',
        message: formatFieldProblem(problem),
      };
    case 'newerVersion':
      return {
        title: 'Update Fondly first',
        message: 'This backup was made by a newer version of the app.',
      };
    case 'tooLarge':
      return {
        title: 'That file is too large',
        message: `Fondly reads backups of up to ${MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE} MB. Check that it’s the right file.`,
      };
    case 'friendLimit':
      return {
        title: 'Not enough room',
        message: `Fondly holds ${formatCount(LIMITS.friendCount, 'friend')}, archived ones included. Delete ${formatCount(problem.excessCount, 'friend')} to fit this backup.`,
      };
    case 'recordLimit':
      return {
        title: 'Not enough room',
        message: `Fondly holds ${formatCount(LIMITS.recordCount, 'item')}. Delete ${formatCount(problem.excessCount, 'item')} to fit this backup.`,
      };
  }
}
