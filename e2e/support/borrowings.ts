import type { Device } from './Device';
import { getButton, openTab } from './screens';

export async function startBorrowing(
  device: Device,
  friendName: RegExp,
): Promise<void> {
  await openTab(device.page, 'Borrowings');
  await getButton(device.page, 'New borrowing').click();
  await getButton(device.page, 'Friend, Choose').click();
  await device.page
    .getByRole('dialog')
    .getByRole('button', { name: friendName })
    .click();
}
