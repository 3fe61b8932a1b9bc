import { inspect } from 'node:util';

import { getBackoffDelayMs } from '../../src/api/backoff';
import { createApi } from '../../src/api/endpoints';
import { createHttpClient } from '../../src/api/httpClient';
import { getServerUrl } from '../support/accounts';
import { FaultProxy } from '../support/FaultProxy';
import { installFakeTimers } from '../support/timers';

const SESSION_TOKEN = 'invalid-session-token';

let network: FaultProxy;

beforeEach(() => {
  network = new FaultProxy(getServerUrl());
});

afterEach(async () => {
  jest.useRealTimers();
  await network.close();
});

async function createClient() {
  const onUnauthorized = jest.fn();
  const httpClient = createHttpClient({
    apiUrl: await network.listen(),
    getIsOnline: () => true,
    getSessionToken: async () => SESSION_TOKEN,
    onUnauthorized,
  });
  return { api: createApi(httpClient), onUnauthorized };
}

test('a 401 calls onUnauthorized', async () => {
  const { api, onUnauthorized } = await createClient();

  await expect(api.listSessions()).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('a 401 from an /auth path does not call onUnauthorized', async () => {
  const { api, onUnauthorized } = await createClient();

  await expect(api.logOut()).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a validation error names the field', async () => {
  const { api } = await createClient();

  await expect(api.requestCode({ phone: '555' })).rejects.toMatchObject({
    code: 'validation_failed',
    details: [{ field: 'phone' }],
  });
});

test('an error holds neither the request body nor the token', async () => {
  const { api } = await createClient();

  const error = await api
    .changePhone({ phone: '+13035550100', code: '987654' })
    .catch(cause => cause);

  expect(inspect(error, { depth: null, showHidden: true })).not.toMatch(
    new RegExp(`3035550100|987654|${SESSION_TOKEN}`),
  );
});

test('a request times out after 15 seconds', async () => {
  const { api } = await createClient();
  const response = network.holdNextResponse('/account/sessions');
  installFakeTimers();
  const request = api.listSessions();
  await response.arrived;

  jest.advanceTimersByTime(15_000);

  await expect(request).rejects.toMatchObject({ kind: 'timeout' });
});

test("a captive portal's page counts as an unreachable server", async () => {
  const { api } = await createClient();
  network.addFault('/account/sessions', async () => ({
    status: 200,
    headers: {},
    body: '<html>Log in</html>',
  }));

  await expect(api.listSessions()).rejects.toMatchObject({
    kind: 'unreachable',
  });
});

test.each([
  [1, 1_000],
  [3, 4_000],
  [5_000, 60_000],
])(
  'the backoff after %i failures is between half of %i ms and all of it',
  (failureCount, maxDelayMs) => {
    const delayMs = getBackoffDelayMs(failureCount);

    expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
  },
);
