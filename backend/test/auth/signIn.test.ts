import { describe, expect, test, vi } from 'vitest';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../src/core/clock.js';
import { computeSha256 } from '../../src/core/hashing.js';
import { findTablesContaining } from '../support/catalogue.js';
import { countConcurrentOutcomes, expectError } from '../support/responses.js';
import { useTestServer } from '../support/server.js';
import {
  createClient,
  createPhone,
  createTestUser,
  getWrongCode,
  requestCode,
  signIn,
} from '../support/users.js';

const server = useTestServer();

function postCode(phone: string) {
  return createClient(server).post('/auth/code', { phone });
}

function postCodeToFailingGateway(phone: string) {
  vi.spyOn(server.smsSender, 'sendCode').mockRejectedValueOnce(
    new Error('Gateway failure'),
  );
  return postCode(phone);
}

function postVerify(phone: string, code: string) {
  return createClient(server).post('/auth/verify', {
    phone,
    code,
    deviceName: 'Pixel',
  });
}

async function sendNewCode(phone = createPhone()) {
  return { phone, code: await requestCode(server, phone) };
}

async function enterWrongCodes(phone: string, code: string, count: number) {
  return countConcurrentOutcomes(count, () =>
    postVerify(phone, getWrongCode(code)),
  );
}

async function exhaustDailyAttempts(phone: string) {
  for (let sendCount = 0; sendCount < 4; sendCount += 1) {
    await enterWrongCodes(phone, await requestCode(server, phone), 5);
    server.clock.advanceBy(30 * SECOND_MS);
  }
}

describe('POST /auth/code', () => {
  test('sends a code of six digits', async () => {
    const { code } = await sendNewCode();

    expect(code).toMatch(/^\d{6}$/);
  });

  test('answers a member and a non-member alike', async () => {
    const member = await createTestUser(server);

    const responses = [
      await postCode(member.phone),
      await postCode(createPhone()),
    ];

    const expectedBody = { resendAfterSeconds: 30, expiresInSeconds: 600 };
    expect(responses.map(response => response.text)).toEqual([
      JSON.stringify(expectedBody),
      JSON.stringify(expectedBody),
    ]);
  });

  test.each(['2025550123', '+1202', '+999123456789', '+1202555012345'])(
    'rejects the phone %s',
    async phone => {
      expectError(await postCode(phone), 400, 'validation_failed', 'phone');
    },
  );

  test('refuses a resend within 30 seconds and names the remaining wait', async () => {
    const { phone } = await sendNewCode();
    server.clock.advanceBy(20 * SECOND_MS);

    const response = await postCode(phone);

    expectError(response, 429, 'rate_limited');
    expect(response.get('Retry-After')).toBe('10');
  });

  test('allows a resend after 30 seconds', async () => {
    const { phone } = await sendNewCode();
    server.clock.advanceBy(30 * SECOND_MS);

    expect((await postCode(phone)).status).toBe(200);
  });

  test('allows a new code at once after the last one was used', async () => {
    const { phone } = await signIn(server, createPhone());

    expect((await postCode(phone)).status).toBe(200);
  });

  test('sends one code for concurrent requests', async () => {
    const phone = createPhone();

    expect(await countConcurrentOutcomes(12, () => postCode(phone))).toEqual({
      ok: 1,
      rate_limited: 11,
    });
  });

  test('answers 503 when the gateway fails', async () => {
    const response = await postCodeToFailingGateway(createPhone());

    expectError(response, 503, 'sms_unavailable');
  });

  test('allows an immediate retry after a gateway failure', async () => {
    const phone = createPhone();
    await postCodeToFailingGateway(phone).expect(503);

    expect((await postCode(phone)).status).toBe(200);
  });

  test('stores neither the number nor an unkeyed form of the code', async () => {
    const { phone, code } = await sendNewCode();

    for (const text of [phone, `"${code}"`, computeSha256(code)]) {
      expect(await findTablesContaining(server, text)).toEqual([]);
    }
  });
});

describe('POST /auth/verify', () => {
  test('creates an account without a profile on the first sign-in', async () => {
    const { phone, code } = await sendNewCode();

    const { body } = await postVerify(phone, code);

    expect(body.user).toMatchObject({
      phone,
      displayName: null,
      shareBirthday: false,
      isDiscoverable: true,
    });
  });

  test('returns the same account and its profile on a later sign-in', async () => {
    const { id, phone } = await createTestUser(server, { displayName: 'Ada' });

    const { body } = await postVerify(phone, await requestCode(server, phone));

    expect(body.user).toMatchObject({ id, displayName: 'Ada' });
  });

  test('treats a number with a trunk prefix as its canonical form', async () => {
    const { code } = await sendNewCode('+447700900123');

    const { body } = await postVerify('+4407700900123', code);

    expect(body.user.phone).toBe('+447700900123');
  });

  test('reports the remaining attempts after a wrong code', async () => {
    const { phone, code } = await sendNewCode();

    const response = await postVerify(phone, getWrongCode(code));

    expectError(response, 400, 'wrong_code');
    expect(response.body.error.remainingAttempts).toBe(4);
  });

  test('accepts the right code on the fifth attempt', async () => {
    const { phone, code } = await sendNewCode();
    await enterWrongCodes(phone, code, 4);

    expect((await postVerify(phone, code)).status).toBe(200);
  });

  test('refuses the right code after five wrong ones', async () => {
    const { phone, code } = await sendNewCode();
    await enterWrongCodes(phone, code, 5);

    expectError(await postVerify(phone, code), 400, 'too_many_attempts');
  });

  test('checks only five of many concurrent wrong codes', async () => {
    const { phone, code } = await sendNewCode();

    expect(await enterWrongCodes(phone, code, 30)).toEqual({
      wrong_code: 5,
      too_many_attempts: 25,
    });
  });

  test('creates one session for concurrent uses of a code', async () => {
    const { phone, code } = await sendNewCode();

    expect(
      await countConcurrentOutcomes(8, () => postVerify(phone, code)),
    ).toEqual({ ok: 1, code_expired: 7 });
  });

  test('accepts a code just before it is 10 minutes old', async () => {
    const { phone, code } = await sendNewCode();
    server.clock.advanceBy(10 * MINUTE_MS - 1);

    expect((await postVerify(phone, code)).status).toBe(200);
  });

  test('refuses a code that is 10 minutes old', async () => {
    const { phone, code } = await sendNewCode();
    server.clock.advanceBy(10 * MINUTE_MS);

    expectError(await postVerify(phone, code), 400, 'code_expired');
  });

  test('refuses a code that was sent to another number', async () => {
    const { code } = await sendNewCode();

    expectError(await postVerify(createPhone(), code), 400, 'code_expired');
  });

  test('refuses even the right code after 20 wrong ones across resends', async () => {
    const phone = createPhone();
    await exhaustDailyAttempts(phone);

    expectError(
      await postVerify(phone, await requestCode(server, phone)),
      429,
      'rate_limited',
    );
  });

  test('accepts the right code a day after 20 wrong ones', async () => {
    const phone = createPhone();
    await exhaustDailyAttempts(phone);
    server.clock.advanceBy(DAY_MS);

    expect(
      (await postVerify(phone, await requestCode(server, phone))).status,
    ).toBe(200);
  });
});
