import { describe, expect, test, onTestFinished } from 'vitest';

import {
  createTestDatabase,
  reserveTestDatabase,
} from '../support/databases.js';
import {
  spawnEntry,
  startDevProcess,
  waitForUrl,
} from '../support/processes.js';
import { createClient } from '../support/users.js';

describe('the dev entry', () => {
  test('creates its database and signs a test login in with the code from /dev/sms', async () => {
    const database = reserveTestDatabase();
    onTestFinished(database.drop);
    const client = createClient(await startDevProcess(database.url));
    const phone = '+12025550123';

    await client.post('/auth/code', { phone }).expect(200);
    const { code } = (await client.get(`/dev/sms?phone=${phone}`)).body;
    const response = await client.post('/auth/verify', {
      phone,
      code,
      deviceName: 'Pixel',
    });

    expect(response.body.user.displayName).toBe('Alex Rivera');
  });

  test('names the fix in one line when PostgreSQL is unreachable', async () => {
    const { output, exitCode } = spawnEntry('dev/main.ts', {
      DATABASE_URL: 'postgres://fondly@localhost/fondly?host=/nonexistent',
    });

    expect(await exitCode).toBe(1);
    expect(output.stderr).toMatch(
      /^PostgreSQL is not reachable .* set DATABASE_URL .*\n$/,
    );
  });
});

describe('the production entry', () => {
  async function startProductionServer() {
    const database = await createTestDatabase('template0');
    onTestFinished(database.drop);
    const { output, stop } = spawnEntry('src/main.ts', {
      DATABASE_URL: database.url,
      TRUSTED_PROXY_COUNT: '0',
      HMAC_SECRET: 's'.repeat(32),
      DISCOVERY_SALT: 'd'.repeat(32),
      KANNEL_URL: 'http://kannel.invalid/cgi-bin/sendsms',
      KANNEL_USERNAME: 'fondly',
      KANNEL_PASSWORD: 'password',
    });
    const client = createClient({ url: await waitForUrl(output) });
    await client.get('/health').expect(200);
    return { client, stop };
  }

  test('refuses to start without its secrets', async () => {
    const { output, exitCode } = spawnEntry('src/main.ts', { HMAC_SECRET: '' });

    expect(await exitCode).toBe(1);
    expect(output.stderr).toContain('HMAC_SECRET is required');
  });

  test('has no dev routes', async () => {
    const { client } = await startProductionServer();

    expect((await client.get('/dev/sms')).status).toBe(404);
  });

  test('exits with code 0 on SIGTERM', async () => {
    const { stop } = await startProductionServer();

    expect(await stop()).toBe(0);
  });
});
