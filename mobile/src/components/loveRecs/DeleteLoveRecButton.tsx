import type { ReactElement } from 'react';

import { getLoveRecSharing } from '../../domain/loveRecs';
import { useFirstName } from '../../hooks/useFirstName';
import type { LoveRec } from '../../types/api';
import DeleteRecordButton from '../records/DeleteRecordButton';
import { TYPE_NOUNS } from './loveRecOptions';

interface DeleteLoveRecButtonProps {
  loveRec: LoveRec;
  onConfirmed: () => void;
}

export default function DeleteLoveRecButton({
  loveRec,
  onConfirmed,
}: DeleteLoveRecButtonProps): ReactElement {
  const firstName = useFirstName(loveRec.friendId);

  const sharing = getLoveRecSharing(loveRec);

  return (
    <DeleteRecordButton
      entity="loveRec"
      id={loveRec.id}
      noun={TYPE_NOUNS[loveRec.type]}
      message={
        sharing === 'sent' || sharing === 'received'
          ? `Only your copy goes. ${firstName} keeps theirs, marked unlinked.`
          : 'This can’t be undone.'
      }
      onConfirmed={onConfirmed}
    />
  );
}
