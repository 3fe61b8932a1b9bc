import { screen, within } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { seedFriend, seedLoveRec } from '../support/seedRecords';
import { createOfflineDevice } from '../support/testDevice';
import { pressButton, selectOption } from '../support/userActions';

async function createHistory() {
  const device = await createOfflineDevice();
  const mayaId = await seedFriend(device, { name: 'Maya Chen' });
  const junId = await seedFriend(device, { name: 'Jun Lee' });
  await seedLoveRec(device, mayaId, {
    title: 'Piranesi',
    category: 'book',
    status: 'liked',
    createdAt: '2026-01-01T12:00:00.000Z',
  });
  await seedLoveRec(device, mayaId, {
    title: 'Aftersun',
    type: 'love',
    about: 'friend',
    direction: 'received',
    createdAt: '2026-03-01T12:00:00.000Z',
  });
  await seedLoveRec(device, junId, {
    title: 'Pachinko',
    category: 'book',
    createdAt: '2026-02-01T12:00:00.000Z',
  });
  return { device, mayaId };
}

function getTitles(container: Pick<typeof screen, 'queryAllByText'> = screen) {
  return container
    .queryAllByText(/^(Piranesi|Aftersun|Pachinko)$/)
    .map(({ props }) => props.children);
}

describe('the history', () => {
  test('lists the records of all friends, newest first', async () => {
    const { device } = await createHistory();

    await renderApp(device, 'LoveRecs');

    expect(getTitles()).toEqual(['Aftersun', 'Pachinko', 'Piranesi']);
  });

  test('names the friend in the row of the member’s own love', async () => {
    const device = await createOfflineDevice();
    const friendId = await seedFriend(device, { name: 'Jun Lee' });
    await seedLoveRec(device, friendId, {
      type: 'love',
      about: 'me',
      direction: 'given',
    });

    await renderApp(device, 'LoveRecs');

    expect(screen.getByText('You love it · for Jun')).toBeOnTheScreen();
  });

  test('lists one friend when given a friendId', async () => {
    const { device, mayaId } = await createHistory();

    await renderApp(device, 'LoveRecs', { friendId: mayaId });

    expect(getTitles()).toEqual(['Aftersun', 'Piranesi']);
  });

  test('combines the category and status filters', async () => {
    const { device } = await createHistory();
    await renderApp(device, 'LoveRecs');

    await selectOption(/^Book/);
    await selectOption(/^New/);

    expect(getTitles()).toEqual(['Pachinko']);
  });

  test('counts each option within the other filters', async () => {
    const { device } = await createHistory();
    await renderApp(device, 'LoveRecs');

    await selectOption('Book 2');

    expect(screen.getByRole('radio', { name: 'Received' })).toBeOnTheScreen();
  });

  test('clears the filters from the no-results state', async () => {
    const { device } = await createHistory();
    await renderApp(device, 'LoveRecs');
    await selectOption('Music');

    await pressButton('Clear filters');

    expect(getTitles()).toHaveLength(3);
  });
});

test('the Friend page groups the records by direction', async () => {
  const { device, mayaId } = await createHistory();

  await renderApp(device, 'Friend', { friendId: mayaId });

  expect(getTitles(within(await screen.findByLabelText('Mine')))).toEqual([
    'Piranesi',
  ]);
  expect(getTitles(within(screen.getByLabelText('Theirs')))).toEqual([
    'Aftersun',
  ]);
});
