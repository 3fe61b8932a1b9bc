import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { describe, expect, it, onTestFinished } from 'vitest';

import {
  createTestDatabase,
  reserveTestDatabase,
} from '../support/databases.js';
import { createClient } from '../support/users.js';

function spawnEntry(entryPath: string, environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk: Buffer) => (output.stdout += String(chunk)));
  child.stderr.on('data', (chunk: Buffer) => (output.stderr += String(chunk)));
  const exitCode = once(child, 'close').then(([code]) => code as number);
  const stop = () => {
    child.kill('SIGTERM');
    return exitCode;
  };
  onTestFinished(async () => {
    await stop();
  });
  return { output, exitCode, stop };
}

async function waitForClient(output: { stdout: string }) {
  const findUrl = () =>
    /Fondly server listening on (http:\/\/127\.0\.0\.1:\d+)/.exec(
      output.stdout,
    )?.[1];
  await expect.poll(findUrl, { timeout: 50_000 }).toBeDefined();
  return createClient({ url: findUrl() ?? '' });
}

describe('the dev entry', () => {
  it('creates its database and signs a test login in with the code from /dev/sms', async () => {
    const database = reserveTestDatabase();
    onTestFinished(database.drop);
    const client = await waitForClient(
      spawnEntry('dev/main.ts', { DATABASE_URL: database.url }).output,
    );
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

  it('names the fix in one line when PostgreSQL is unreachable', async () => {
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
    const client = await waitForClient(output);
    await client.get('/health').expect(200);
    return { client, stop };
  }

  it('refuses to start without its secrets', async () => {
    const { output, exitCode } = spawnEntry('src/main.ts', { HMAC_SECRET: '' });

    expect(await exitCode).toBe(1);
    expect(output.stderr).toContain('HMAC_SECRET is required');
  });

  it('has no dev routes', async () => {
    const { client } = await startProductionServer();

    expect((await client.get('/dev/sms')).status).toBe(404);
  });

  it('exits with code 0 on SIGTERM', async () => {
    const { stop } = await startProductionServer();

    expect(await stop()).toBe(0);
  });
});
