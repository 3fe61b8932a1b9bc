import { beforeEach, describe, expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/core/clock.js';
import type { SmsLimits } from '../../src/core/config.js';
import { countConcurrentOutcomes, expectError } from '../support/responses.js';
import { type TestServer, useTestServer } from '../support/server.js';
import { createClient, createPhone, requestCode } from '../support/users.js';

const SMS_LIMITS: SmsLimits = {
  perPhoneHourly: 5,
  perPhoneDaily: 10,
  perIpHourly: 6,
  totalDaily: 15,
  allowedCountries: ['US'],
};

function postCode(
  server: TestServer,
  phone: string,
  forwardedFor = '192.0.2.1',
) {
  return createClient(server)
    .post('/auth/code', { phone })
    .set('X-Forwarded-For', forwardedFor);
}

describe('behind one trusted proxy', () => {
  const server = useTestServer({ smsLimits: SMS_LIMITS, trustedProxyCount: 1 });
  beforeEach(() => server.clock.advanceBy(DAY_MS));

  async function sendCodes(phone: string, count: number, intervalMs: number) {
    for (let index = 0; index < count; index += 1) {
      await requestCode(server, phone);
      server.clock.advanceBy(intervalMs);
    }
  }

  test('refuses the sixth code to a phone until the first is an hour old', async () => {
    const phone = createPhone();
    await sendCodes(phone, 5, MINUTE_MS);

    const response = await postCode(server, phone);

    expectError(response, 429, 'rate_limited');
    expect(response.get('Retry-After')).toBe(String(55 * 60));
  });

  test('refuses the eleventh code to a phone in a day', async () => {
    const phone = createPhone();
    await sendCodes(phone, 10, HOUR_MS);

    expectError(await postCode(server, phone), 429, 'rate_limited');
  });

  test('leaves the last code valid when it refuses a resend', async () => {
    const phone = createPhone();
    await sendCodes(phone, 5, MINUTE_MS);
    await postCode(server, phone).expect(429);

    const code = server.smsSender.getLastCode(phone);
    const response = await createClient(server).post('/auth/verify', {
      phone,
      code,
      deviceName: 'Pixel',
    });

    expect(response.status).toBe(200);
  });

  test('counts the addresses of one IPv6 /64 network together', async () => {
    const outcomes = await countConcurrentOutcomes(9, index =>
      postCode(server, createPhone(), `2001:db8::${index + 1}`),
    );

    expect(outcomes).toEqual({ ok: 6, rate_limited: 3 });
  });

  test('limits the daily total across addresses', async () => {
    const outcomes = await countConcurrentOutcomes(20, index =>
      postCode(server, createPhone(), `192.0.2.${index + 1}`),
    );

    expect(outcomes).toEqual({ ok: 15, rate_limited: 5 });
  });

  test('refuses a country outside the allowlist', async () => {
    expectError(
      await postCode(server, '+33612345678'),
      400,
      'country_not_supported',
      'phone',
    );
  });
});

describe('without a trusted proxy', () => {
  const server = useTestServer({ smsLimits: SMS_LIMITS });

  test('ignores X-Forwarded-For', async () => {
    const outcomes = await countConcurrentOutcomes(9, index =>
      postCode(server, createPhone(), `192.0.2.${index + 1}`),
    );

    expect(outcomes).toEqual({ ok: 6, rate_limited: 3 });
  });
});
