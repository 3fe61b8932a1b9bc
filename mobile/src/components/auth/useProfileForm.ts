import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { User } from '../../types/api';
import { shortTextSchema } from '../records/fieldSchemas';

const profileSchema = z.object({
  displayName: shortTextSchema.min(1, 'Enter your name'),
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
