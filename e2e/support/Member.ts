import { randomUUID } from 'node:crypto';

import { expect, type APIRequestContext } from '@playwright/test';

import type {
  Borrowing,
  Connect,
  Friend,
  LinkRequest,
  LoveRec,
  Schemas,
  SpecialDate,
} from '../../mobile/src/types/api';
import { getDateFromToday } from './dates';

/** An account with an API session of its own. Each `add` method returns the id of the new record. */
export class Member {
  constructor(
    private readonly request: APIRequestContext,
    private readonly sessionToken: string,
    readonly id: string,
    readonly phone: string,
  ) {}

  /** Calls an endpoint and fails the test unless the call succeeds. */
  async call<Body>(method: string, path: string, data?: object): Promise<Body> {
    const response = await this.request.fetch(path, {
      method,
      data,
      headers: { Authorization: `Bearer ${this.sessionToken}` },
    });
    await expect(response).toBeOK();
    return response.json();
  }

  addFriend(fields: Partial<Friend> & { name: string }): Promise<string> {
    return this.addRecord('friend', {
      intervalDays: 30,
      createdDate: getDateFromToday(0),
      ...fields,
    });
  }

  addConnect(friendId: string, fields: Partial<Connect> = {}): Promise<string> {
    const localDate = fields.localDate ?? getDateFromToday(0);
    return this.addRecord('connect', {
      friendId,
      localDate,
      at: `${localDate}T12:00:00.000Z`,
      type: 'call',
      ...fields,
    });
  }

  addSpecialDate(
    friendId: string,
    fields: Partial<SpecialDate> & { month: number; day: number },
  ): Promise<string> {
    return this.addRecord('specialDate', {
      friendId,
      kind: 'birthday',
      leadDays: 3,
      ...fields,
    });
  }

  /** Pass `itemName`, or `amountMinor` and `currency`. */
  addBorrowing(friendId: string, fields: Partial<Borrowing>): Promise<string> {
    return this.addRecord('borrowing', {
      friendId,
      direction: 'lent',
      kind: fields.itemName ? 'item' : 'money',
      date: getDateFromToday(0),
      status: 'open',
      ...fields,
    });
  }

  addLoveRec(
    friendId: string,
    fields: Partial<LoveRec> & { title: string },
  ): Promise<string> {
    return this.addRecord('loveRec', {
      friendId,
      type: 'rec',
      about: fields.direction === 'received' ? 'friend' : 'me',
      category: 'book',
      direction: 'given',
      status: 'new',
      createdAt: new Date().toISOString(),
      ...fields,
    });
  }

  /** Gives each member a friend record of the other, and links the two records. */
  async linkWith(
    other: Member,
    friendFields: Partial<Friend> = {},
  ): Promise<{ friendId: string; otherFriendId: string }> {
    const friendId = await this.addFriend({
      name: await other.getDisplayName(),
      phone: other.phone,
      ...friendFields,
    });
    const otherFriendId = await other.addFriend({
      name: await this.getDisplayName(),
      phone: this.phone,
    });
    const linkRequest = await this.call<LinkRequest>('POST', '/links', {
      friendId,
    });
    await other.call('POST', `/links/${linkRequest.id}/accept`, {
      friendId: otherFriendId,
    });
    return { friendId, otherFriendId };
  }

  private async getDisplayName(): Promise<string> {
    const user = await this.call<{ displayName: string }>(
      'PATCH',
      '/account',
      {},
    );
    return user.displayName;
  }

  private async addRecord(
    entity: Schemas['PushChange']['entity'],
    fields: object,
  ): Promise<string> {
    const record = {
      id: randomUUID(),
      updatedAt: new Date().toISOString(),
      ...fields,
    };
    const { results } = await this.call<Schemas['PushResponse']>(
      'POST',
      '/sync/push',
      { changes: [{ entity, record }] },
    );
    expect(results, JSON.stringify(results)).toMatchObject([
      { outcome: 'applied' },
    ]);
    return record.id;
  }
}
