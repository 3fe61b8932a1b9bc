import { renderApp } from './renderApp';
import { seedFriend } from './seedRecords';
import { createOfflineDevice } from './testDevice';

export async function renderNewFriend() {
  const device = await createOfflineDevice();
  await renderApp(device, 'FriendEdit');
  return device;
}

export async function renderExistingFriend(
  overrides: Parameters<typeof seedFriend>[1] = {},
) {
  const device = await createOfflineDevice();
  const friendId = await seedFriend(device, overrides);
  await renderApp(device, 'FriendEdit', { friendId });
  return { device, friendId };
}
