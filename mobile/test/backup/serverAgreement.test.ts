import { randomUUID } from 'node:crypto';

import omit from 'es-toolkit/compat/omit';
import { z } from 'zod';

import openApi from '../../../backend/openapi.json';
import { RECORD_SCHEMAS } from '../../src/domain/backup/recordSchemas';
import { LIMITS } from '../../src/types/api';
import { VERSION_1_TEXT } from '../support/backups';
import { seedFriend } from '../support/seedRecords';
import { createSignedInDevice } from '../support/testDevice';

const ENTITIES = [
  ['friend', 'Friend'],
  ['connect', 'Connect'],
  ['specialDate', 'SpecialDate'],
  ['borrowing', 'Borrowing'],
  ['loveRec', 'LoveRec'],
] as const;

const UNRESTORED_FIELDS = [
  'updatedAt',
  'deletedAt',
  'phoneHash',
  'linkedUserId',
  'linkedBirthday',
  'sharedWithUserId',
  'sharedId',
  'isIncoming',
  'syncState',
];

const BOUNDARY_VALUES = [
  ...[null, true, -1, 0, 1, 1.5, 5, 6, 12, 13, 14, 29, 30, 32, 365, 366],
  ...[
    1899,
    1900,
    2000,
    2200,
    2201,
    LIMITS.maxAmountMinor,
    LIMITS.maxAmountMinor + 1,
  ],
  ...[
    '',
    ' ',
    '1',
    'a\0',
    'a\ud800',
    'EUR',
    'eur',
    'item',
    'money',
    '+13035550101',
    '+0123',
    '303 555 0101',
  ],
  ...[LIMITS.shortTextLength, LIMITS.noteLength].flatMap(length => [
    'a'.repeat(length),
    'a'.repeat(length + 1),
    '🌻'.repeat(length),
  ]),
  ...['1899-12-31', '1900-01-01', '2027-02-29', '2200-12-31', '2201-01-01'],
  ...[
    '2027-01-09T19:30:00Z',
    '2027-01-09T19:30:00+01:00',
    '1899-12-31T00:00:00Z',
  ],
];

/** Maps each restored field to its allowed strings, or to undefined if it is not an enum. */
function getEnumByField(properties: object = {}) {
  return Object.fromEntries(
    Object.entries(omit(properties, UNRESTORED_FIELDS)).map(
      ([field, property]) => [
        field,
        property.type === 'string' ? property.enum : undefined,
      ],
    ),
  );
}

describe.each(ENTITIES)('%s', (entity, schemaName) => {
  const schema = RECORD_SCHEMAS[entity];

  test('has the fields and enum values of openapi.json', () => {
    const { properties } = z.toJSONSchema(schema, { io: 'input' });

    expect(getEnumByField(properties)).toStrictEqual(
      getEnumByField(openApi.components.schemas[schemaName].properties),
    );
  });

  test('accepts a boundary value exactly when the server does', async () => {
    const device = await createSignedInDevice();
    const friendId = await seedFriend(device);
    await device.sync();
    const updatedAt = device.platform.clock.getNow().toISOString();
    const [validRecord] = JSON.parse(VERSION_1_TEXT).records[entity];
    const fields = Object.keys(
      omit(validRecord, ['id', 'friendId', ...UNRESTORED_FIELDS]),
    );
    const cases = fields.flatMap(field =>
      BOUNDARY_VALUES.map(value => {
        const input = {
          ...validRecord,
          id: randomUUID(),
          friendId,
          updatedAt,
          [field]: value,
        };
        const { success: isValid, data } = schema.safeParse(input);
        return { field, value, isValid, record: { ...input, ...data } };
      }),
    );

    const changes = cases.map(({ record }) => ({ entity, record }));
    const { results } = await device.dispatch((_dispatch, _getState, { api }) =>
      api.pushChanges(changes),
    );

    const disagreements = cases.filter(
      ({ isValid }, index) =>
        isValid !== (results[index].outcome === 'applied'),
    );
    expect(disagreements.map(({ field, value }) => [field, value])).toEqual([]);
  });
});
