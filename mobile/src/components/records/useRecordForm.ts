import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  useForm,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePlatform } from '../../hooks/usePlatform';
import { SAVE_FAILED_MESSAGE } from './useSaveEdit';

type SaveValues<Values> = (values: Values) => Promise<unknown>;

/** `Values` are the inputs, and `ValidValues` are the output of the schema. */
interface RecordFormOptions<Values extends FieldValues, ValidValues> {
  resolver: Resolver<Values, unknown, ValidValues>;
  /** An input that the member has not changed follows these, so a save does not revert another device's edit. */
  values: Values;
  saveValues: SaveValues<ValidValues>;
  /** A sync has deleted the record, so the screen closes without the discard dialog. */
  isDeleted?: boolean;
  /** Defaults to `navigation.goBack`. */
  navigateAfterSave?: () => void;
}

export interface RecordForm<Values extends FieldValues, ValidValues = Values> {
  form: UseFormReturn<Values, unknown, ValidValues>;
  discardDialog: ReactNode;
  /** Validates, calls `save` (by default `saveValues`) and closes the screen. A failed save becomes the form's root error. */
  submitForm: (save?: SaveValues<ValidValues>) => Promise<void>;
  /** Leaves without the discard dialog. */
  closeScreen: () => void;
  /** Call it before leaving the screen in any other way. */
  disableGuard: () => void;
}

/** The form of a screen that adds or edits one record. */
export function useRecordForm<
  Values extends FieldValues,
  ValidValues = Values,
>({
  resolver,
  values,
  saveValues,
  isDeleted = false,
  navigateAfterSave,
}: RecordFormOptions<Values, ValidValues>): RecordForm<Values, ValidValues> {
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
    form.formState.isDirty && !isDeleted,
  );

  function closeScreen(): void {
    disableGuard();
    navigation.goBack();
  }

  function submitForm(save = saveValues): Promise<void> {
    // The keyboard can cover the error of a row.
    Keyboard.dismiss();
    return form.handleSubmit(async validValues => {
      try {
        await save(validValues);
      } catch (error) {
        crashReporter.reportError(error, 'saveRecord');
        form.setError('root', { message: SAVE_FAILED_MESSAGE });
        return;
      }
      haptics.trigger('success');
      disableGuard();
      if (navigateAfterSave) {
        navigateAfterSave();
      } else {
        navigation.goBack();
      }
    })();
  }

  return { form, discardDialog, submitForm, closeScreen, disableGuard };
}
