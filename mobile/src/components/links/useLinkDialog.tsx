import type { ReactElement } from 'react';

import { OFFLINE_MESSAGE } from '../../api/errorMessages';
import { useModalTarget } from '../../hooks/useModalTarget';
import { selectIsOnline } from '../../store/device/deviceSelectors';
import { useAppSelector } from '../../store/hooks';
import type { MenuItem } from '../common/MenuSheet';
import { showErrorToast } from '../common/showToast';
import LinkActionDialog from './LinkActionDialog';
import type { LinkConfirmation } from './linkConfirmations';

interface LinkDialog {
  openDialog: (confirmation: LinkConfirmation) => void;
  /** Returns a menu item that opens the dialog, and that says so when it needs a connection. */
  createMenuItem: (
    icon: MenuItem['icon'],
    confirmation: LinkConfirmation,
  ) => MenuItem;
  dialog: ReactElement | null;
}

export function useLinkDialog(): LinkDialog {
  const isOnline = useAppSelector(selectIsOnline);
  const { target, isVisible, openModal, closeModal } =
    useModalTarget<LinkConfirmation>();

  function openDialog(confirmation: LinkConfirmation): void {
    if (isOnline) {
      openModal(confirmation);
    } else {
      showErrorToast(OFFLINE_MESSAGE);
    }
  }

  return {
    openDialog,
    createMenuItem: (icon, confirmation) => ({
      icon,
      label: confirmation.confirmLabel,
      description: isOnline ? undefined : OFFLINE_MESSAGE,
      isDestructive: isOnline,
      onPress: () => openDialog(confirmation),
    }),
    dialog: target && (
      <LinkActionDialog
        confirmation={target}
        isVisible={isVisible}
        onClose={closeModal}
      />
    ),
  };
}
