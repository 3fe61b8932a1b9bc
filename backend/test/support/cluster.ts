import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { onTestFinished } from 'vitest';

const runProgram = promisify(execFile);

// Below the ephemeral range, so that no outgoing connection takes the port during a restart.
const FIRST_PORT = 5490;
// PostgreSQL refuses to run as root. 65534 is the user and group `nobody`.
const OWNER = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;

async function findBinaryDirectory(): Promise<string> {
  const configuredDirectories = await runProgram('pg_config', [
    '--bindir',
  ]).then(
    ({ stdout }) => [stdout.trim()],
    () => [],
  );
  const directory = [
    ...configuredDirectories,
    ...(process.env.PATH?.split(path.delimiter) ?? []),
  ].find(candidate =>
    ['initdb', 'pg_ctl'].every(name => existsSync(path.join(candidate, name))),
  );
  if (!directory) {
    throw new Error(
      "initdb and pg_ctl were not found: add the PostgreSQL server's bin directory to PATH.",
    );
  }
  return directory;
}

async function findFreePort(port: number): Promise<number> {
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch {
    return findFreePort(port + 1);
  }
  await once(probe.close(), 'close');
  return port;
}

/** Starts a PostgreSQL cluster on loopback that only the current test uses, and removes it afterwards. */
export async function startCluster() {
  const binaryDirectory = await findBinaryDirectory();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'fondly-cluster-'));
  onTestFinished(() => rm(dataDirectory, { recursive: true }));
  if (OWNER) {
    await chown(dataDirectory, OWNER.uid, OWNER.gid);
  }
  const runTool = (name: string, ...toolArguments: string[]) =>
    runProgram(
      path.join(binaryDirectory, name),
      [...toolArguments, '--pgdata', dataDirectory],
      { ...OWNER, cwd: dataDirectory },
    );
  await runTool(
    'initdb',
    '--username=fondly',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );

  const port = await findFreePort(FIRST_PORT);
  // Only a power cut needs fsync: the kernel keeps what a stopped process wrote.
  const options = `-p ${port} -h 127.0.0.1 -c unix_socket_directories= -c fsync=off`;
  const start = () =>
    runTool('pg_ctl', 'start', '--log=server.log', '--options', options);
  const stop = (mode: string) => runTool('pg_ctl', 'stop', '--mode', mode);
  await start();
  onTestFinished(async () => {
    await stop('immediate');
  });
  return { url: `postgres://fondly@127.0.0.1:${port}/fondly`, start, stop };
}
