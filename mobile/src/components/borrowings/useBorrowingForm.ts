import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { BorrowingFields } from '../../store/borrowings/borrowingThunks';
import { selectToday } from '../../store/device/deviceSelectors';
import { useAppSelector, useAppStore, usePlatform } from '../../store/hooks';
import { selectLastUsedCurrency } from '../../store/preferences/preferenceSelectors';
import type { Borrowing } from '../../types/api';
import { createFriendIdSchema } from '../records/fieldSchemas';
import {
  createBorrowingSchema,
  toBorrowingValues,
  type BorrowingValues,
} from './borrowingSchema';

/**
 * An input that the member has not changed follows `borrowing`, so an edit
 * that arrives while the form is open is shown, and a save does not revert it.
 */
export function useBorrowingForm(
  borrowing: Borrowing | undefined,
  initialFriendId = '',
): UseFormReturn<BorrowingValues> {
  const store = useAppStore();
  const { locale } = usePlatform();
  const today = useAppSelector(selectToday);
  const defaultCurrency =
    useAppSelector(selectLastUsedCurrency) ?? locale.getCurrencyCode();

  const separators = locale.getNumberSeparators();
  const fields: BorrowingFields = borrowing ?? {
    friendId: initialFriendId,
    direction: 'lent',
    kind: 'money',
    amountMinor: null,
    currency: null,
    itemName: null,
    date: today,
    dueDate: null,
    note: '',
  };

  return useForm({
    resolver: zodResolver(
      createBorrowingSchema(
        createFriendIdSchema(store.getState, borrowing?.friendId),
        separators,
      ),
    ),
    values: toBorrowingValues(fields, defaultCurrency, separators),
    resetOptions: {
      keepDirtyValues: true,
      keepErrors: true,
      keepIsSubmitted: true,
    },
  });
}
