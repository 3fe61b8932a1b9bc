import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect, onTestFinished } from 'vitest';

export function spawnEntry(entryPath: string, environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk: Buffer) => (output.stdout += String(chunk)));
  child.stderr.on('data', (chunk: Buffer) => (output.stderr += String(chunk)));
  const exitCode = once(child, 'close').then(([code]) => code as number);
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return exitCode;
  };
  onTestFinished(async () => {
    await stop();
  });
  return { output, exitCode, stop };
}

export async function waitForUrl(output: { stdout: string }) {
  const findUrl = () =>
    /Fondly server listening on (http:\/\/127\.0\.0\.1:\d+)/.exec(
      output.stdout,
    )?.[1];
  await expect.poll(findUrl, { timeout: 50_000 }).toBeDefined();
  return findUrl() ?? '';
}

export async function startDevProcess(databaseUrl: string) {
  const { output, stop } = spawnEntry('dev/main.ts', {
    DATABASE_URL: databaseUrl,
  });
  return { url: await waitForUrl(output), stop };
}
