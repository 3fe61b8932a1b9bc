import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import type { Response } from 'supertest';
import { describe, expect, test } from 'vitest';

import { type Endpoint, ENDPOINTS } from '../../src/schemas/endpoints.js';
import { errorResponseSchema } from '../../src/schemas/errors.js';
import { LIMITS } from '../../src/schemas/limits.js';
import { pushEnvelopeSchema } from '../../src/schemas/sync.js';
import {
  BOUNDARY_VALUES,
  PROPERTY_OPTIONS,
  valueArbitrary,
} from '../support/arbitraries.js';
import { expectError } from '../support/responses.js';
import { useTestServer } from '../support/server.js';
import { createTestUser, type TestUser } from '../support/users.js';

const server = useTestServer();

const ID = randomUUID();
/** Holds a valid value for every body field of the API; each endpoint ignores the others. */
const VALID_BODY = {
  phone: '+13035559999',
  code: '123456',
  deviceName: 'Pixel',
  displayName: 'Ada',
  birthday: '1990-08-01',
  shareBirthday: true,
  isDiscoverable: true,
  remindersPausedUntil: '2027-04-01',
  pushToken: 'token',
  changes: [],
  phoneHashes: [],
  id: ID,
  friendId: ID,
  userId: ID,
  localDate: '2027-03-01',
  kind: 'hug',
  updatedAt: '2027-03-01T12:00:00.000Z',
};

const endpoints = Object.values<Endpoint>({
  ...ENDPOINTS,
  pushChanges: { ...ENDPOINTS.pushChanges, body: pushEnvelopeSchema },
});

function createRequest(
  user: TestUser,
  { method, path }: Endpoint,
  id: string = ID,
) {
  return user[method](path.replace('{id}', id)).type('json');
}

function expectClientError(response: Response) {
  expect(Math.floor(response.status / 100)).toBe(4);
  expect(errorResponseSchema.safeParse(response.body).success).toBe(true);
}

describe.each(endpoints)('$method $path', endpoint => {
  test('answers 400 to a body that is not JSON', async () => {
    const user = await createTestUser(server);

    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary' }), async text => {
        expectError(
          await createRequest(user, endpoint).send(`{?${text}`),
          400,
          'validation_failed',
          'body',
        );
      }),
      { ...PROPERTY_OPTIONS, numRuns: 5 },
    );
  });

  test('never answers 5xx to a JSON body of any shape', async () => {
    const user = await createTestUser(server);
    const deepJson = '['.repeat(100_000) + ']'.repeat(100_000);

    await fc.assert(
      fc.asyncProperty(fc.json({ stringUnit: 'binary' }), async json => {
        const { status } = await createRequest(user, endpoint).send(json);
        expect(status).toBeLessThan(500);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 10, examples: [['null'], [deepJson]] },
    );
  });

  test('answers 413 to a body past its size limit', async () => {
    const user = await createTestUser(server);
    const maxBytes =
      endpoint.path === ENDPOINTS.pushChanges.path
        ? LIMITS.pushBodyBytes
        : LIMITS.defaultBodyBytes;

    const response = await createRequest(user, endpoint).send(
      '{}'.padEnd(maxBytes + 1),
    );

    expectError(response, 413, 'payload_too_large', 'body');
  });
});

describe.each(endpoints.filter(endpoint => endpoint.body))(
  'the body of $method $path',
  endpoint => {
    const fields = Object.keys(endpoint.body?.parse(VALID_BODY) ?? {});

    test.each(fields)(
      'gets a 4xx for an invalid %s, and never a 5xx',
      async field => {
        const user = await createTestUser(server);

        await fc.assert(
          fc.asyncProperty(valueArbitrary, async value => {
            const body = { ...VALID_BODY, [field]: value };
            const response = await createRequest(user, endpoint).send(body);
            expect(response.status).toBeLessThan(500);
            if (endpoint.body?.safeParse(body).error) {
              expectClientError(response);
            }
          }),
          {
            ...PROPERTY_OPTIONS,
            numRuns: 50,
            examples: BOUNDARY_VALUES.map(value => [value] as [fc.JsonValue]),
          },
        );
      },
    );
  },
);

describe.each(endpoints.filter(endpoint => endpoint.params))(
  'the id of $method $path',
  endpoint => {
    test('gets a 4xx when it is not a uuid', async () => {
      const user = await createTestUser(server);
      const idArbitrary = fc
        .uint8Array({ minLength: 3 })
        .map(bytes => Buffer.from(bytes).toString('hex').replace(/../g, '%$&'));

      await fc.assert(
        fc.asyncProperty(
          fc.oneof(idArbitrary, fc.stringMatching(/^[\w-]{1,40}$/)),
          async id => {
            expectClientError(
              await createRequest(user, endpoint, id).send(VALID_BODY),
            );
          },
        ),
        PROPERTY_OPTIONS,
      );
    });
  },
);

describe('the query of GET /sync/pull', () => {
  test.each(['since', 'limit'])(
    'names %s when it is not a whole number in range',
    async field => {
      const user = await createTestUser(server);
      const textArbitrary = fc.oneof(
        fc.string({ unit: 'grapheme' }).map(text => `x${text}`),
        fc.bigInt({ min: 10n ** 18n }).map(String),
        fc.integer({ max: -1 }).map(String),
      );

      await fc.assert(
        fc.asyncProperty(textArbitrary, async text => {
          const { status, body } = await user
            .get('/sync/pull')
            .query({ [field]: text });
          expect({ status, field: body.error?.details[0].field }).toEqual({
            status: 400,
            field,
          });
        }),
        PROPERTY_OPTIONS,
      );
    },
  );

  test.each([`limit=${LIMITS.pullPageSize + 1}`, 'limit=0', 'since=1&since=2'])(
    'refuses %s',
    async query => {
      const user = await createTestUser(server);

      expectClientError(await user.get(`/sync/pull?${query}`));
    },
  );
});

describe('a malformed header', () => {
  test.each([
    ['Authorization', 'Bearer'],
    ['Authorization', `Bearer ${'\u00ff'.repeat(8_000)}`],
    ['Content-Encoding', 'gzip'],
    ['Content-Encoding', 'unknown'],
    ['Content-Type', 'application/json; charset=unknown'],
  ])('%s gets a 4xx (case %#)', async (name, value) => {
    const user = await createTestUser(server);

    expectClientError(await user.patch('/account', {}).set(name, value));
  });
});

describe('a field one past its limit', () => {
  const longText = 'x'.repeat(LIMITS.shortTextLength + 1);

  test.each<[keyof typeof ENDPOINTS, string, unknown]>([
    ['verifyCode', 'deviceName', longText],
    ['verifyCode', 'code', '1234567'],
    ['requestCode', 'phone', '+1234567890123456'],
    ['updateAccount', 'displayName', longText],
    ['updateAccount', 'birthday', '1899-12-31'],
    ['updateAccount', 'remindersPausedUntil', '2201-01-01'],
    ['setPushToken', 'pushToken', 'x'.repeat(513)],
    ['acceptLinkRequest', 'localDate', '1899-12-31'],
    ['pushChanges', 'changes', Array(LIMITS.pushChangeCount + 1).fill({})],
    [
      'matchPhoneHashes',
      'phoneHashes',
      Array(LIMITS.discoveryHashCount + 1).fill('a'.repeat(64)),
    ],
  ])('is named by %s: %s', async (operation, field, value) => {
    const user = await createTestUser(server);

    const response = await createRequest(user, ENDPOINTS[operation]).send({
      ...VALID_BODY,
      [field]: value,
    });

    expectError(response, 400, 'validation_failed', field);
  });
});
