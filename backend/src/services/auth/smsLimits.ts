import ipaddr from 'ipaddr.js';
import type { PhoneNumber } from 'libphonenumber-js';

import { DAY_MS, HOUR_MS } from '../../core/clock.js';
import type { Dependencies } from '../../core/dependencies.js';
import { createFieldError } from '../../core/errors.js';
import type { Transaction } from '../../db/client.js';
import { consumeRateLimit, type RateLimit } from '../rateLimits.js';

/** One IPv6 subscriber controls a whole /64 network, so that network is one subject. */
function getNetworkKey(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) {
    return ipAddress;
  }
  const addressBytes = ipaddr.process(ipAddress).toByteArray();
  return addressBytes.slice(0, 8).join('.');
}

export async function consumeSmsLimits(
  dependencies: Dependencies,
  transaction: Transaction,
  { number: phone, country }: PhoneNumber,
  ipAddress: string,
): Promise<void> {
  const { allowedCountries, ...maxCounts } = dependencies.config.smsLimits;
  if (allowedCountries && !(country && allowedCountries.includes(country))) {
    throw createFieldError(
      'country_not_supported',
      'phone',
      `must belong to one of ${allowedCountries.join(', ')}`,
    );
  }
  // Every request locks the counters in this order, which prevents a deadlock.
  // Daily precedes hourly, so that Retry-After reports the longer wait.
  const limits: RateLimit[] = [
    {
      name: 'codes a day per phone',
      subject: phone,
      maxCount: maxCounts.perPhoneDaily,
      windowMs: DAY_MS,
    },
    {
      name: 'codes an hour per phone',
      subject: phone,
      maxCount: maxCounts.perPhoneHourly,
      windowMs: HOUR_MS,
    },
    {
      name: 'codes an hour per IP address',
      subject: getNetworkKey(ipAddress),
      maxCount: maxCounts.perIpHourly,
      windowMs: HOUR_MS,
    },
    {
      name: 'codes a day in total',
      subject: 'all',
      maxCount: maxCounts.totalDaily,
      windowMs: DAY_MS,
    },
  ];
  for (const limit of limits) {
    await consumeRateLimit(dependencies, transaction, limit);
  }
}
