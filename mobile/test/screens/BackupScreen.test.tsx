import { screen } from '@testing-library/react-native';

import { selectFriends } from '../../src/store/records/recordSelectors';
import { editBackup, restoreText, VERSION_1_TEXT } from '../support/backups';
import { failNextStatement } from '../support/failStatement';
import { renderApp } from '../support/renderApp';
import { createOfflineDevice, type TestDevice } from '../support/testDevice';
import { pressButton } from '../support/userActions';

async function chooseFile(device: TestDevice, text: string) {
  device.platform.files.pickedText = text;
  await renderApp(device, 'Backup');
  await pressButton('Choose a file');
}

test('an offline export saves a file named with today’s date', async () => {
  const device = await createOfflineDevice();
  await renderApp(device, 'Backup');

  await pressButton('Export my data');

  await screen.findByText('Backup saved');
  expect(device.platform.files.savedFiles).toMatchObject([
    { fileName: 'fondly-2026-06-15.json' },
  ]);
});

test('a failed export is shown', async () => {
  const device = await createOfflineDevice();
  jest
    .spyOn(device.platform.files, 'saveTextFile')
    .mockRejectedValue(new Error('ENOSPC'));
  await renderApp(device, 'Backup');

  await pressButton('Export my data');

  expect(await screen.findByRole('alert')).toHaveTextContent(/wasn’t saved/);
});

test('the review lists what is left out, and saves nothing', async () => {
  const device = await createOfflineDevice();

  await chooseFile(device, VERSION_1_TEXT);

  await screen.findByText('Left out: 1 borrowing you hadn’t confirmed.');
  expect(device.select(selectFriends)).toEqual([]);
});

test('a confirmed restore saves the records', async () => {
  const device = await createOfflineDevice();
  await chooseFile(device, VERSION_1_TEXT);

  await pressButton('Restore 9 items');

  await screen.findByText('It’s all back');
  expect(device.select(selectFriends)).toHaveLength(3);
});

test('a file that was already restored has nothing to add', async () => {
  const device = await createOfflineDevice();
  await restoreText(device, VERSION_1_TEXT);

  await chooseFile(device, VERSION_1_TEXT);

  expect(await screen.findByText('Nothing is missing')).toBeOnTheScreen();
});

test('an invalid last record is named, and nothing is saved', async () => {
  const device = await createOfflineDevice();

  await chooseFile(
    device,
    editBackup(file => (file.records.loveRec[0].title = ' ')),
  );

  await screen.findByText(
    'In love or rec 1, “title” is empty. Nothing was changed.',
  );
  expect(device.select(selectFriends)).toEqual([]);
});

test('an oversized file is rejected with the limit', async () => {
  const device = await createOfflineDevice();
  jest
    .spyOn(device.platform.files, 'pickTextFile')
    .mockResolvedValue({ outcome: 'tooLarge' });

  await chooseFile(device, '');

  expect(await screen.findByText(/up to 500 MB/)).toBeOnTheScreen();
});

test('an interrupted restore can be retried', async () => {
  const device = await createOfflineDevice();
  await chooseFile(device, VERSION_1_TEXT);
  failNextStatement(device.platform.sqlite, 'INSERT INTO connects');
  await pressButton('Restore 9 items');

  await pressButton('Try again');

  expect(await screen.findByText('It’s all back')).toBeOnTheScreen();
});
