import Heart from 'lucide-react-native/icons/heart';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorCode } from '../../api/ApiError';
import { getErrorMessage, OFFLINE_MESSAGE } from '../../api/errorMessages';
import { getFirstName } from '../../domain/names';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { selectIsOnline } from '../../store/device/deviceSelectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import type { Friend, GestureKind } from '../../types/api';
import { announceMessage } from '../common/announceMessage';
import Hint from '../common/Hint';
import { showErrorToast } from '../common/showToast';
import GestureButton from './GestureButton';

const GESTURE_KINDS: GestureKind[] = ['hug', 'love_surge', 'thinking_of_you'];

interface GestureButtonsProps {
  friend: Friend;
}

/** Renders nothing unless `friend` is linked. */
export default function GestureButtons({
  friend,
}: GestureButtonsProps): ReactElement | null {
  const isOnline = useAppSelector(selectIsOnline);
  const isLargeText = useIsLargeText();
  const [isAtLimit, setIsAtLimit] = useState(false);

  const firstName = getFirstName(friend.name);
  const limitMessage = `That’s plenty of love for one day. You can send ${firstName} more later.`;

  function handleError(error: unknown): void {
    if (getErrorCode(error) === 'gesture_limit_reached') {
      setIsAtLimit(true);
      announceMessage(limitMessage);
    } else {
      showErrorToast(
        getErrorMessage(error, {
          not_linked: `You and ${firstName} are no longer linked.`,
        }),
      );
    }
  }

  if (friend.linkedUserId === null) {
    return null;
  }

  return (
    <View>
      <View style={[styles.buttons, !isLargeText && styles.row]}>
        {GESTURE_KINDS.map(kind => (
          <View key={kind} style={!isLargeText && styles.cell}>
            <GestureButton
              friendId={friend.id}
              kind={kind}
              onSent={() => setIsAtLimit(false)}
              onError={handleError}
            />
          </View>
        ))}
      </View>
      {!isOnline && <Hint icon={CloudOff} text={OFFLINE_MESSAGE} />}
      {isOnline && isAtLimit && (
        <Hint icon={Heart} iconColor="danger" text={limitMessage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
