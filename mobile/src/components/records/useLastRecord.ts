import { useState } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectRecord } from '../../store/records/recordSelectors';
import type { StoredEntity } from '../../store/records/recordsSlice';
import type { RecordByEntity } from '../../types/records';

/** The record's last version outlives a deletion by a sync, so that its form retains the typed text. */
export function useLastRecord<Name extends StoredEntity>(
  entity: Name,
  id: string | undefined,
): { record: RecordByEntity[Name] | undefined; isDeleted: boolean } {
  const record = useAppSelector(state => selectRecord(state, entity, id));
  const [lastVersion, setLastVersion] = useState(record);
  if (record && record !== lastVersion) {
    setLastVersion(record);
  }

  return {
    record: record ?? lastVersion,
    isDeleted: !record && lastVersion !== undefined,
  };
}
