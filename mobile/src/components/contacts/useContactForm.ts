import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { getContactTime } from '../../domain/contacts';
import { getFirstName } from '../../domain/names';
import { usePlatform } from '../../hooks/usePlatform';
import {
  logContact,
  undoLogContact,
} from '../../store/contacts/contactLogThunks';
import { selectToday } from '../../store/device/deviceSelectors';
import { selectFriendById } from '../../store/friends/friendSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateRecord } from '../../store/records/recordThunks';
import { RecordNotFoundError } from '../../sync/localEdits';
import type { Connect } from '../../types/api';
import { CONTACT_TYPES } from '../../types/enumValues';
import { showToast } from '../common/showToast';
import { noteSchema } from '../records/fieldSchemas';
import { SAVE_FAILED_MESSAGE } from '../records/useSaveEdit';
import { useUndoAction } from '../records/useUndoAction';

const contactSchema = z.object({
  localDate: z.string(),
  type: z.enum(CONTACT_TYPES),
  mood: z.number().nullable(),
  note: noteSchema,
});

export type ContactValues = z.infer<typeof contactSchema>;

export interface ContactTarget {
  friendId: string;
  /** The contact to edit. Without it, the form logs a new one. */
  connect?: Connect;
  initialType?: Connect['type'];
}

interface ContactForm {
  form: UseFormReturn<ContactValues>;
  /** Never rejects: a failure becomes the form's root error. */
  submitForm: () => Promise<void>;
}

export function useContactForm(
  { friendId, connect, initialType = 'call' }: ContactTarget,
  onSaved: () => void,
): ContactForm {
  const dispatch = useAppDispatch();
  const { clock, crashReporter, haptics } = usePlatform();
  const createUndoAction = useUndoAction();
  const today = useAppSelector(selectToday);
  const friend = useAppSelector(state => selectFriendById(state, friendId));
  const form = useForm({
    resolver: zodResolver(contactSchema),
    defaultValues: {
      localDate: connect?.localDate ?? today,
      type: connect?.type ?? initialType,
      mood: connect?.mood ?? null,
      note: connect?.note ?? '',
    },
  });
  const { dirtyFields } = form.formState;

  async function createContact({
    localDate,
    ...fields
  }: ContactValues): Promise<void> {
    if (!friend) {
      throw new RecordNotFoundError('friend', friendId);
    }
    const loggedContact = await dispatch(
      logContact({
        friendId,
        ...fields,
        ...getContactTime(localDate, clock.getNow()),
      }),
    );
    showToast(`Logged with ${getFirstName(friend.name)}`, [
      createUndoAction(undoLogContact(loggedContact)),
    ]);
  }

  function updateContact(
    connectId: string,
    values: ContactValues,
  ): Promise<void> {
    return dispatch(
      updateRecord('connect', connectId, {
        ...(dirtyFields.localDate &&
          getContactTime(values.localDate, clock.getNow())),
        ...(dirtyFields.type && { type: values.type }),
        ...(dirtyFields.mood && { mood: values.mood }),
        ...(dirtyFields.note && { note: values.note }),
      }),
    );
  }

  async function saveContact(values: ContactValues): Promise<void> {
    try {
      await (connect
        ? updateContact(connect.id, values)
        : createContact(values));
      haptics.trigger('success');
      onSaved();
    } catch (error) {
      if (error instanceof RecordNotFoundError) {
        form.setError('root', {
          message: `This ${friend ? 'contact' : 'friend'} was deleted on another device. Copy your note to keep it.`,
        });
      } else {
        crashReporter.reportError(error, 'saveContact');
        form.setError('root', { message: SAVE_FAILED_MESSAGE });
      }
    }
  }

  return { form, submitForm: form.handleSubmit(saveContact) };
}
