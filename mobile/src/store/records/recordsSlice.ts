import { createSlice, original, type Draft } from '@reduxjs/toolkit';
import isEqual from 'es-toolkit/compat/isEqual';
import keyBy from 'es-toolkit/compat/keyBy';

import type { ListedEntity, WrittenChanges } from '../../database/records';
import {
  isLiveChange,
  type LatestContact,
  type RecordByEntity,
} from '../../types/records';
import {
  accountLoaded,
  batchPushed,
  editsSaved,
  pagePulled,
  signedOut,
} from '../actions';

export type StoredEntity = Exclude<ListedEntity, 'user'>;

export type RecordTables = {
  [Name in StoredEntity]: Record<string, RecordByEntity[Name]>;
};

export interface RecordsState {
  /** By entity, then by record id. */
  tables: RecordTables;
  /** This and the following properties are by friend id. */
  deletedFriendNames: Record<string, string>;
  latestContacts: Record<string, LatestContact>;
  /** Increases when a friend's contact log may have changed. */
  contactLogRevisions: Record<string, number>;
}

const initialState: RecordsState = {
  tables: {
    friend: {},
    specialDate: {},
    borrowing: {},
    loveRec: {},
    linkRequest: {},
    gesture: {},
    inboxNotification: {},
  },
  deletedFriendNames: {},
  latestContacts: {},
  contactLogRevisions: {},
};

/** An equal value is not assigned, so that its row does not re-render. */
function setEntry(
  table: Draft<Record<string, object>>,
  key: string,
  value: object | undefined,
): void {
  if (!value) {
    delete table[key];
  } else if (!isEqual(value, original(table)?.[key])) {
    table[key] = value;
  }
}

function applyWrittenChanges(
  state: Draft<RecordsState>,
  { changes, contactLogFriendIds, latestContacts }: WrittenChanges,
): void {
  for (const change of changes) {
    if (change.entity === 'user') {
      continue;
    }
    const { id } = change.record;
    if (isLiveChange(change)) {
      setEntry(state.tables[change.entity], id, change.record);
      continue;
    }
    delete state.tables[change.entity][id];
    if (change.record.name) {
      state.deletedFriendNames[id] = change.record.name;
    } else {
      delete state.deletedFriendNames[id];
    }
  }

  const latestContactsByFriendId = keyBy(latestContacts, 'friendId');
  for (const friendId of contactLogFriendIds) {
    setEntry(
      state.latestContacts,
      friendId,
      latestContactsByFriendId[friendId],
    );
    state.contactLogRevisions[friendId] =
      (state.contactLogRevisions[friendId] ?? 0) + 1;
  }
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(accountLoaded, (_state, { payload }) => ({
        tables: {
          friend: keyBy(payload.records.friend, 'id'),
          specialDate: keyBy(payload.records.specialDate, 'id'),
          borrowing: keyBy(payload.records.borrowing, 'id'),
          loveRec: keyBy(payload.records.loveRec, 'id'),
          linkRequest: keyBy(payload.records.linkRequest, 'id'),
          gesture: keyBy(payload.records.gesture, 'id'),
          inboxNotification: keyBy(payload.records.inboxNotification, 'id'),
        },
        deletedFriendNames: payload.deletedFriendNames,
        latestContacts: keyBy(payload.latestContacts, 'friendId'),
        contactLogRevisions: {},
      }))
      .addCase(signedOut, () => initialState)
      .addCase(editsSaved, (state, { payload }) =>
        applyWrittenChanges(state, payload),
      )
      .addCase(batchPushed, (state, { payload }) =>
        applyWrittenChanges(state, payload.writtenChanges),
      )
      .addCase(pagePulled, (state, { payload }) =>
        applyWrittenChanges(state, payload.writtenChanges),
      ),
});
