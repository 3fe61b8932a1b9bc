import { zodResolver } from '@hookform/resolvers/zod';

import { usePlatform } from '../../hooks/usePlatform';
import {
  addBorrowing,
  type BorrowingFields,
} from '../../store/borrowings/borrowingThunks';
import { selectToday } from '../../store/device/deviceSelectors';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { selectLastUsedCurrency } from '../../store/preferences/preferenceSelectors';
import { updateRecord } from '../../store/records/recordThunks';
import type { Borrowing } from '../../types/api';
import { createFriendIdSchema } from '../records/fieldSchemas';
import { useRecordForm, type RecordForm } from '../records/useRecordForm';
import {
  createBorrowingSchema,
  toBorrowingFields,
  toBorrowingValues,
  type BorrowingValues,
} from './borrowingSchema';

/** What Mark returned, Reopen or Share changes. */
type ActionPatch = Partial<Pick<Borrowing, 'status' | 'sharedWithUserId'>>;

interface BorrowingForm extends RecordForm<BorrowingValues> {
  /** Like `submitForm`, and saves `patch` in the same edit. */
  submitAction: (patch: ActionPatch, onSaved: () => void) => Promise<void>;
}

export function useBorrowingForm(
  borrowing: Borrowing | undefined,
  initialFriendId = '',
): BorrowingForm {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { locale } = usePlatform();
  const today = useAppSelector(selectToday);
  const defaultCurrency =
    useAppSelector(selectLastUsedCurrency) ?? locale.getCurrencyCode();

  const separators = locale.getNumberSeparators();
  const friendIdSchema = createFriendIdSchema(
    store.getState,
    borrowing?.friendId,
  );
  const initialFields: BorrowingFields = borrowing ?? {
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
  const recordForm = useRecordForm({
    resolver: zodResolver(createBorrowingSchema(friendIdSchema, separators)),
    values: toBorrowingValues(initialFields, defaultCurrency, separators),
    saveValues,
  });

  function saveValues(
    values: BorrowingValues,
    patch?: ActionPatch,
  ): Promise<void> {
    const fields = toBorrowingFields(values, separators);
    return dispatch(
      borrowing
        ? updateRecord('borrowing', borrowing.id, { ...fields, ...patch })
        : addBorrowing(fields),
    );
  }

  return {
    ...recordForm,
    submitAction: (patch, onSaved) =>
      recordForm.submitForm(values => saveValues(values, patch).then(onSaved)),
  };
}
