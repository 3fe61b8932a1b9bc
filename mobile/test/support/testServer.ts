import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

const BACKEND_DIRECTORY = path.resolve(__dirname, '../../../backend');
const DEFAULT_DATABASE_URL = 'postgres://fondly:fondly@127.0.0.1:5432/fondly';

const databaseName = `fondly_mobile_test_${randomBytes(6).toString('hex')}`;
let serverProcess: ChildProcess;
let serverExit: Promise<unknown>;
let phoneDirectory: string;

function getDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

function readServerUrl(): Promise<string> {
  return new Promise((resolve, reject) => {
    serverProcess.stdout?.on('data', chunk => {
      const url = /listening on (\S+)/.exec(String(chunk))?.[1];
      if (url) {
        resolve(url);
      }
    });
    serverProcess.on('exit', exitCode =>
      reject(new Error(`backend/dev/main.ts exited with code ${exitCode}`)),
    );
  });
}

async function dropDatabase(): Promise<void> {
  const requireFromBackend = createRequire(`${BACKEND_DIRECTORY}/package.json`);
  const { Client } = requireFromBackend('pg');
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE ${databaseName} WITH (FORCE)`);
  await client.end();
}

/** Starts the backend's dev entry on a new database. Jest's workers inherit the variables that it sets. */
export async function startTestServer(): Promise<void> {
  serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: BACKEND_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: getDatabaseUrl(databaseName),
      HOST: '127.0.0.1',
      PORT: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  serverExit = once(serverProcess, 'exit');
  process.env.TEST_SERVER_URL = await readServerUrl();
  phoneDirectory = await mkdtemp(path.join(tmpdir(), 'fondly-phones-'));
  process.env.TEST_PHONE_DIRECTORY = phoneDirectory;
}

export async function stopTestServer(): Promise<void> {
  serverProcess.kill();
  await serverExit;
  await rm(phoneDirectory, { recursive: true });
  await dropDatabase();
}
