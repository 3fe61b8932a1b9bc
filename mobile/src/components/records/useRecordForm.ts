import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  useForm,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePlatform } from '../../store/hooks';

interface RecordFormOptions<Values extends FieldValues> {
  resolver: Resolver<Values>;
  /** An input that the member has not changed follows these, so a save does not revert another device's edit. */
  values: Values;
  saveValues: (values: Values) => Promise<unknown>;
}

export interface RecordForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  discardDialog: ReactNode;
  /** Validates, saves and closes the screen. A failed save becomes the form's root error. */
  submitForm: () => Promise<void>;
  /** Leaves without the discard dialog. */
  closeScreen: () => void;
}

/** The form of a screen that adds or edits one record. */
export function useRecordForm<Values extends FieldValues>({
  resolver,
  values,
  saveValues,
}: RecordFormOptions<Values>): RecordForm<Values> {
  const navigation = useNavigation();
  const { crashReporter, haptics } = usePlatform();
  const form = useForm({
    resolver,
    values,
    resetOptions: {
      keepDirtyValues: true,
      keepErrors: true,
      keepIsSubmitted: true,
    },
  });
  const { discardDialog, disableGuard } = useDiscardGuard(
    form.formState.isDirty,
  );

  function closeScreen(): void {
    disableGuard();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit(async validValues => {
    try {
      await saveValues(validValues);
    } catch (error) {
      crashReporter.reportError(error, 'saveRecord');
      form.setError('root', { message: 'Couldn’t save. Try again.' });
      return;
    }
    haptics.trigger('success');
    closeScreen();
  });

  return { form, discardDialog, submitForm: () => submitForm(), closeScreen };
}
