import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import {
  getDefaultCountry,
  parsePhone,
  PHONE_ERROR_MESSAGES,
} from '../../domain/phone';
import { usePlatform } from '../../hooks/usePlatform';
import type { PhoneFieldValue } from '../common/PhoneField';

interface PhoneChangeInput {
  phone: PhoneFieldValue;
}

export interface PhoneChangeValues {
  /** E.164. */
  phone: string;
}

function createPhoneChangeSchema(
  currentPhone: string,
): z.ZodType<PhoneChangeValues, PhoneChangeInput> {
  return z.object({
    phone: z
      .custom<PhoneFieldValue>()
      .transform(({ text, country }, context) => {
        const result = parsePhone(text, country);
        if (!result.isValid) {
          context.addIssue(PHONE_ERROR_MESSAGES[result.cause]);
          return z.NEVER;
        }
        return result.phone;
      })
      .refine(phone => phone !== currentPhone, 'That’s already your number'),
  });
}

export function usePhoneChangeForm(
  currentPhone: string,
): UseFormReturn<PhoneChangeInput, unknown, PhoneChangeValues> {
  const { locale } = usePlatform();
  const country = getDefaultCountry(currentPhone, locale.getCountryCode());

  return useForm({
    resolver: zodResolver(createPhoneChangeSchema(currentPhone)),
    defaultValues: { phone: { country, text: '' } },
  });
}
