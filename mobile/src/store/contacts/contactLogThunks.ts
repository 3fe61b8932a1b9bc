import {
  readContactLog,
  searchNotes,
  type ContactLogPage,
  type NoteMatch,
} from '../../database/connects';
import { readRecordsById } from '../../database/records';
import type { CalendarDate } from '../../domain/calendarDate';
import { shouldEndSnooze } from '../../domain/contacts';
import type { Connect } from '../../types/api';
import type { RecordEdit, RecordFields } from '../../types/records';
import { selectLatestContacts } from '../friends/friendSelectors';
import { selectRecord } from '../records/recordSelectors';
import { createRecordId, saveRecordEdits } from '../records/recordThunks';
import type { AppThunk, RootState } from '../store';

export interface LoggedContact {
  connectId: string;
  friendId: string;
  previousDueDateOverride: CalendarDate | null;
}

function createOverrideEdits(
  state: RootState,
  friendId: string,
  dueDateOverride: CalendarDate | null,
): RecordEdit[] {
  return selectRecord(state, 'friend', friendId)
    ? [
        {
          type: 'update',
          entity: 'friend',
          id: friendId,
          patch: { dueDateOverride },
        },
      ]
    : [];
}

/** Also ends the friend's snooze, unless a later contact exists. */
export function logContact(
  fields: RecordFields<'connect'>,
): AppThunk<LoggedContact> {
  return async (dispatch, getState) => {
    const { friendId } = fields;
    const connectId = createRecordId();
    const previousDueDateOverride =
      selectRecord(getState(), 'friend', friendId)?.dueDateOverride ?? null;
    const lastContactDate =
      selectLatestContacts(getState())[friendId]?.localDate;
    const dueDateOverride = shouldEndSnooze(fields.localDate, lastContactDate)
      ? null
      : previousDueDateOverride;
    await dispatch(
      saveRecordEdits([
        { type: 'create', entity: 'connect', id: connectId, fields },
        ...createOverrideEdits(getState(), friendId, dueDateOverride),
      ]),
    );
    return { connectId, friendId, previousDueDateOverride };
  };
}

/** Deletes the contact and restores the snooze that it ended. */
export function undoLogContact(contact: LoggedContact): AppThunk {
  const { connectId, friendId, previousDueDateOverride } = contact;
  return (dispatch, getState) =>
    dispatch(
      saveRecordEdits([
        { type: 'delete', entity: 'connect', id: connectId },
        ...createOverrideEdits(getState(), friendId, previousDueDateOverride),
      ]),
    );
}

/** Latest first. */
export function loadContactLog(
  friendId: string,
  limit: number,
): AppThunk<ContactLogPage> {
  return (_dispatch, _getState, { database }) =>
    database.runQuery(connection =>
      readContactLog(connection, friendId, limit),
    );
}

export function loadContact(connectId: string): AppThunk<Connect | undefined> {
  return async (_dispatch, _getState, { database }) => {
    const [connect] = await database.runQuery(connection =>
      readRecordsById(connection, 'connect', [connectId]),
    );
    return connect;
  };
}

export function searchContactNotes(query: string): AppThunk<NoteMatch[]> {
  return (_dispatch, _getState, { database }) =>
    database.runQuery(connection => searchNotes(connection, query));
}
