import { z } from 'zod';

import {
  type Config,
  databaseUrlSchema,
  parseEnvironment,
  portSchema,
} from '../src/core/config.js';

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema.default(
    'postgres://fondly:fondly@127.0.0.1:5432/fondly',
  ),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
});

const UNLIMITED_COUNT = Number.MAX_SAFE_INTEGER;

export function loadDevConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: 10,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxyCount: 0,
    hmacSecret: 'development-hmac-secret',
    discoverySalt: 'development-discovery-salt',
    smsLimits: {
      perPhoneHourly: UNLIMITED_COUNT,
      perPhoneDaily: UNLIMITED_COUNT,
      perIpHourly: UNLIMITED_COUNT,
      totalDaily: UNLIMITED_COUNT,
      allowedCountries: null,
    },
  };
}
