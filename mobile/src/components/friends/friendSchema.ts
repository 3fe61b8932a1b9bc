import { z } from 'zod';

import { DEFAULT_FRIEND_FIELDS } from '../../domain/friendDefaults';
import {
  formatNationalPhone,
  getPhoneCountry,
  parsePhone,
  PHONE_ERROR_MESSAGES,
  type CountryCode,
} from '../../domain/phone';
import type { FriendDetails } from '../../store/friends/friendThunks';
import type { Friend } from '../../types/api';
import type { PhoneFieldValue } from '../common/phoneInput';
import { shortTextSchema } from '../records/fieldSchemas';
import { intervalSchema } from './intervalSchema';

export interface FriendFormValues extends Omit<FriendDetails, 'phone'> {
  phone: PhoneFieldValue;
}

export interface PhoneContext {
  /** Every friend but the edited one. */
  otherFriends: readonly Friend[];
  ownPhone: string | undefined;
  /** Always accepted, so that a duplicate from another device does not block other edits. */
  initialPhone: string | null;
}

export function findDuplicateFriend(
  { text, country }: PhoneFieldValue,
  { otherFriends, initialPhone }: PhoneContext,
): Friend | undefined {
  const result = parsePhone(text, country);
  return result.isValid && result.phone !== initialPhone
    ? otherFriends.find(friend => friend.phone === result.phone)
    : undefined;
}

function getPhoneError(
  value: PhoneFieldValue,
  context: PhoneContext,
): string | undefined {
  const result = parsePhone(value.text, value.country);
  if (!result.isValid) {
    return result.cause === 'empty'
      ? undefined
      : PHONE_ERROR_MESSAGES[result.cause];
  }
  if (
    result.phone === context.ownPhone &&
    result.phone !== context.initialPhone
  ) {
    return 'That’s your own number';
  }
  return (
    findDuplicateFriend(value, context) && 'That number is already on your list'
  );
}

export function createFriendSchema(
  context: PhoneContext,
): z.ZodType<FriendDetails, FriendFormValues> {
  return z.object({
    name: shortTextSchema.min(1, 'Enter a name'),
    phone: z.custom<PhoneFieldValue>().transform((value, refinement) => {
      const message = getPhoneError(value, context);
      if (message) {
        refinement.addIssue(message);
      }
      const result = parsePhone(value.text, value.country);
      return result.isValid ? result.phone : null;
    }),
    intervalDays: intervalSchema,
    isReachOutEnabled: z.boolean(),
    showZodiac: z.boolean(),
  });
}

export function getInitialValues(
  friend: Friend | undefined,
  defaultCountry: CountryCode,
): FriendFormValues {
  const { intervalDays, isReachOutEnabled, showZodiac } =
    friend ?? DEFAULT_FRIEND_FIELDS;
  return {
    name: friend?.name ?? '',
    phone: friend?.phone
      ? {
          country: getPhoneCountry(friend.phone) ?? defaultCountry,
          text: formatNationalPhone(friend.phone),
        }
      : { country: defaultCountry, text: '' },
    intervalDays,
    isReachOutEnabled,
    showZodiac,
  };
}

/** Leaves out unchanged fields, which another device may have edited while the form was open. */
export function getChangedDetails(
  details: FriendDetails,
  initialFriend: Friend,
): Partial<FriendDetails> {
  return Object.fromEntries(
    Object.entries(details).filter(
      ([field, value]) => value !== initialFriend[field as keyof FriendDetails],
    ),
  );
}
