import { randomInt } from 'node:crypto';

import { and, eq, lte, type SQL } from 'drizzle-orm';
import type { PhoneNumber } from 'libphonenumber-js';

import {
  addMilliseconds,
  DAY_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../core/clock.js';
import type { Dependencies } from '../../core/dependencies.js';
import { ApiError } from '../../core/errors.js';
import { computeHmac } from '../../core/hashing.js';
import { verificationCodes } from '../../db/schema/verificationCodes.js';
import { LIMITS } from '../../schemas/limits.js';
import { assertRateLimitCapacity, consumeRateLimit } from '../rateLimits.js';
import { consumeSmsLimits } from './smsLimits.js';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const RESEND_INTERVAL_MS = 30 * SECOND_MS;
const MAX_ATTEMPT_COUNT = 5;
const MAX_WRONG_CODES_PER_DAY = 20;

function hashPhoneKey({ config }: Dependencies, phone: string): string {
  return computeHmac(config.hmacSecret, `phone:${phone}`);
}

function hashCode(
  { config }: Dependencies,
  phone: string,
  code: string,
): string {
  return computeHmac(config.hmacSecret, `code:${phone}:${code}`);
}

function matchPhone(dependencies: Dependencies, phone: string): SQL {
  return eq(verificationCodes.phoneHmac, hashPhoneKey(dependencies, phone));
}

async function storeCode(
  dependencies: Dependencies,
  phoneNumber: PhoneNumber,
  codeHmac: string,
  ipAddress: string,
): Promise<void> {
  const phone = phoneNumber.number;
  const sentAt = dependencies.clock.getNow();
  const latestResendableAt = addMilliseconds(sentAt, -RESEND_INTERVAL_MS);
  const values = { codeHmac, sentAt, failedAttemptCount: 0 };

  await dependencies.database.transaction(async transaction => {
    const { rowCount } = await transaction
      .insert(verificationCodes)
      .values({ phoneHmac: hashPhoneKey(dependencies, phone), ...values })
      .onConflictDoUpdate({
        target: verificationCodes.phoneHmac,
        set: values,
        setWhere: lte(verificationCodes.sentAt, latestResendableAt),
      });
    if (rowCount === 0) {
      const [unusedCode] = await transaction
        .select()
        .from(verificationCodes)
        .where(matchPhone(dependencies, phone));
      const previousSentAt = unusedCode?.sentAt ?? sentAt;
      throw new ApiError(
        'rate_limited',
        `A code was sent to phone less than ${RESEND_INTERVAL_MS / SECOND_MS} seconds ago`,
        {
          retryAfterMs: previousSentAt.getTime() - latestResendableAt.getTime(),
        },
      );
    }
    await consumeSmsLimits(dependencies, transaction, phoneNumber, ipAddress);
  });
}

export async function sendCode(
  dependencies: Dependencies,
  phoneNumber: PhoneNumber,
  ipAddress: string,
): Promise<void> {
  const { database, logger, smsSender } = dependencies;
  const phone = phoneNumber.number;
  const code = String(randomInt(10 ** LIMITS.codeLength)).padStart(
    LIMITS.codeLength,
    '0',
  );
  const codeHmac = hashCode(dependencies, phone, code);
  await storeCode(dependencies, phoneNumber, codeHmac, ipAddress);
  try {
    await smsSender.sendCode(phone, code);
  } catch (error) {
    logger.error({ err: error }, 'Failed to send a code');
    // Allows an immediate retry. The SMS limits stay consumed, because the gateway may still deliver.
    await database
      .delete(verificationCodes)
      .where(
        and(
          matchPhone(dependencies, phone),
          eq(verificationCodes.codeHmac, codeHmac),
        ),
      );
    throw new ApiError(
      'sms_unavailable',
      'The SMS gateway did not accept the message',
    );
  }
}

/** Deletes the phone's code if it equals `code`; otherwise counts the attempt and throws. */
export async function consumeCode(
  dependencies: Dependencies,
  phone: string,
  code: string,
): Promise<void> {
  const { clock, database } = dependencies;
  const isPhoneRow = matchPhone(dependencies, phone);
  const wrongCodeLimit = {
    name: 'wrong codes a day per phone',
    subject: phone,
    maxCount: MAX_WRONG_CODES_PER_DAY,
    windowMs: DAY_MS,
  };

  // The error is returned, not thrown, so that the failed attempt is committed.
  const wrongCodeError = await database.transaction(async transaction => {
    const [storedCode] = await transaction
      .select()
      .from(verificationCodes)
      .where(isPhoneRow)
      .for('update');
    await assertRateLimitCapacity(dependencies, transaction, wrongCodeLimit);
    if (
      !storedCode ||
      addMilliseconds(storedCode.sentAt, CODE_LIFETIME_MS) <= clock.getNow()
    ) {
      throw new ApiError(
        'code_expired',
        'code has expired, was already used or was never sent',
      );
    }
    if (storedCode.failedAttemptCount >= MAX_ATTEMPT_COUNT) {
      throw new ApiError(
        'too_many_attempts',
        `code was entered wrongly ${MAX_ATTEMPT_COUNT} times`,
      );
    }
    if (storedCode.codeHmac === hashCode(dependencies, phone, code)) {
      await transaction.delete(verificationCodes).where(isPhoneRow);
      return null;
    }
    const failedAttemptCount = storedCode.failedAttemptCount + 1;
    await transaction
      .update(verificationCodes)
      .set({ failedAttemptCount })
      .where(isPhoneRow);
    await consumeRateLimit(dependencies, transaction, wrongCodeLimit);
    return new ApiError(
      'wrong_code',
      'code does not match the last code sent',
      {
        remainingAttempts: MAX_ATTEMPT_COUNT - failedAttemptCount,
      },
    );
  });
  if (wrongCodeError) {
    throw wrongCodeError;
  }
}
