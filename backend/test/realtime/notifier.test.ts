import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { useTestServer } from '../support/server.js';
import { createTestUser, signIn } from '../support/users.js';

const server = useTestServer();

test("a failed push does not stop the push to the member's other device", async () => {
  const user = await createTestUser(server);
  const devices = [user, await signIn(server, user.phone)];
  const payload = { type: 'gesture:new', id: randomUUID() } as const;
  vi.spyOn(server.pushSender, 'recordPayload').mockImplementationOnce(() => {
    throw new Error('Gateway failure');
  });

  await server.dependencies.notifier.publishChanges(
    [],
    [{ userId: user.id, ...payload }],
  );

  expect(
    devices.flatMap(device => server.pushSender.getPayloads(device.pushToken)),
  ).toEqual([payload]);
});
