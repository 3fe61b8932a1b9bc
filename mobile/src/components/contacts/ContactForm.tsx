import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { LIMITS } from '../../types/api';
import Button from '../common/Button';
import FieldError from '../common/FieldError';
import OptionTiles from '../common/OptionTiles';
import TextField from '../common/TextField';
import ContactFormHeader from './ContactFormHeader';
import { CONTACT_TYPE_OPTIONS, MOOD_OPTIONS } from './contactOptions';
import DeleteContactButton from './DeleteContactButton';
import NextReminderHint from './NextReminderHint';
import { useContactForm, type ContactTarget } from './useContactForm';

interface ContactFormProps {
  /** Read once, so that the form keeps its content while its sheet slides out. */
  initialTarget: ContactTarget;
  onDirtyChange: (isDirty: boolean) => void;
  onDone: () => void;
}

export default function ContactForm({
  initialTarget,
  onDirtyChange,
  onDone,
}: ContactFormProps): ReactElement {
  const [target] = useState(initialTarget);
  const { form, submitForm } = useContactForm(target, onDone);
  const { control, formState } = form;
  const { field: dateField } = useController({ control, name: 'localDate' });
  const { errors, isDirty, isSubmitSuccessful } = formState;
  const { friendId, connect } = target;

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  return (
    <View style={styles.form}>
      <ContactFormHeader
        title={connect ? 'Edit contact' : 'Log contact'}
        friendId={friendId}
        date={dateField.value}
        onDateChange={dateField.onChange}
      />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <OptionTiles
            label="How"
            options={CONTACT_TYPE_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="mood"
        render={({ field }) => (
          <OptionTiles
            label="How did it feel?"
            options={MOOD_OPTIONS}
            value={field.value}
            onChange={mood =>
              field.onChange(mood === field.value ? null : mood)
            }
          />
        )}
      />
      <Controller
        control={control}
        name="note"
        render={({ field }) => (
          <TextField
            label="Note"
            placeholder="Anything to remember for next time?"
            multiline
            characterLimit={LIMITS.noteLength}
            value={field.value}
            error={errors.note?.message}
            onChangeText={field.onChange}
          />
        )}
      />
      <View>
        {/* It stays busy while the sheet slides out, so that a second press saves nothing. */}
        <Button
          label="Save"
          isLoading={isSubmitSuccessful}
          onPress={submitForm}
        />
        <FieldError message={errors.root?.message} isCentered />
        <NextReminderHint
          friendId={friendId}
          connectId={connect?.id}
          localDate={dateField.value}
        />
      </View>
      {connect && (
        <DeleteContactButton connectId={connect.id} onDeleted={onDone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});
