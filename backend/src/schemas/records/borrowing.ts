import { z } from 'zod';

import { LIMITS } from '../limits.js';
import {
  calendarDateSchema,
  idSchema,
  noteSchema,
  requiredTextSchema,
} from '../primitives.js';
import { liveRecordShape, sharingShape } from './common.js';

/** The fields on which both copies of a shared borrowing agree; `direction` is reversed. */
export const borrowingTermsSchema = z
  .object({
    direction: z.enum(['lent', 'borrowed']),
    kind: z.enum(['money', 'item']),
    amountMinor: z
      .int()
      .min(1)
      .max(LIMITS.maxAmountMinor)
      .nullable()
      .default(null),
    currency: z
      .string()
      .regex(/^[A-Z]{3}$/)
      .nullable()
      .default(null),
    itemName: requiredTextSchema.nullable().default(null),
    note: noteSchema.default(''),
    date: calendarDateSchema,
    dueDate: calendarDateSchema.nullable().default(null),
    status: z.enum(['open', 'returned']),
  })
  .meta({ id: 'BorrowingTerms' });

export type BorrowingTerms = z.infer<typeof borrowingTermsSchema>;

const KIND_BY_FIELD = [
  ['amountMinor', 'money'],
  ['currency', 'money'],
  ['itemName', 'item'],
] as const;

function checkTerms(terms: BorrowingTerms, context: z.RefinementCtx): void {
  for (const [field, kind] of KIND_BY_FIELD) {
    const isRequired = terms.kind === kind;
    if (isRequired === (terms[field] === null)) {
      context.addIssue({
        code: 'custom',
        path: [field],
        message: `${field} ${isRequired ? 'is required' : 'must be null'} when kind is ${terms.kind}`,
      });
    }
  }
  if (terms.dueDate !== null && terms.dueDate < terms.date) {
    context.addIssue({
      code: 'custom',
      path: ['dueDate'],
      message: 'dueDate must not be earlier than date',
    });
  }
}

const borrowingInputShape = {
  ...liveRecordShape,
  friendId: idSchema,
  ...borrowingTermsSchema.shape,
  sharedWithUserId: idSchema.nullable().default(null),
};

export const borrowingInputSchema = z
  .object(borrowingInputShape)
  .superRefine(checkTerms);

export const borrowingSchema = z
  .object({ ...borrowingInputShape, ...sharingShape })
  .meta({ id: 'Borrowing' });
