import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { LIMITS } from '../../types/api';
import TextField from '../common/TextField';
import type { BorrowingValues } from './borrowingSchema';

interface BorrowingNoteFieldProps {
  control: Control<BorrowingValues>;
  /** The first name of the friend who gets a copy of the note, or null when it is private. */
  recipientName: string | null;
}

export default function BorrowingNoteField({
  control,
  recipientName,
}: BorrowingNoteFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'note' });

  return (
    <TextField
      ref={field.ref}
      label={recipientName ? `Note, shared with ${recipientName}` : 'Note'}
      placeholder="What was it for? (optional)"
      value={field.value}
      error={fieldState.error?.message}
      characterLimit={LIMITS.noteLength}
      multiline
      onChangeText={field.onChange}
    />
  );
}
