import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { capitalizeText } from '../../domain/text';
import { deleteRecord } from '../../store/records/recordThunks';
import type { WritableEntity } from '../../types/records';
import ConfirmDialog from '../common/ConfirmDialog';
import IconButton from '../common/IconButton';
import { useSaveEdit } from './useSaveEdit';

const PARTICIPLES = { Delete: 'deleted', Withdraw: 'withdrawn' };

interface DeleteRecordButtonProps {
  entity: WritableEntity;
  id: string;
  /** The record's name on screen, such as "date". */
  noun: string;
  verb?: keyof typeof PARTICIPLES;
  message: string;
  /** Called before the deletion, so that the screen never shows its record as deleted elsewhere. */
  onConfirmed: () => void;
}

export default function DeleteRecordButton({
  entity,
  id,
  noun,
  verb = 'Delete',
  message,
  onConfirmed,
}: DeleteRecordButtonProps): ReactElement {
  const saveEdit = useSaveEdit('deleteRecord');
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function handleConfirm(): Promise<void> {
    setIsDialogVisible(false);
    onConfirmed();
    return saveEdit(deleteRecord(entity, id), {
      successMessage: `${capitalizeText(noun)} ${PARTICIPLES[verb]}`,
      failureMessage: 'Couldn’t delete that. Try again.',
    });
  }

  return (
    <>
      <IconButton
        icon={Trash2}
        label={`${verb} ${noun}`}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={`${verb} this ${noun}?`}
        message={message}
        confirmLabel={verb}
        isDestructive
        onConfirm={handleConfirm}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
