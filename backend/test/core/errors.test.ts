import { describe, expect, test, vi } from 'vitest';

import { LIMITS } from '../../src/schemas/limits.js';
import { expectError } from '../support/responses.js';
import { useTestServer } from '../support/server.js';
import {
  createClient,
  createPhone,
  createTestUser,
  requestCode,
} from '../support/users.js';

const server = useTestServer();

function postRawBody(body: string, headers: Record<string, string> = {}) {
  return createClient(server)
    .post('/auth/code')
    .type('json')
    .set(headers)
    .send(body);
}

describe('an error response', () => {
  test('names the path of an unknown route', async () => {
    expectError(
      await createClient(server).get('/feed'),
      404,
      'not_found',
      'path',
    );
  });

  test('names the path when its percent-encoding is invalid', async () => {
    const user = await createTestUser(server);

    expectError(
      await user.delete('/links/%E0%A4%A'),
      400,
      'validation_failed',
      'path',
    );
  });

  test.each(['{"phone":', '"text"', '[]', 'phone=1'])(
    'names the body for %s',
    async body => {
      expectError(await postRawBody(body), 400, 'validation_failed', 'body');
    },
  );

  test.each<Record<string, string>>([
    { 'Content-Encoding': 'gzip' },
    { 'Content-Encoding': 'unknown' },
    { 'Content-Type': 'application/json; charset=latin1' },
  ])('names the body when it does not match %o', async headers => {
    expectError(
      await postRawBody('{}', headers),
      400,
      'validation_failed',
      'body',
    );
  });

  test('names the body when it is too large', async () => {
    const body = JSON.stringify({ phone: 'x'.repeat(LIMITS.defaultBodyBytes) });

    expectError(await postRawBody(body), 413, 'payload_too_large', 'body');
  });

  test('names the required field when there is no body', async () => {
    expectError(
      await createClient(server).post('/auth/code'),
      400,
      'validation_failed',
      'phone',
    );
  });

  test('hides the message of an unexpected error', async () => {
    vi.spyOn(server.clock, 'getNow').mockImplementationOnce(() => {
      throw new Error('Internal detail');
    });

    const response = await createClient(server).post('/auth/code', {
      phone: createPhone(),
    });

    expectError(response, 500, 'internal_error');
    expect(response.text).not.toContain('Internal detail');
  });
});

describe('the log', () => {
  async function waitForRequestLog(requestId = 'missing') {
    const findLine = () =>
      server.logLines.find(line => line.includes(requestId));
    await expect.poll(findLine).toBeDefined();
    return findLine() ?? '';
  }

  test('has the route and status under the X-Request-Id of the response', async () => {
    const response = await createClient(server).get('/health');

    const line = await waitForRequestLog(response.get('X-Request-Id'));

    expect(JSON.parse(line)).toMatchObject({
      req: { method: 'GET' },
      res: { route: '/health', statusCode: 200 },
    });
  });

  test('holds no phone number, code or token', async () => {
    const user = await createTestUser(server);
    const code = await requestCode(server, user.phone);
    const response = await user.put(`/account/phone?phone=${user.phone}`, {
      phone: user.phone,
      code,
    });
    await waitForRequestLog(response.get('X-Request-Id'));

    for (const secret of [
      user.phone.slice(1),
      `"${code}"`,
      user.sessionToken,
      user.pushToken,
    ]) {
      expect(server.logLines.join()).not.toContain(secret);
    }
  });

  test('has the SQLSTATE of a failed query and none of its values', async () => {
    const user = await createTestUser(server);
    await server.dependencies.database.execute(
      "alter table users add check (display_name not like 'Private%')",
    );

    const response = await user.patch('/account', {
      displayName: 'Private\n    at name',
    });

    const line = await waitForRequestLog(response.get('X-Request-Id'));
    expect(JSON.parse(line).err).toMatchObject({
      code: '23514',
      table: 'users',
    });
    expect(line).not.toMatch(/Private|at name|1303555/);
  });
});
