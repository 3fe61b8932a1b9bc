import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { formatCount } from '../../domain/text';
import { usePlatform } from '../../hooks/usePlatform';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { forceSignOut, signOut } from '../../store/session/sessionThunks';
import {
  selectFailedChanges,
  selectUnsentCount,
} from '../../store/sync/syncSelectors';
import ConfirmDialog from '../common/ConfirmDialog';

interface SignOutDialogProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Confirms the sign-out, and confirms again if a change could not be sent. */
export default function SignOutDialog({
  isVisible,
  onClose,
}: SignOutDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { crashReporter } = usePlatform();
  const failedCount = useAppSelector(selectFailedChanges).length;
  const unsyncedCount = useAppSelector(selectUnsentCount) + failedCount;
  const [isSignOutRefused, setIsSignOutRefused] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const isWarning = isSignOutRefused && unsyncedCount > 0;

  async function handleConfirm(): Promise<void> {
    try {
      if (isWarning) {
        await dispatch(forceSignOut());
      } else {
        const { isSignedOut } = await dispatch(signOut());
        setIsSignOutRefused(!isSignedOut);
      }
    } catch (error) {
      crashReporter.reportError(error, 'signOut');
      setErrorMessage(getErrorMessage(error));
    }
  }

  function handleClose(): void {
    onClose();
    setIsSignOutRefused(false);
    setErrorMessage(null);
  }

  function openScreen(name: 'SyncIssues' | 'Backup'): void {
    handleClose();
    navigation.navigate(name);
  }

  const confirmationProps = {
    title: 'Sign out?',
    message:
      'Your friends and notes stay in your account. They’re removed from this phone, and its reminders stop.',
    confirmLabel: 'Sign out',
  };
  const warningProps = {
    title: `${formatCount(unsyncedCount, 'change isn’t', 'changes aren’t')} synced`,
    message: 'Signing out now erases what hasn’t reached your account.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    // An export holds unsent changes, but no failed ones.
    alternative:
      failedCount > 0
        ? { label: 'Review changes', onPress: () => openScreen('SyncIssues') }
        : { label: 'Export first', onPress: () => openScreen('Backup') },
  };

  return (
    <ConfirmDialog
      {...(isWarning ? warningProps : confirmationProps)}
      isVisible={isVisible}
      isDestructive
      error={errorMessage}
      onConfirm={handleConfirm}
      onCancel={handleClose}
    />
  );
}
