// Generated from backend/openapi.json by `npm run generate`. Do not edit.

export const LIMITS = {
  "shortTextLength": 120,
  "noteLength": 2000,
  "minIntervalDays": 1,
  "maxIntervalDays": 365,
  "minYear": 1900,
  "maxYear": 2200,
  "maxAmountMinor": 1000000000000,
  "pushChangeCount": 1000,
  "pushBodyBytes": 4194304,
  "defaultBodyBytes": 262144,
  "pullPageSize": 1000,
  "friendCount": 2000,
  "recordCount": 500000,
  "codeLength": 6,
  "discoveryHashCount": 2500,
  "gesturesPerDay": 10,
  "clockSkewMs": 300000
} as const;
