import type { TokenStorage } from '../platform/storage';

/** Reads the keychain once, not for each request. A failed read is repeated by the next call. */
export function createCachedTokenStorage(storage: TokenStorage): TokenStorage {
  let cachedToken: string | null | undefined;
  return {
    async getToken() {
      if (cachedToken === undefined) {
        const storedToken = await storage.getToken();
        // setToken or clearToken may have run during the read.
        cachedToken = cachedToken === undefined ? storedToken : cachedToken;
      }
      return cachedToken;
    },
    async setToken(token) {
      await storage.setToken(token);
      cachedToken = token;
    },
    async clearToken() {
      cachedToken = null;
      await storage.clearToken();
    },
  };
}
