import { z } from 'zod';

import {
  getAmountErrorMessage,
  parseAmountMinor,
} from '../../domain/amountParsing';
import { formatAmountForEditing } from '../../domain/amountText';
import { cleanLine } from '../../domain/text';
import type { NumberSeparators } from '../../platform/device';
import type { BorrowingFields } from '../../store/borrowings/borrowingThunks';
import { BORROWING_DIRECTIONS, BORROWING_KINDS } from '../../types/enumValues';
import { noteSchema, shortTextSchema } from '../records/fieldSchemas';

const itemNameSchema = shortTextSchema.min(1, 'Enter what it is');

const valuesSchema = z.object({
  friendId: z.string(),
  direction: z.enum(BORROWING_DIRECTIONS),
  kind: z.enum(BORROWING_KINDS),
  amountText: z.string(),
  currency: z.string(),
  itemName: z.string().overwrite(cleanLine),
  date: z.string(),
  dueDate: z.string().nullable(),
  note: noteSchema,
});

/** Holds the inputs of both kinds, so that switching the kind loses nothing. */
export type BorrowingValues = z.infer<typeof valuesSchema>;

export function createBorrowingSchema(
  friendIdSchema: z.ZodType<string, string>,
  separators: NumberSeparators,
): z.ZodType<BorrowingValues, BorrowingValues> {
  return valuesSchema
    .extend({ friendId: friendIdSchema })
    .superRefine((values, context) => {
      const { kind, amountText, currency, itemName, date, dueDate } = values;
      const addError = (field: keyof BorrowingValues, message: string): void =>
        context.addIssue({ code: 'custom', path: [field], message });

      if (kind === 'money') {
        const amount = parseAmountMinor(amountText, currency, separators);
        if (!amount.isValid) {
          addError('amountText', getAmountErrorMessage(amount.cause, currency));
        }
      } else {
        const { error } = itemNameSchema.safeParse(itemName);
        error?.issues.forEach(({ message }) => addError('itemName', message));
      }
      if (dueDate !== null && dueDate < date) {
        addError('dueDate', 'It can’t be due back before its date');
      }
    });
}

export function toBorrowingValues(
  fields: BorrowingFields,
  defaultCurrency: string,
  separators: NumberSeparators,
): BorrowingValues {
  const { friendId, direction, kind, amountMinor, date, dueDate, note } =
    fields;
  const currency = fields.currency ?? defaultCurrency;
  return {
    friendId,
    direction,
    kind,
    amountText:
      amountMinor === null
        ? ''
        : formatAmountForEditing(amountMinor, currency, separators),
    currency,
    itemName: fields.itemName ?? '',
    date,
    dueDate,
    note,
  };
}

/** `values` must have passed the schema. */
export function toBorrowingFields(
  { amountText, currency, itemName, ...fields }: BorrowingValues,
  separators: NumberSeparators,
): BorrowingFields {
  if (fields.kind === 'item') {
    return { ...fields, itemName, amountMinor: null, currency: null };
  }
  const amount = parseAmountMinor(amountText, currency, separators);
  if (!amount.isValid) {
    throw new Error(`amountText must be valid, received cause ${amount.cause}`);
  }
  return {
    ...fields,
    itemName: null,
    amountMinor: amount.amountMinor,
    currency,
  };
}
