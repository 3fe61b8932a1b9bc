import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';

import { OFFLINE_MESSAGE } from '../../api/errorMessages';
import { useAsyncPress } from '../../hooks/useAsyncPress';
import { useDoubleTapDetector } from '../../hooks/useDoubleTapDetector';
import { usePlatform } from '../../hooks/usePlatform';
import { selectIsOnline } from '../../store/device/deviceSelectors';
import { useAppSelector } from '../../store/hooks';
import { toneRoles } from '../../theme/colors';
import { opacities, radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { GestureKind } from '../../types/api';
import { announceMessage } from '../common/announceMessage';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import { showErrorToast } from '../common/showToast';
import GestureAnimation from './GestureAnimation';
import { GESTURE_APPEARANCES } from './gestureAppearances';
import { useSendGesture } from './useSendGesture';

const ICON_SIZE = 26;
const ANIMATION_DURATION_MS = 1100;

interface GestureButtonProps {
  friendId: string;
  kind: GestureKind;
  onSent: () => void;
  onError: (error: unknown) => void;
}

export default function GestureButton({
  friendId,
  kind,
  onSent,
  onError,
}: GestureButtonProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = usePlatform();
  const isOnline = useAppSelector(selectIsOnline);
  const [pressCount, setPressCount] = useState(0);
  const { isSent, submitGesture } = useSendGesture(friendId, kind);
  const detectDoubleTap = useDoubleTapDetector();
  const { isPending, handlePress } = useAsyncPress(handleSend);

  const { label, icon, tone, haptic } = GESTURE_APPEARANCES[kind];
  const { fill, foreground } = toneRoles[tone];

  async function handleSend(): Promise<void> {
    if (detectDoubleTap()) {
      return;
    }
    haptics.trigger(haptic);
    setPressCount(count => count + 1);
    try {
      await submitGesture();
      announceMessage('Sent');
      onSent();
    } catch (error) {
      onError(error);
    }
  }

  const glyph = (
    <Icon
      icon={icon}
      size={ICON_SIZE}
      color={isOnline ? foreground : 'textSecondary'}
    />
  );
  const hasStatus = isPending || isSent;

  return (
    <Pressable
      // This Pressable passes its props straight to a native view, without View's mapping of aria props.
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityState={{ busy: isPending }}
      onPress={isOnline ? handlePress : () => showErrorToast(OFFLINE_MESSAGE)}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: isSent ? colors[fill] : colors.surface },
        pressed && styles.pressed,
      ]}
    >
      {pressCount === 0 ? (
        glyph
      ) : (
        <GestureAnimation
          key={pressCount}
          kind={kind}
          size={ICON_SIZE}
          durationMs={ANIMATION_DURATION_MS}
        >
          {glyph}
        </GestureAnimation>
      )}
      <View style={styles.caption}>
        <AppText
          variant="footnoteMedium"
          color={isOnline ? 'text' : 'textSecondary'}
          align="center"
          style={hasStatus && styles.hidden}
        >
          {label}
        </AppText>
        {hasStatus && (
          <View style={styles.status}>
            {isSent && <Icon icon={Check} size={14} />}
            <AppText variant="footnoteMedium">
              {isSent ? 'Sent' : 'Sending…'}
            </AppText>
          </View>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
  },
  caption: { alignSelf: 'stretch' },
  // The label keeps its space under the status, so that the button's height is constant.
  hidden: { opacity: 0 },
  status: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  pressed: { opacity: opacities.pressed },
});
