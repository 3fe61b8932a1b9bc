import { expect, test, type APIRequestContext } from '@playwright/test';

import type { Schemas } from '../../mobile/src/types/api';
import { Member } from './Member';

export const SAMPLE_PHONE = '+12025550123';

const PHONES_PER_WORKER = 10_000;
let phoneCount = 0;

/** Returns a valid US number that no other test of this run uses. */
export function createPhone(): string {
  phoneCount += 1;
  const phoneIndex = test.info().workerIndex * PHONES_PER_WORKER + phoneCount;
  return `+1303${6_200_000 + phoneIndex}`;
}

/** The public and dev-only endpoints of the server under test. */
export class Api {
  constructor(private readonly request: APIRequestContext) {}

  /** Returns the code in the last SMS to `phone`. */
  async getLastCode(phone: string): Promise<string> {
    const response = await this.request.get('/dev/sms', { params: { phone } });
    await expect(response).toBeOK();
    return (await response.json()).code;
  }

  /** The server refuses a code while another test has yet to use its code for `phone`, so this polls. */
  async requestCode(phone: string): Promise<string> {
    await expect(async () => {
      await expect(
        await this.request.post('/auth/code', { data: { phone } }),
      ).toBeOK();
    }).toPass({ timeout: 40_000 });
    return this.getLastCode(phone);
  }

  async signIn(phone: string): Promise<Member> {
    const code = await this.requestCode(phone);
    const response = await this.request.post('/auth/verify', {
      data: { phone, code, deviceName: 'Test client' },
    });
    await expect(response).toBeOK();
    const { sessionToken, user }: Schemas['VerifyResponse'] =
      await response.json();
    return new Member(this.request, sessionToken, user.id, phone);
  }

  /** Creates an account that has completed profile setup. */
  async createMember(profile: Schemas['AccountUpdate'] = {}): Promise<Member> {
    const member = await this.signIn(createPhone());
    await member.call('PATCH', '/account', {
      displayName: 'Alex Rivera',
      ...profile,
    });
    return member;
  }
}
