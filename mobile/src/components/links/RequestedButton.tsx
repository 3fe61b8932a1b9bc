import type { ReactElement } from 'react';

import type { Friend } from '../../types/api';
import Button from '../common/Button';
import { getCancelRequestConfirmation } from './linkConfirmations';
import { useLinkDialog } from './useLinkDialog';

interface RequestedButtonProps {
  friend: Friend;
  requestId: string;
}

export default function RequestedButton({
  friend,
  requestId,
}: RequestedButtonProps): ReactElement {
  const { openDialog, dialog } = useLinkDialog();

  return (
    <>
      <Button
        label="Requested"
        accessibilityLabel={`Requested to link with ${friend.name}`}
        variant="muted"
        size="small"
        onPress={() =>
          openDialog(getCancelRequestConfirmation(friend, requestId))
        }
      />
      {dialog}
    </>
  );
}
