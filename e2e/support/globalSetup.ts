import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { loadDevConfig } from '../../backend/dev/config';
import {
  replaceDatabaseName,
  runAdminStatement,
} from '../../backend/dev/databases';

const BACKEND_DIRECTORY = path.join(import.meta.dirname, '../../backend');
const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../../mobile');
const VITE_PATH = 'node_modules/vite/bin/vite.js';
const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

type Cleanup = () => Promise<void>;

interface ServerOptions {
  nodeArguments: string[];
  directory: string;
  environment: Record<string, string>;
  readinessUrl: string;
}

async function findFreePort(): Promise<string> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return String(port);
}

async function checkIsReady(url: string): Promise<boolean> {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}

async function startServer(
  options: ServerOptions,
  cleanups: Cleanup[],
): Promise<void> {
  const child = spawn(process.execPath, options.nodeArguments, {
    cwd: options.directory,
    env: { ...process.env, ...options.environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');
  cleanups.push(async () => {
    child.kill();
    await exit;
  });

  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await checkIsReady(options.readinessUrl))) {
    if (child.exitCode !== null || Date.now() > deadlineMs) {
      throw new Error(
        `node ${options.nodeArguments.join(' ')} did not serve ${options.readinessUrl} (exit code ${child.exitCode})`,
      );
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Starts the dev entry, which creates and migrates the database and adds the sample accounts. */
async function startBackend(cleanups: Cleanup[]): Promise<string> {
  const databaseName = `fondly_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(
    loadDevConfig(process.env).databaseUrl,
    databaseName,
  );
  cleanups.push(() =>
    runAdminStatement(
      databaseUrl,
      `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`,
    ),
  );

  const port = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  await startServer(
    {
      nodeArguments: ['--import', 'tsx', 'dev/main.ts'],
      directory: BACKEND_DIRECTORY,
      environment: { DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: port },
      readinessUrl: `${apiUrl}/health`,
    },
    cleanups,
  );
  return apiUrl;
}

async function startPreview(
  apiUrl: string,
  cleanups: Cleanup[],
): Promise<void> {
  const runDirectory = await mkdtemp(path.join(tmpdir(), 'fondly-e2e-'));
  cleanups.push(() => rm(runDirectory, { recursive: true }));
  const outputDirectory = path.join(runDirectory, 'dist');
  // Vite allows one build at a time for each cache directory.
  const cacheEnvironment = {
    PREVIEW_CACHE_DIRECTORY: path.join(runDirectory, 'cache'),
  };

  const viteOptions = [
    '--config',
    'dev/vite.config.mts',
    '--outDir',
    outputDirectory,
  ];
  execFileSync(
    process.execPath,
    [VITE_PATH, 'build', ...viteOptions, '--logLevel=error'],
    {
      cwd: MOBILE_DIRECTORY,
      env: { ...process.env, ...cacheEnvironment },
      stdio: 'inherit',
    },
  );

  const port = await findFreePort();
  const previewUrl = `http://127.0.0.1:${port}`;
  await startServer(
    {
      // Silent, because Vite logs a proxy error for each page that closes with an open socket.
      nodeArguments: [
        VITE_PATH,
        'preview',
        ...viteOptions,
        '--logLevel=silent',
      ],
      directory: MOBILE_DIRECTORY,
      environment: { ...cacheEnvironment, API_URL: apiUrl, PREVIEW_PORT: port },
      readinessUrl: previewUrl,
    },
    cleanups,
  );

  // The workers inherit these variables.
  process.env.E2E_PREVIEW_URL = previewUrl;
  process.env.E2E_PREVIEW_DIRECTORY = outputDirectory;
}

/** Each run has its own database, ports and build directory, so runs can overlap. */
export default async function startServers(): Promise<Cleanup> {
  const cleanups: Cleanup[] = [];
  const runCleanups = async (): Promise<void> => {
    for (const cleanup of cleanups.reverse()) {
      await cleanup();
    }
  };

  try {
    await startPreview(await startBackend(cleanups), cleanups);
  } catch (error) {
    await runCleanups();
    throw error;
  }
  return runCleanups;
}
