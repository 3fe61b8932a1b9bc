import { z } from 'zod';

import { dateTimeSchema } from './primitives.js';

export const borrowingConfirmationSchema = z
  .object({
    updatedAt: dateTimeSchema.meta({
      description: 'The version that the member saw.',
    }),
  })
  .meta({ id: 'BorrowingConfirmation' });
