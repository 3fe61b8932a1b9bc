import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 40 };

export const BOUNDARY_VALUES = [
  ...['', ' ', '\0', '\ud800', "'; --", '%_', 'x'.repeat(2_001)],
  ...[
    '0000-01-01',
    '2027-02-30',
    '9999-12-31T23:59:59Z',
    '2027-03-01T23:59:60Z',
    '+0123456789',
    '+9999999',
  ],
  ...[-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, null],
];
export const valueArbitrary = fc.oneof(
  fc.constantFrom(...BOUNDARY_VALUES),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);
