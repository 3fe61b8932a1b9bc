import { insertOutboxEntries, type QueuedEdit } from '../database/outbox';
import {
  readRecordsById,
  writeChanges,
  type WrittenChanges,
} from '../database/records';
import type { SqliteConnection } from '../platform/sqlite';
import {
  isLiveChange,
  type RecordChange,
  type RecordEdit,
  type WritableEntity,
} from '../types/records';
import {
  addGroupedFields,
  filterDifferingFields,
  getWritableFields,
  INITIAL_SERVER_VALUES,
  pickFields,
  type FieldValues,
} from './fields';
import { readDeletionCascade } from './friendDeletion';
import { getEditTimestamp } from './timestamps';

type Change = RecordChange<WritableEntity>;

export interface EditContext {
  userId: string;
  /** The device's clock. */
  editedAtMs: number;
  clockOffsetMs: number;
}

export interface SavedEdits extends WrittenChanges {
  /** One element for each new outbox entry. */
  queuedRecordIds: string[];
}

export class RecordNotFoundError extends Error {
  constructor(entity: WritableEntity, id: string) {
    super(`No ${entity} record has id ${id}`);
    this.name = 'RecordNotFoundError';
  }
}

async function readEditedRecords(
  connection: SqliteConnection,
  edits: readonly RecordEdit[],
): Promise<Map<string, Change>> {
  const changesById = new Map<string, Change>();
  for (const entity of new Set(edits.map(edit => edit.entity))) {
    const ids = edits
      .filter(edit => edit.entity === entity)
      .map(({ id }) => id);
    for (const record of await readRecordsById(connection, entity, ids)) {
      changesById.set(record.id, { entity, record } as Change);
    }
  }
  return changesById;
}

function getChangedValues(
  entity: WritableEntity,
  current: FieldValues,
  patch: FieldValues,
): FieldValues {
  const definedFields = getWritableFields(entity, patch).filter(
    field => patch[field] !== undefined,
  );
  const changedValues = pickFields(
    patch,
    filterDifferingFields(definedFields, patch, current),
  );
  // A new interval ends a snooze, unless the same patch sets one.
  return current.dueDateOverride && 'intervalDays' in changedValues
    ? { dueDateOverride: null, ...changedValues }
    : changedValues;
}

function createQueuedEdit(
  edit: RecordEdit,
  current: RecordChange | undefined,
  { editedAtMs, clockOffsetMs }: EditContext,
): QueuedEdit | null {
  const { entity, id } = edit;
  const isStored = current?.record.deletedAt === null;
  const baseUpdatedAt = current?.record.updatedAt ?? null;
  const updatedAt = getEditTimestamp(editedAtMs + clockOffsetMs, baseUpdatedAt);
  const toQueuedEdit = (values: FieldValues): QueuedEdit => ({
    change: { entity, record: { ...values, id, updatedAt } } as Change,
    editedAtMs,
    baseUpdatedAt,
  });

  if (edit.type === 'create') {
    const serverValues = INITIAL_SERVER_VALUES[entity];
    return current
      ? null
      : toQueuedEdit({ ...edit.fields, ...serverValues, deletedAt: null });
  }
  if (edit.type === 'delete') {
    return isStored ? toQueuedEdit({ deletedAt: updatedAt }) : null;
  }
  if (!isStored) {
    throw new RecordNotFoundError(entity, id);
  }
  const changedValues = getChangedValues(entity, current.record, edit.patch);
  const changedFields = addGroupedFields(entity, Object.keys(changedValues));
  return changedFields.length === 0
    ? null
    : {
        ...toQueuedEdit({ ...current.record, ...changedValues }),
        changedFields,
      };
}

/**
 * Writes each edit's row and outbox entry; the caller owns the transaction.
 * An edit that changes nothing, such as a repeated creation, is skipped.
 */
export async function saveEdits(
  connection: SqliteConnection,
  context: EditContext,
  edits: readonly RecordEdit[],
): Promise<SavedEdits> {
  const storedById = await readEditedRecords(connection, edits);
  const editedById = new Map<string, RecordChange>();
  const queuedEdits: QueuedEdit[] = [];

  for (const edit of edits) {
    const current = editedById.get(edit.id) ?? storedById.get(edit.id);
    const queuedEdit = createQueuedEdit(edit, current, context);
    if (!queuedEdit) {
      continue;
    }
    queuedEdits.push(queuedEdit);
    editedById.set(edit.id, queuedEdit.change);
    if (
      edit.type === 'delete' &&
      current?.entity === 'friend' &&
      isLiveChange(current)
    ) {
      const cascade = await readDeletionCascade(
        connection,
        context.userId,
        current.record,
        queuedEdit.change.record.updatedAt,
      );
      for (const change of cascade.changes) {
        editedById.set(change.record.id, change);
      }
      for (const change of cascade.unsentChildDeletions) {
        queuedEdits.push({ ...queuedEdit, change });
      }
    }
  }

  await insertOutboxEntries(connection, context.userId, queuedEdits);
  return {
    ...(await writeChanges(connection, [...editedById.values()])),
    queuedRecordIds: queuedEdits.map(({ change }) => change.record.id),
  };
}
