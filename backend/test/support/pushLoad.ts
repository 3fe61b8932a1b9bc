import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import type { Response } from 'supertest';
import { onTestFinished, vi } from 'vitest';

import type { Change } from './changes.js';
import { createClient, createPhone, type TestClient } from './users.js';

const WRITER_COUNT = 4;
const BATCH_SIZE = 20;
const RETRY_DELAY_MS = 20;
const WAIT_TIMEOUT_MS = 60_000;

/** Signs a new member in to a dev entry process. The client follows later changes of `server.url`. */
export async function signInToProcess(server: { url: string }) {
  const client = createClient(server);
  const phone = createPhone();
  await client.post('/auth/code', { phone }).expect(200);
  const { code } = (await client.get('/dev/sms').query({ phone })).body;
  const { body } = await client
    .post('/auth/verify', { phone, code, deviceName: 'Pixel' })
    .expect(200);
  return createClient(server, body.sessionToken);
}

/** A friend and its contacts, so that one batch writes two tables. */
export function buildBatch(): Change[] {
  const updatedAt = '2020-01-01T12:00:00.000Z';
  const localDate = '2020-01-01';
  const friend = {
    id: randomUUID(),
    updatedAt,
    name: 'Ada',
    intervalDays: 30,
    createdDate: localDate,
  };
  const connects = Array.from({ length: BATCH_SIZE - 1 }, () => ({
    entity: 'connect',
    record: {
      id: randomUUID(),
      updatedAt,
      friendId: friend.id,
      at: updatedAt,
      localDate,
      type: 'call',
    },
  }));
  return [{ entity: 'friend', record: friend }, ...connects];
}

/** Several devices of one member push without pause while another pulls. Like the app, each repeats a failed request. */
export class PushLoad {
  readonly acknowledgedIds: string[] = [];
  readonly pulledIds = new Set<string>();
  /** The status of each failed request; 0 if there was no response. */
  readonly failureStatuses: number[] = [];

  private cursor = '0';
  private isRunning = true;
  private readonly loops: Promise<void>[];

  constructor(private readonly client: TestClient) {
    const pushLoops = Array.from({ length: WRITER_COUNT }, () =>
      this.repeatWhileRunning(() => this.pushBatch()),
    );
    this.loops = [
      ...pushLoops,
      this.repeatWhileRunning(() => this.pullPages()),
    ];
    onTestFinished(() => this.stopLoops());
  }

  async waitForAcknowledgements(): Promise<void> {
    const expectedCount =
      this.acknowledgedIds.length + 2 * WRITER_COUNT * BATCH_SIZE;
    await vi.waitUntil(
      () => this.acknowledgedIds.length > expectedCount,
      WAIT_TIMEOUT_MS,
    );
  }

  async waitForFailure(): Promise<void> {
    const previousCount = this.failureStatuses.length;
    await vi.waitUntil(
      () => this.failureStatuses.length > previousCount,
      WAIT_TIMEOUT_MS,
    );
  }

  /** Ends the load, then pulls from the cursor that the pulling device has reached. */
  async stop(): Promise<void> {
    await this.stopLoops();
    await this.pullPages();
  }

  private async stopLoops(): Promise<void> {
    this.isRunning = false;
    await Promise.all(this.loops);
  }

  private async repeatWhileRunning(task: () => Promise<void>): Promise<void> {
    while (this.isRunning) {
      await task();
    }
  }

  /** Returns undefined if the load ends before a request succeeds. */
  private async sendWithRetries(sendRequest: () => Promise<Response>) {
    do {
      const response = await sendRequest().catch(() => undefined);
      if (response?.ok) {
        return response;
      }
      this.failureStatuses.push(response?.status ?? 0);
      await delay(RETRY_DELAY_MS);
    } while (this.isRunning);
    return undefined;
  }

  private async pushBatch(): Promise<void> {
    const changes = buildBatch();
    const response = await this.sendWithRetries(() =>
      this.client.post('/sync/push', { changes }),
    );
    for (const { id, outcome } of response?.body.results ?? []) {
      if (outcome !== 'applied') {
        throw new Error(`The outcome of ${id} is ${outcome}, expected applied`);
      }
      this.acknowledgedIds.push(id);
    }
  }

  private async pullPages(): Promise<void> {
    const response = await this.sendWithRetries(() =>
      this.client.get(`/sync/pull?since=${this.cursor}`),
    );
    if (response) {
      const changes: Change[] = response.body.changes;
      changes.forEach(({ record }) => this.pulledIds.add(record.id));
      this.cursor = response.body.cursor;
      if (response.body.hasMore) {
        await this.pullPages();
      }
    }
  }
}
