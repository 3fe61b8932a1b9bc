import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import DiscardDialog from '../components/common/DiscardDialog';

interface DiscardGuard {
  discardDialog: ReactElement;
  /** Call after a save or a delete, before navigating away. */
  disableGuard: () => void;
}

/** Asks for confirmation before the screen is removed while `isDirty` is true. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const isDisabledRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  const disableGuard = useCallback(() => {
    isDisabledRef.current = true;
  }, []);

  function handleDiscard(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    disableGuard,
    discardDialog: (
      <DiscardDialog
        isVisible={blockedAction !== null}
        onDiscard={handleDiscard}
        onCancel={() => setBlockedAction(null)}
      />
    ),
  };
}
