import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

let serverProcess: ChildProcess;

function receiveMessage(): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const handleExit = (exitCode: number) =>
      reject(new Error(`The simulation server exited with code ${exitCode}`));
    serverProcess.once('exit', handleExit).once('message', message => {
      serverProcess.off('exit', handleExit);
      resolve(message);
    });
  });
}

/** Starts the real server with a settable clock, and makes it the server of this test file's devices. */
export async function startSimulationServer(): Promise<void> {
  serverProcess = fork('test/support/simulationServer.ts', {
    cwd: path.resolve(__dirname, '../../../backend'),
    execArgv: ['--import', 'tsx'],
  });
  process.env.TEST_SERVER_URL = String(await receiveMessage());
}

export async function setServerTime(timeMs: number): Promise<void> {
  serverProcess.send(timeMs);
  await receiveMessage();
}

export async function stopSimulationServer(): Promise<void> {
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
}
