import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addDays } from '../../src/domain/calendarDate';
import { loadContactLog } from '../../src/store/contacts/contactLogThunks';
import { selectToday } from '../../src/store/device/deviceSelectors';
import type { Connect } from '../../src/types/api';
import type { RecordFields } from '../../src/types/records';
import { seedFriend } from './seedRecords';
import { createSignedInDevice, type TestDevice } from './testDevice';

const INTERVAL_DAYS = 14;

/** No sync updates the screen while a test is between two steps. Today is 2026-06-15. */
export async function createOfflineDevice(): Promise<TestDevice> {
  const device = await createSignedInDevice({ now: new Date(2026, 5, 15, 9) });
  device.goOffline();
  return device;
}

/** A friend with a 14-day interval and no contact. */
export function seedOverdueFriend(
  device: TestDevice,
  name: string,
  overdueDayCount: number,
  overrides: Partial<RecordFields<'friend'>> = {},
): Promise<string> {
  const createdDate = addDays(
    device.select(selectToday),
    -INTERVAL_DAYS - overdueDayCount,
  );
  return seedFriend(device, {
    name,
    intervalDays: INTERVAL_DAYS,
    createdDate,
    ...overrides,
  });
}

export async function loadContacts(
  device: TestDevice,
  friendId: string,
): Promise<Connect[]> {
  return (await device.dispatch(loadContactLog(friendId, 10))).connects;
}

export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Also keeps the sheet's exit timer from outliving the test. */
export async function waitUntilLogSheetCloses(): Promise<void> {
  await waitFor(() =>
    expect(screen.queryByLabelText('Note')).not.toBeOnTheScreen(),
  );
}
