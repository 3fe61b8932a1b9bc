import { selectToday } from '../../src/store/device/deviceSelectors';
import {
  createRecordId,
  saveRecordEdits,
} from '../../src/store/records/recordThunks';
import { createFriendFields } from './seedRecords';
import type { TestDevice } from './testDevice';

/** Saves `count` friends, named "Friend 1" and upwards, in one transaction. */
export function seedFriends(device: TestDevice, count: number): Promise<void> {
  const fields = createFriendFields(device.select(selectToday));
  return device.dispatch(
    saveRecordEdits(
      Array.from({ length: count }, (_, index) => ({
        type: 'create',
        entity: 'friend',
        id: createRecordId(),
        fields: { ...fields, name: `Friend ${index + 1}` },
      })),
    ),
  );
}
