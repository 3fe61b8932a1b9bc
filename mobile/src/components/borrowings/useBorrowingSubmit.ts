import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { addBorrowing } from '../../store/borrowings/borrowingThunks';
import { useAppDispatch, usePlatform } from '../../store/hooks';
import { updateRecord } from '../../store/records/recordThunks';
import type { Borrowing } from '../../types/api';
import { toBorrowingFields, type BorrowingValues } from './borrowingSchema';

/** What an action such as Mark returned or Share changes, besides the form's values. */
type ActionPatch = Partial<Pick<Borrowing, 'status' | 'sharedWithUserId'>>;

/** Resolves with whether the borrowing was saved. A failure becomes one of the form's errors. */
type SubmitBorrowing = (patch?: ActionPatch) => Promise<boolean>;

export function useBorrowingSubmit(
  form: UseFormReturn<BorrowingValues>,
  borrowing: Borrowing | undefined,
  onSaved: () => void,
): SubmitBorrowing {
  const dispatch = useAppDispatch();
  const { crashReporter, haptics, locale } = usePlatform();

  async function saveValues(
    values: BorrowingValues,
    patch?: ActionPatch,
  ): Promise<boolean> {
    try {
      const fields = toBorrowingFields(values, locale.getNumberSeparators());
      await dispatch(
        borrowing
          ? updateRecord('borrowing', borrowing.id, { ...fields, ...patch })
          : addBorrowing(fields),
      );
    } catch (error) {
      crashReporter.reportError(error, 'saveBorrowing');
      form.setError('root', { message: 'Couldn’t save. Try again.' });
      return false;
    }
    haptics.trigger('success');
    onSaved();
    return true;
  }

  return async patch => {
    // The keyboard would cover the error of a row. An invalid input takes the focus again.
    Keyboard.dismiss();
    let isSaved = false;
    await form.handleSubmit(async values => {
      isSaved = await saveValues(values, patch);
    })();
    return isSaved;
  };
}
