import {
  createSocketClient,
  type SocketClient,
} from '../../src/api/socketClient';
import { getServerUrl } from '../support/accounts';
import { FaultProxy } from '../support/FaultProxy';
import { createSignedInDevice } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

let network: FaultProxy;
let socketClient: SocketClient;

afterEach(async () => {
  socketClient.setIsEnabled(false);
  await network.close();
});

/** `readToken` is called once for each handshake. */
async function connectSocket(readToken: () => Promise<string | null>) {
  network = new FaultProxy(getServerUrl());
  const getSessionToken = jest.fn(readToken);
  const onSyncNeeded = jest.fn();
  socketClient = createSocketClient({
    apiUrl: await network.listen(),
    getSessionToken,
    onSyncNeeded,
  });
  socketClient.setIsEnabled(true);
  await waitUntil(() => onSyncNeeded.mock.calls.length === 1);
  return { getSessionToken, onSyncNeeded };
}

test('reconnects after a lost connection and asks for a sync', async () => {
  const { tokenStorage } = (await createSignedInDevice()).platform;
  const { getSessionToken, onSyncNeeded } = await connectSocket(() =>
    tokenStorage.getToken(),
  );

  network.dropConnections();
  await waitUntil(() => onSyncNeeded.mock.calls.length === 2);

  expect(getSessionToken).toHaveBeenCalledTimes(2);
});

test('tries again after the server rejects a handshake without a token', async () => {
  const { tokenStorage } = (await createSignedInDevice()).platform;
  tokenStorage.isLocked = true;
  const { getSessionToken, onSyncNeeded } = await connectSocket(() =>
    tokenStorage.getToken(),
  );

  tokenStorage.isLocked = false;
  await waitUntil(() => onSyncNeeded.mock.calls.length === 2);

  expect(getSessionToken).toHaveBeenCalledTimes(2);
});
