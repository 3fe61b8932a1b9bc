import { v4 as createUuid } from 'uuid';
import type { PushChannel, PushGateway } from '../push';
import type { KeyValueStorage } from '../storage';

const PUSH_TOKEN_KEY = 'installPushToken';

/** Receives pushes on the app's own socket. The token is a random id of this install. */
export function createSocketPushGateway(
  pushChannel: PushChannel,
  keyValueStorage: KeyValueStorage,
): PushGateway {
  // Concurrent first calls must store the same token.
  const newToken = createUuid();

  return {
    async registerToken() {
      const storedToken = await keyValueStorage.getItem(PUSH_TOKEN_KEY);
      if (storedToken !== null) {
        return storedToken;
      }
      await keyValueStorage.setItem(PUSH_TOKEN_KEY, newToken);
      return newToken;
    },
    onReceive: handler => pushChannel.onPush(handler),
  };
}
