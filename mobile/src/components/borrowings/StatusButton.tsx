import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { updateRecord } from '../../store/records/recordThunks';
import type { Borrowing } from '../../types/api';
import Button from '../common/Button';
import { showToast } from '../common/showToast';
import { useUndoAction } from '../contacts/useUndoAction';

const STATUS_CHANGES = {
  open: {
    label: 'Mark returned',
    nextStatus: 'returned',
    message: 'Marked returned',
  },
  returned: { label: 'Reopen', nextStatus: 'open', message: 'Reopened' },
} as const;

interface StatusButtonProps {
  borrowing: Borrowing;
  /** Resolves with whether the change was saved. */
  onChange: (status: Borrowing['status']) => Promise<boolean>;
  style: StyleProp<ViewStyle>;
}

export default function StatusButton({
  borrowing: { id, status },
  onChange,
  style,
}: StatusButtonProps): ReactElement {
  const createUndoAction = useUndoAction();
  const { label, nextStatus, message } = STATUS_CHANGES[status];

  async function changeStatus(): Promise<void> {
    if (await onChange(nextStatus)) {
      showToast(message, [
        createUndoAction(updateRecord('borrowing', id, { status })),
      ]);
    }
  }

  return (
    <Button
      label={label}
      variant="secondary"
      style={style}
      onPress={changeStatus}
    />
  );
}
