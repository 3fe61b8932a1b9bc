import { type CountryCode, getCountries } from 'libphonenumber-js';
import { z } from 'zod';

export interface SmsLimits {
  perPhoneHourly: number;
  perPhoneDaily: number;
  perIpHourly: number;
  totalDaily: number;
  /** null allows every country. */
  allowedCountries: CountryCode[] | null;
}

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  trustedProxyCount: number;
  hmacSecret: string;
  discoverySalt: string;
  smsLimits: SmsLimits;
}

export interface KannelConfig {
  url: string;
  username: string;
  password: string;
  sender: string;
}

export interface ProductionConfig extends Config {
  logLevel: string;
  kannel: KannelConfig;
}

const countSchema = z.coerce.number().int().min(1);

export const portSchema = z.coerce.number().int().min(0).max(65_535);
export const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/ });

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  // One connection is reserved for the Socket.IO adapter's LISTEN.
  DATABASE_POOL_SIZE: countSchema.min(2).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  HMAC_SECRET: z.string().min(32),
  DISCOVERY_SALT: z.string().min(16),
  KANNEL_URL: z.url({ protocol: /^https?$/ }),
  KANNEL_USERNAME: z.string(),
  KANNEL_PASSWORD: z.string(),
  SMS_SENDER: z.string().default('Fondly'),
  SMS_HOURLY_LIMIT_PER_IP: countSchema.default(20),
  SMS_DAILY_LIMIT: countSchema.default(5_000),
  SMS_ALLOWED_COUNTRIES: z
    .string()
    .transform((text): string[] => text.toUpperCase().match(/[^\s,]+/g) ?? [])
    .pipe(
      z
        .array(z.enum(getCountries(), 'must be an ISO 3166-1 alpha-2 code'))
        .min(1),
    )
    .optional(),
});

export class ConfigError extends Error {}

/** Treats an empty variable as unset. The error names every invalid variable, and no value. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const result = schema.safeParse(variables);
  if (!result.success) {
    const reasons = result.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return name in variables ? `${name}: ${message}` : `${name} is required`;
    });
    throw new ConfigError(`Invalid configuration: ${reasons.join('; ')}`);
  }
  return result.data;
}

export function loadConfig(environment: NodeJS.ProcessEnv): ProductionConfig {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
    hmacSecret: variables.HMAC_SECRET,
    discoverySalt: variables.DISCOVERY_SALT,
    smsLimits: {
      perPhoneHourly: 5,
      perPhoneDaily: 10,
      perIpHourly: variables.SMS_HOURLY_LIMIT_PER_IP,
      totalDaily: variables.SMS_DAILY_LIMIT,
      allowedCountries: variables.SMS_ALLOWED_COUNTRIES ?? null,
    },
    kannel: {
      url: variables.KANNEL_URL,
      username: variables.KANNEL_USERNAME,
      password: variables.KANNEL_PASSWORD,
      sender: variables.SMS_SENDER,
    },
  };
}
