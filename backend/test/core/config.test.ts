import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { describe, expect, test } from 'vitest';

import { loadConfig } from '../../src/core/config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://fondly@127.0.0.1/fondly',
  TRUSTED_PROXY_COUNT: '1',
  HMAC_SECRET: 's'.repeat(32),
  DISCOVERY_SALT: 'd'.repeat(32),
  KANNEL_URL: 'http://127.0.0.1:13013/cgi-bin/sendsms',
  KANNEL_USERNAME: 'fondly',
  KANNEL_PASSWORD: 'password',
};

describe('loadConfig', () => {
  test.each(Object.keys(ENVIRONMENT))('requires %s', name => {
    expect(() => loadConfig({ ...ENVIRONMENT, [name]: '' })).toThrow(
      `Invalid configuration: ${name} is required`,
    );
  });

  test('names a short secret without quoting it', () => {
    const environment = { ...ENVIRONMENT, HMAC_SECRET: 'hunter2' };

    expect(() => loadConfig(environment)).toThrow(
      /^(?!.*hunter2).*HMAC_SECRET/,
    );
  });

  test('limits a phone to 5 codes an hour and 10 a day', () => {
    expect(loadConfig(ENVIRONMENT).smsLimits).toMatchObject({
      perPhoneHourly: 5,
      perPhoneDaily: 10,
    });
  });

  test('reads a country list with spaces, lower case and a trailing comma', () => {
    const { smsLimits } = loadConfig({
      ...ENVIRONMENT,
      SMS_ALLOWED_COUNTRIES: 'us, GB,',
    });

    expect(smsLimits.allowedCountries).toEqual(['US', 'GB']);
  });

  test('rejects an unknown country code', () => {
    expect(() =>
      loadConfig({ ...ENVIRONMENT, SMS_ALLOWED_COUNTRIES: 'UK' }),
    ).toThrow('SMS_ALLOWED_COUNTRIES');
  });

  test('has the defaults that .env.example shows', () => {
    const example = parseEnv(
      readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'),
    );

    expect(loadConfig({ ...example, ...ENVIRONMENT })).toEqual(
      loadConfig(ENVIRONMENT),
    );
  });
});
