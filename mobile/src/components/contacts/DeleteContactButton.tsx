import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePlatform } from '../../hooks/usePlatform';
import { useAppDispatch } from '../../store/hooks';
import { deleteRecord } from '../../store/records/recordThunks';
import Button from '../common/Button';
import ConfirmDialog from '../common/ConfirmDialog';
import { showToast } from '../common/showToast';

interface DeleteContactButtonProps {
  connectId: string;
  onDeleted: () => void;
}

export default function DeleteContactButton({
  connectId,
  onDeleted,
}: DeleteContactButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const { crashReporter } = usePlatform();
  const [isConfirming, setIsConfirming] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function openDialog(): void {
    setErrorMessage(null);
    setIsConfirming(true);
  }

  async function handleDelete(): Promise<void> {
    try {
      await dispatch(deleteRecord('connect', connectId));
      setIsConfirming(false);
      onDeleted();
      showToast('Contact deleted');
    } catch (error) {
      crashReporter.reportError(error, 'deleteContact');
      setErrorMessage('Couldn’t delete it. Try again.');
    }
  }

  return (
    <View>
      <Button
        label="Delete contact"
        variant="danger"
        size="medium"
        onPress={openDialog}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete this contact?"
        message="It leaves the log on all your devices, along with its note."
        confirmLabel="Delete"
        isDestructive
        error={errorMessage}
        onConfirm={handleDelete}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}
