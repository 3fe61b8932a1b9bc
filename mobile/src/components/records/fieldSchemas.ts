import { z } from 'zod';

import { cleanLine, cleanText, formatCount } from '../../domain/text';
import { selectFriendById } from '../../store/friends/friendSelectors';
import type { RootState } from '../../store/store';
import { LIMITS } from '../../types/api';

export const shortTextSchema = z
  .string()
  .overwrite(cleanLine)
  .max(
    LIMITS.shortTextLength,
    `Keep it to ${formatCount(LIMITS.shortTextLength, 'character')}`,
  );

export const noteSchema = z
  .string()
  .overwrite(cleanText)
  .max(
    LIMITS.noteLength,
    `Keep it to ${formatCount(LIMITS.noteLength, 'character')}`,
  );

/** `storedFriendId` is always valid, because a shared copy outlives its friend. */
export function createFriendIdSchema(
  getState: () => RootState,
  storedFriendId: string | undefined,
): z.ZodType<string, string> {
  return z
    .string()
    .min(1, 'Choose a friend')
    .refine(
      id => id === storedFriendId || selectFriendById(getState(), id),
      'This friend was deleted. Choose another.',
    );
}
