import { v4 as createUuid } from 'uuid';

import { readAllConnects } from '../../database/connects';
import { readListedRecords } from '../../database/records';
import { readDeletedIds } from '../../database/tombstones';
import type { SqliteConnection } from '../../platform/sqlite';
import { saveEdits } from '../../sync/localEdits';
import type {
  RecordEdit,
  RecordFields,
  RecordsByEntity,
  WritableEntity,
} from '../../types/records';
import { editsSaved } from '../actions';
import { requireUser, selectUserId } from '../session/sessionSelectors';
import type { AppThunk } from '../store';
import { requestSync } from '../sync/syncThunks';

/** Saves the edits that `prepareEdits` returns, in the transaction in which it ran. */
export function saveComputedEdits(
  prepareEdits: (
    connection: SqliteConnection,
  ) => Promise<readonly RecordEdit[]>,
): AppThunk {
  return async (dispatch, getState, { database, platform, syncEngine }) => {
    const context = {
      userId: requireUser(getState()).id,
      editedAtMs: platform.clock.getNow().getTime(),
      clockOffsetMs: syncEngine.getClockOffsetMs(),
    };
    const savedEdits = await database.runTransaction(async connection =>
      saveEdits(connection, context, await prepareEdits(connection)),
    );
    if (selectUserId(getState()) === context.userId) {
      dispatch(editsSaved(savedEdits));
      dispatch(requestSync());
    }
  };
}

/** Saves all of `edits` or none. Resolves after the commit, without waiting for the server. */
export function saveRecordEdits(edits: readonly RecordEdit[]): AppThunk {
  return saveComputedEdits(async () => edits);
}

export function createRecordId(): string {
  return createUuid();
}

/** Resolves with the record's id. Does nothing if a record with the given `id` exists. */
export function createRecord<Name extends WritableEntity>(
  entity: Name,
  fields: RecordFields<Name>,
  id: string = createRecordId(),
): AppThunk<string> {
  return async dispatch => {
    const edit = { type: 'create', entity, id, fields } as RecordEdit;
    await dispatch(saveRecordEdits([edit]));
    return id;
  };
}

/** Rejects with RecordNotFoundError if the record has been deleted. */
export function updateRecord<Name extends WritableEntity>(
  entity: Name,
  id: string,
  patch: Partial<RecordFields<Name>>,
): AppThunk {
  return saveRecordEdits([{ type: 'update', entity, id, patch } as RecordEdit]);
}

export function deleteRecord(entity: WritableEntity, id: string): AppThunk {
  return saveRecordEdits([{ type: 'delete', entity, id }]);
}

export function loadAllRecords(): AppThunk<RecordsByEntity> {
  return (_dispatch, _getState, { database }) =>
    database.runQuery(async connection => ({
      ...(await readListedRecords(connection)),
      connect: await readAllConnects(connection),
    }));
}

/** The ids that no record can have again. */
export function loadDeletedIds(): AppThunk<Set<string>> {
  return async (_dispatch, _getState, { database }) =>
    new Set(await database.runQuery(readDeletedIds));
}
