import { describe, expect, test } from 'vitest';

import { pullChanges } from '../support/changes.js';
import { createLinkedUsers, requestLink } from '../support/links.js';
import { createFriend, pullRecords } from '../support/records.js';
import { expectError } from '../support/responses.js';
import { useTestServer } from '../support/server.js';
import {
  createPhone,
  createTestUser,
  getWrongCode,
  requestCode,
  signIn,
  type TestUser,
} from '../support/users.js';

const server = useTestServer();

describe('PATCH /account', () => {
  test('changes only the given fields', async () => {
    const user = await createTestUser(server, {
      displayName: 'Ada',
      birthday: '1958-04-12',
    });

    const { body } = await user.patch('/account', {
      remindersPausedUntil: '2027-04-01',
    });

    expect(body).toMatchObject({
      displayName: 'Ada',
      birthday: '1958-04-12',
      remindersPausedUntil: '2027-04-01',
    });
  });

  test('ignores the fields that the server owns', async () => {
    const user = await createTestUser(server);

    const { body } = await user.patch('/account', {
      phone: createPhone(),
      id: 'other',
    });

    expect(body).toMatchObject({ id: user.id, phone: user.phone });
  });

  test('trims the name', async () => {
    const user = await createTestUser(server);

    const { body } = await user.patch('/account', { displayName: ' Bríd ' });

    expect(body.displayName).toBe('Bríd');
  });

  test("reaches the member's other devices", async () => {
    const user = await createTestUser(server);
    const otherDevice = await signIn(server, user.phone);

    await user.patch('/account', { displayName: 'Bríd' }).expect(200);

    expect(await pullRecords(otherDevice, 'user')).toMatchObject([
      { displayName: 'Bríd' },
    ]);
  });

  test.each([
    ['displayName', ' '],
    ['displayName', 'x'.repeat(121)],
    ['birthday', '2001-02-29'],
  ])('names %s when it is invalid', async (field, value) => {
    const user = await createTestUser(server);

    expectError(
      await user.patch('/account', { [field]: value }),
      400,
      'validation_failed',
      field,
    );
  });
});

describe("a linked friend's birthday", () => {
  const birthday = '1990-08-01';

  test.each([
    { profile: { birthday }, changes: {}, expected: null },
    {
      profile: { birthday, shareBirthday: true },
      changes: {},
      expected: birthday,
    },
    {
      profile: { birthday },
      changes: { shareBirthday: true },
      expected: birthday,
    },
    {
      profile: { birthday, shareBirthday: true },
      changes: { shareBirthday: false },
      expected: null,
    },
    {
      profile: { birthday, shareBirthday: true },
      changes: { birthday: '1991-09-02' },
      expected: '1991-09-02',
    },
    {
      profile: { birthday, shareBirthday: true },
      changes: { birthday: null },
      expected: null,
    },
  ])(
    'is $expected after linking with $profile and changing $changes',
    async ({ profile, changes, expected }) => {
      const { sender, recipient } = await createLinkedUsers(server, profile);

      await sender.patch('/account', changes).expect(200);

      expect(await pullRecords(recipient, 'friend')).toMatchObject([
        { linkedBirthday: expected },
      ]);
    },
  );

  test('causes no change for the friend while it is private', async () => {
    const { sender, recipient } = await createLinkedUsers(server);
    const expectedChanges = await pullChanges(recipient);

    await sender.patch('/account', { birthday }).expect(200);

    expect(await pullChanges(recipient)).toEqual(expectedChanges);
  });
});

describe('PUT /account/phone', () => {
  async function changePhone(user: TestUser, phone = createPhone()) {
    const code = await requestCode(server, phone);
    return {
      phone,
      code,
      response: await user.put('/account/phone', { phone, code }),
    };
  }

  test('moves the account with its records and links', async () => {
    const { sender, recipient } = await createLinkedUsers(server);

    const { phone } = await changePhone(sender);

    expect(
      await pullRecords(await signIn(server, phone), 'friend'),
    ).toMatchObject([{ linkedUserId: recipient.id }]);
  });

  test('releases the old number', async () => {
    const user = await createTestUser(server);

    await changePhone(user);

    expect((await signIn(server, user.phone)).id).not.toBe(user.id);
  });

  test('makes the member discoverable only under the new number', async () => {
    const [user, sender] = [
      await createTestUser(server),
      await createTestUser(server),
    ];
    const outdatedFriend = await createFriend(server, sender, {
      phone: user.phone,
    });

    const { phone } = await changePhone(user);

    expectError(
      await sender.post('/links', { friendId: outdatedFriend.id }),
      404,
      'not_found',
    );
    await requestLink(server, sender, { ...user, phone });
    expect(await pullRecords(user, 'linkRequest')).toHaveLength(1);
  });

  test('can be repeated', async () => {
    const user = await createTestUser(server);
    const { phone, code } = await changePhone(user);

    expect(
      (await user.put('/account/phone', { phone, code })).body,
    ).toMatchObject({ id: user.id, phone });
  });

  test("refuses another account's number", async () => {
    const [user, other] = [
      await createTestUser(server),
      await createTestUser(server),
    ];

    const { response } = await changePhone(user, other.phone);

    expectError(response, 409, 'phone_in_use', 'phone');
  });

  test('does not reveal that a number is in use without its code', async () => {
    const [user, { phone }] = [
      await createTestUser(server),
      await createTestUser(server),
    ];
    const code = getWrongCode(await requestCode(server, phone));

    expectError(
      await user.put('/account/phone', { phone, code }),
      400,
      'wrong_code',
    );
  });
});
