import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { cleanLine } from '../../domain/text';
import { LIMITS, type User } from '../../types/api';

const profileSchema = z.object({
  displayName: z
    .string()
    .overwrite(cleanLine)
    .min(1, 'Enter your name')
    .max(
      LIMITS.shortTextLength,
      `Keep it to ${LIMITS.shortTextLength} characters`,
    ),
  birthday: z.string().nullable(),
  shareBirthday: z.boolean(),
});

/** Valid values are an `AccountUpdate`. */
export type ProfileValues = z.infer<typeof profileSchema>;

export function useProfileForm(
  user: User | null,
): UseFormReturn<ProfileValues> {
  return useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      displayName: user?.displayName ?? '',
      birthday: user?.birthday ?? null,
      shareBirthday: user?.shareBirthday ?? false,
    },
  });
}
