import type { KannelConfig } from '../core/config.js';
import type { SmsSender } from './smsSender.js';

const REQUEST_TIMEOUT_MS = 10_000;
// Kannel also answers 202 while its SMS centre is down, with "3: Queued for later delivery".
const ACCEPTED_BODY_PREFIX = '0:';

/** The URL holds the password, number and code, so no error from here may quote it. */
export function createKannelSmsSender(config: KannelConfig): SmsSender {
  return {
    async sendCode(phone, code) {
      const url = new URL(config.url);
      const parameters = {
        username: config.username,
        password: config.password,
        from: config.sender,
        to: phone,
        text: `${code} is your Fondly code. Don't share it with anyone.`,
      };
      for (const [name, value] of Object.entries(parameters)) {
        url.searchParams.set(name, value);
      }

      const response = await fetch(url, {
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      }).catch(() => {
        throw new Error(
          `Kannel is unreachable or did not respond within ${REQUEST_TIMEOUT_MS} ms`,
        );
      });
      const body = await response.text();
      if (!response.ok || !body.startsWith(ACCEPTED_BODY_PREFIX)) {
        const resultCode = /^(\d):/.exec(body)?.[1] ?? 'none';
        throw new Error(
          `Kannel did not accept the message: HTTP status ${response.status}, result code ${resultCode}`,
        );
      }
    },
  };
}
