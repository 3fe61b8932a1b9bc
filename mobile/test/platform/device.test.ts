import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking } from 'react-native';
import { getDeviceName } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';
import { getCurrencies } from 'react-native-localize';
import { appLifecycle } from '../../src/platform/native/appLifecycle';
import { createConnectivity } from '../../src/platform/native/connectivity';
import { deviceInfo } from '../../src/platform/native/deviceInfo';
import { externalApps } from '../../src/platform/native/externalApps';
import { haptics } from '../../src/platform/native/haptics';
import { locale } from '../../src/platform/native/locale';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () => ({
  getDeviceName: jest.fn(),
  getModel: () => 'Model 17',
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({ getCurrencies: jest.fn() }));

describe('connectivity', () => {
  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %p to %p', async (isConnected, expected) => {
    (NetInfo.refresh as jest.Mock).mockResolvedValue({ isConnected });

    expect(await createConnectivity().getIsOnline()).toBe(expected);
  });

  test('notifies a listener of a lost connection', () => {
    const listener = jest.fn();
    createConnectivity().onChange(listener);
    const [emitState] = (NetInfo.addEventListener as jest.Mock).mock.lastCall;

    emitState({ isConnected: false });

    expect(listener).toHaveBeenCalledWith(false);
  });

  test("turns off NetInfo's requests to a third party", () => {
    createConnectivity();

    const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
    expect(configuration.reachabilityShouldRun?.()).toBe(false);
  });
});

describe('appLifecycle', () => {
  test.each([
    [['inactive', 'active'], []],
    [
      ['inactive', 'background', 'inactive', 'active'],
      [false, true],
    ],
  ])('maps the states %j to the changes %j', (states, expected) => {
    AppState.currentState = 'active';
    const changes: boolean[] = [];
    appLifecycle.onChange(isForeground => changes.push(isForeground));
    const [, emitState] = (AppState.addEventListener as jest.Mock).mock
      .lastCall;

    states.forEach(state => emitState(state));

    expect(changes).toEqual(expected);
  });

  test('is not in the foreground during a background launch', () => {
    AppState.currentState = 'background';

    expect(appLifecycle.getIsForeground()).toBe(false);
  });
});

test.each([
  ['its own name', 'Work phone', 'Work phone'],
  ['the model for a generic name', 'iPhone', 'Model 17'],
  ['the model for a missing name', 'unknown', 'Model 17'],
  ['the model for a name that the server refuses', 'a'.repeat(121), 'Model 17'],
])('a device uses %s', async (_description, deviceName, expected) => {
  jest.mocked(getDeviceName).mockResolvedValue(deviceName);

  expect(await deviceInfo.getDeviceName()).toBe(expected);
});

test.each([
  [['EUR', 'GBP'], 'EUR'],
  [[], 'USD'],
])('the currency for %j is %s', (currencyCodes, expected) => {
  jest.mocked(getCurrencies).mockReturnValue(currencyCodes);

  expect(locale.getCurrencyCode()).toBe(expected);
});

test("maps a haptic effect to the library's type", () => {
  haptics.trigger('success');

  expect(trigger).toHaveBeenCalledWith('notificationSuccess');
});

test.each([
  ['openDialer', 'tel:+12025550101'],
  ['openMessages', 'sms:+12025550101'],
] as const)('%s opens %s', async (methodName, expectedUrl) => {
  await externalApps[methodName]('+12025550101');

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
