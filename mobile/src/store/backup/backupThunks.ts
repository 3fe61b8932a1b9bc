import chunk from 'es-toolkit/compat/chunk';

import {
  getBackupFileName,
  MAX_BACKUP_BYTES,
  serializeBackup,
} from '../../domain/backup/backupFile';
import { parseBackup, type Backup } from '../../domain/backup/parseBackup';
import { planRestore, type RestorePlan } from '../../domain/backup/planRestore';
import { RestoreError } from '../../domain/backup/RestoreError';
import { yieldToEventLoop } from '../../domain/mapInBatches';
import { selectToday } from '../device/deviceSelectors';
import { selectDeletedFriendNames } from '../friends/friendSelectors';
import {
  loadAllRecords,
  loadDeletedIds,
  saveRecordEdits,
} from '../records/recordThunks';
import type { AppThunk } from '../store';

const RESTORE_BATCH_SIZE = 1_000;

export function exportBackup(): AppThunk<'saved' | 'cancelled'> {
  return async (dispatch, getState, { platform }) => {
    const text = serializeBackup(
      await dispatch(loadAllRecords()),
      selectDeletedFriendNames(getState()),
      platform.clock.getNow(),
    );
    return platform.files.saveTextFile(
      getBackupFileName(selectToday(getState())),
      text,
    );
  };
}

/** Resolves with null when the member cancels. Rejects with a RestoreError when the file is invalid. */
export function pickBackup(): AppThunk<Backup | null> {
  return async (_dispatch, _getState, { platform }) => {
    const file = await platform.files.pickTextFile(MAX_BACKUP_BYTES);
    if (file.outcome === 'tooLarge') {
      throw new RestoreError({ kind: 'tooLarge' });
    }
    return file.outcome === 'picked' ? parseBackup(file.text) : null;
  };
}

/** Previews a restore, and changes nothing. */
export function loadRestorePlan(backup: Backup): AppThunk<RestorePlan> {
  return async dispatch =>
    planRestore(backup, {
      records: await dispatch(loadAllRecords()),
      deletedIds: await dispatch(loadDeletedIds()),
    });
}

/**
 * Saves the missing records, one transaction per batch; after a failure, a second call saves the rest.
 * `onProgress` receives the saved fraction, from 0 to 1.
 */
export function restoreBackup(
  backup: Backup,
  onProgress: (progress: number) => void,
): AppThunk<RestorePlan> {
  return async dispatch => {
    // A sync may have changed the account since the preview.
    const plan = await dispatch(loadRestorePlan(backup));
    let savedCount = 0;
    for (const batch of chunk(plan.creations, RESTORE_BATCH_SIZE)) {
      await yieldToEventLoop();
      await dispatch(saveRecordEdits(batch));
      savedCount += batch.length;
      onProgress(savedCount / plan.creations.length);
    }
    return plan;
  };
}
