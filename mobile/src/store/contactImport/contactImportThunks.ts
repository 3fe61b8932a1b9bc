import {
  getImportCandidates,
  parseAddressBookEntry,
  spreadFirstDueDates,
  type ImportCandidate,
} from '../../domain/addressBookImport';
import type { CalendarDate } from '../../domain/calendarDate';
import { DEFAULT_FRIEND_FIELDS } from '../../domain/friendDefaults';
import { mapInBatches } from '../../domain/mapInBatches';
import { getDefaultCountry } from '../../domain/phone';
import { DEFAULT_LEAD_DAYS } from '../../domain/specialDates';
import type { RecordEdit } from '../../types/records';
import { selectToday } from '../device/deviceSelectors';
import { selectFriends } from '../records/recordSelectors';
import { createRecordId, saveRecordEdits } from '../records/recordThunks';
import { requireUser } from '../session/sessionSelectors';
import type { AppThunk } from '../store';

const PARSE_BATCH_SIZE = 100;

/** Reads the address book, except the member's own entry. Saves and sends nothing. */
export function loadImportCandidates(): AppThunk<ImportCandidate[]> {
  return async (_dispatch, getState, { platform }) => {
    const ownPhone = requireUser(getState()).phone;
    const country = getDefaultCountry(
      ownPhone,
      platform.locale.getCountryCode(),
    );
    const entries = await mapInBatches(
      await platform.addressBook.getEntries(),
      PARSE_BATCH_SIZE,
      entry => parseAddressBookEntry(entry, country),
    );
    return getImportCandidates(entries, selectFriends(getState())).filter(
      ({ phone }) => phone !== ownPhone,
    );
  };
}

interface Schedule {
  intervalDays: number;
  createdDate: CalendarDate;
  dueDateOverride: CalendarDate | null;
}

function createImportEdits(
  { name, phone, birthday }: ImportCandidate,
  schedule: Schedule,
): RecordEdit[] {
  const friendId = createRecordId();
  const edits: RecordEdit[] = [
    {
      type: 'create',
      entity: 'friend',
      id: friendId,
      fields: { ...DEFAULT_FRIEND_FIELDS, ...schedule, name, phone },
    },
  ];
  if (birthday) {
    edits.push({
      type: 'create',
      entity: 'specialDate',
      id: createRecordId(),
      fields: {
        ...birthday,
        friendId,
        kind: 'birthday',
        label: '',
        leadDays: DEFAULT_LEAD_DAYS,
      },
    });
  }
  return edits;
}

/** Saves all of `candidates` in one transaction, and resolves with the number of new friends. */
export function importCandidates(
  candidates: readonly ImportCandidate[],
  intervalDays: number,
): AppThunk<number> {
  return async (dispatch, getState) => {
    // A sync may have added some of them since the address book was read.
    const newCandidates = getImportCandidates(
      candidates.map(({ phone, ...entry }) => ({
        ...entry,
        phones: phone ? [phone] : [],
      })),
      selectFriends(getState()),
    ).filter(({ existingFriendId }) => existingFriendId === null);

    const today = selectToday(getState());
    const dueDates = spreadFirstDueDates(
      newCandidates.length,
      intervalDays,
      today,
    );
    const edits = newCandidates.flatMap((candidate, index) =>
      createImportEdits(candidate, {
        intervalDays,
        createdDate: today,
        dueDateOverride: dueDates[index] ?? null,
      }),
    );
    await dispatch(saveRecordEdits(edits));
    return newCandidates.length;
  };
}
