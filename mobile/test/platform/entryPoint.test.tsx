import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { name as appName } from '../../app.json';
import { createFakeOpSqlite } from './createFakeOpSqlite';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-contacts', () => ({}));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-file-access', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
}));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

beforeAll(async () => {
  const { open } = require('@op-engineering/op-sqlite');
  open.mockReturnValue(await createFakeOpSqlite());
  require('../../index');
});

test('finishes a headless refresh without mounting the app', async () => {
  const [runHeadlessTask] = jest.mocked(BackgroundFetch.registerHeadlessTask)
    .mock.lastCall!;

  await runHeadlessTask({ taskId: 'refresh', timeout: false });

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('refresh');
});

test('schedules the background refresh at startup', async () => {
  const [runHeadlessTask] = jest.mocked(BackgroundFetch.registerHeadlessTask)
    .mock.lastCall!;

  await runHeadlessTask({ taskId: 'refresh', timeout: false });

  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
});

test('registers a root component that shows Welcome on a first launch', async () => {
  const [, getRoot] = registerComponent.mock.calls.find(
    ([name]) => name === appName,
  )!;
  const Root = getRoot();

  render(<Root />);

  expect(
    await screen.findByRole('button', { name: 'Send me a code' }),
  ).toBeOnTheScreen();
});
