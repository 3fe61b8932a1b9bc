import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import { LIMITS, type LoveRec } from '../../types/api';
import NavigationHeader from '../common/NavigationHeader';
import Screen from '../common/Screen';
import TextField from '../common/TextField';
import SaveFooter from '../records/SaveFooter';
import DeleteLoveRecButton from './DeleteLoveRecButton';
import LoveRecDetailRows from './LoveRecDetailRows';
import { TYPE_NOUNS } from './loveRecOptions';
import LoveRecSharingBanner from './LoveRecSharingBanner';
import LoveRecSubjectFields from './LoveRecSubjectFields';
import StatusField from './StatusField';
import { useLoveRecForm } from './useLoveRecForm';

interface LoveRecFormProps {
  /** Without it, the form adds a record. */
  loveRec?: LoveRec;
  initialFriendId?: string;
  /** A sync has deleted `loveRec`. */
  isDeleted?: boolean;
}

export default function LoveRecForm({
  loveRec,
  initialFriendId,
  isDeleted = false,
}: LoveRecFormProps): ReactElement {
  const { form, discardDialog, submitForm, closeScreen } = useLoveRecForm(
    loveRec,
    initialFriendId,
  );
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const note = useController({ control, name: 'note' });
  const status = useController({ control, name: 'status' }).field;

  const noun = TYPE_NOUNS[type];
  const storedLoveRec = isDeleted ? undefined : loveRec;

  const header = (
    <NavigationHeader
      variant="close"
      title={`${loveRec ? 'Edit' : 'New'} ${noun}`}
      actions={
        storedLoveRec && (
          <DeleteLoveRecButton
            loveRec={storedLoveRec}
            onConfirmed={closeScreen}
          />
        )
      }
    />
  );

  const footer = (
    <SaveFooter
      noun={noun}
      isDeleted={isDeleted}
      error={form.formState.errors.root?.message}
      onSave={submitForm}
    />
  );

  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      {storedLoveRec && <LoveRecSharingBanner loveRec={storedLoveRec} />}
      <LoveRecSubjectFields control={control} />
      <LoveRecDetailRows
        control={control}
        isStoredShared={Boolean(loveRec?.sharedWithUserId)}
      />
      <TextField
        ref={note.field.ref}
        label="Note"
        placeholder="What makes it good? (optional)"
        multiline
        characterLimit={LIMITS.noteLength}
        value={note.field.value}
        error={note.fieldState.error?.message}
        onChangeText={note.field.onChange}
      />
      <StatusField value={status.value} onChange={status.onChange} />
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.sm },
});
