import { randomUUID } from 'node:crypto';

import request from 'supertest';

import type { AccountUpdate } from '../../src/schemas/account.js';
import type { TestServer } from './server.js';

type SendRequest = (path: string, body?: object) => request.Test;

export type TestClient = Record<
  'get' | 'post' | 'put' | 'patch' | 'delete',
  SendRequest
>;

export interface TestUser extends TestClient {
  id: string;
  phone: string;
  sessionToken: string;
  pushToken: string;
}

let phoneCount = 0;

export function createPhone(): string {
  phoneCount += 1;
  return `+1303555${String(phoneCount).padStart(4, '0')}`;
}

export function createClient(
  server: { url: string },
  sessionToken?: string,
): TestClient {
  const headers = sessionToken
    ? { Authorization: `Bearer ${sessionToken}` }
    : {};
  const createSender =
    (method: keyof TestClient): SendRequest =>
    (path, body) =>
      request(server.url)[method](path).set(headers).send(body);
  return {
    get: createSender('get'),
    post: createSender('post'),
    put: createSender('put'),
    patch: createSender('patch'),
    delete: createSender('delete'),
  };
}

export async function requestCode(
  server: TestServer,
  phone: string,
): Promise<string> {
  await createClient(server).post('/auth/code', { phone }).expect(200);
  return server.smsSender.getLastCode(phone) ?? '';
}

/** Signs in on a new device, which has its own push token. */
export async function signIn(
  server: TestServer,
  phone: string,
  deviceName = 'Test phone',
): Promise<TestUser> {
  const code = await requestCode(server, phone);
  const { body } = await createClient(server)
    .post('/auth/verify', { phone, code, deviceName })
    .expect(200);
  const client = createClient(server, body.sessionToken);
  const pushToken = randomUUID();
  await client.put('/account/push-token', { pushToken }).expect(200);
  return {
    ...client,
    id: body.user.id,
    phone,
    sessionToken: body.sessionToken,
    pushToken,
  };
}

export async function createTestUser(
  server: TestServer,
  profile: AccountUpdate = {},
): Promise<TestUser> {
  const user = await signIn(server, createPhone());
  await user
    .patch('/account', { displayName: 'Test Member', ...profile })
    .expect(200);
  return user;
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

export async function deleteAccount(
  server: TestServer,
  user: TestUser,
): Promise<void> {
  const code = await requestCode(server, user.phone);
  await user.delete('/account', { code }).expect(200);
}
