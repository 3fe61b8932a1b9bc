import type { TokenStorage } from '../../src/platform/storage';

export class InMemoryTokenStorage implements TokenStorage {
  token: string | null = null;
  /** Simulates a keychain before the first unlock. */
  isLocked = false;

  async getToken(): Promise<string | null> {
    if (this.isLocked) {
      throw new Error('The token storage is locked');
    }
    return this.token;
  }

  async setToken(token: string): Promise<void> {
    this.token = token;
  }

  async clearToken(): Promise<void> {
    this.token = null;
  }
}
