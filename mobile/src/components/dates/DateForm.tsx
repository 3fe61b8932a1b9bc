import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { selectFriendById } from '../../store/friends/friendSelectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import type { SpecialDate } from '../../types/api';
import FieldError from '../common/FieldError';
import NavigationHeader from '../common/NavigationHeader';
import OptionTiles from '../common/OptionTiles';
import PickerRow from '../common/PickerRow';
import RowGroup from '../common/RowGroup';
import Screen from '../common/Screen';
import TextField from '../common/TextField';
import DeleteRecordButton from '../records/DeleteRecordButton';
import SaveFooter from '../records/SaveFooter';
import CalendarFields from './CalendarFields';
import { KIND_OPTIONS, REMINDER_OPTIONS } from './dateOptions';
import DateReminderHint from './DateReminderHint';
import { getCalendarIssue, toDateFields } from './dateSchema';
import { useDateForm, type InitialDateValues } from './useDateForm';

const LABEL_PLACEHOLDERS: Record<SpecialDate['kind'], string> = {
  birthday: 'Optional',
  friendiversary: 'Optional, like “The day we met”',
  other: 'Wedding day, name day…',
};

interface DateFormProps {
  /** Without it, the form adds a date. */
  specialDate?: SpecialDate;
  initialValues?: InitialDateValues;
  /** A sync has deleted `specialDate`. */
  isDeleted?: boolean;
}

export default function DateForm({
  specialDate,
  initialValues,
  isDeleted = false,
}: DateFormProps): ReactElement {
  const { form, discardDialog, submitForm, closeScreen } = useDateForm(
    specialDate,
    initialValues,
  );
  const { control } = form;
  const kind = useController({
    control,
    name: 'kind',
    rules: { deps: 'yearText' },
  });
  const label = useController({ control, name: 'label' });
  const leadDays = useController({ control, name: 'leadDays' });
  const fields = toDateFields(form.watch());
  const friend = useAppSelector(state =>
    selectFriendById(state, fields.friendId),
  );

  const header = (
    <NavigationHeader
      variant="close"
      title={specialDate ? 'Edit date' : 'New date'}
      actions={
        specialDate &&
        !isDeleted && (
          <DeleteRecordButton
            entity="specialDate"
            id={specialDate.id}
            noun="date"
            message="Its reminders stop too. This can’t be undone."
            onConfirmed={closeScreen}
          />
        )
      }
    />
  );

  const footer = (
    <SaveFooter
      noun="date"
      isDeleted={isDeleted}
      error={form.formState.errors.root?.message}
      onSave={submitForm}
    />
  );

  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      <View>
        <OptionTiles
          label="Occasion"
          isLabelHidden
          options={KIND_OPTIONS}
          value={kind.field.value}
          onChange={kind.field.onChange}
        />
        <FieldError message={kind.fieldState.error?.message} />
      </View>
      <CalendarFields
        control={control}
        isFriendLocked={specialDate !== undefined}
      />
      <TextField
        ref={label.field.ref}
        label="Label"
        placeholder={LABEL_PLACEHOLDERS[fields.kind]}
        value={label.field.value}
        error={label.fieldState.error?.message}
        onChangeText={label.field.onChange}
      />
      <View>
        <RowGroup>
          <PickerRow
            icon={BellRing}
            label="Remind me"
            options={REMINDER_OPTIONS}
            value={leadDays.field.value}
            onChange={leadDays.field.onChange}
          />
        </RowGroup>
        {friend && !isDeleted && !getCalendarIssue(fields) && (
          <DateReminderHint
            visibleDate={{
              ...fields,
              id: specialDate?.id ?? '',
              friend,
              isShared: false,
            }}
          />
        )}
      </View>
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
});
