import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
  ReduceMotion,
} from 'react-native-reanimated';

import { usePlatform } from '../../hooks/usePlatform';
import { selectFriendName } from '../../store/friends/friendSelectors';
import { playbackEnded } from '../../store/gestures/gesturePlaybackSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { radii, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import type { Gesture } from '../../types/api';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import GradientCircle from '../common/GradientCircle';
import Icon from '../common/Icon';
import { useAnnouncement } from '../common/useAnnouncement';
import { useEventText } from '../inbox/useEventText';
import GestureAnimation from './GestureAnimation';
import { GESTURE_APPEARANCES } from './gestureAppearances';
import GestureGlow from './GestureGlow';

const CIRCLE_SIZE = 104;
const FADE_DURATION_MS = 220;
const ANIMATION_DURATION_MS = 2200;

interface ReceivedGestureProps {
  gesture: Gesture;
}

/** Plays once, on mount, and then ends the playback. */
export default function ReceivedGesture({
  gesture,
}: ReceivedGestureProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();
  const { haptics } = usePlatform();
  const friendName = useAppSelector(state =>
    selectFriendName(state, gesture.friendId),
  );
  const { title, body } = useEventText({ entity: 'gesture', record: gesture });
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  const { icon, gradient, haptic } = GESTURE_APPEARANCES[gesture.kind];

  useEffect(() => {
    haptics.trigger(haptic);
    // A fade is not motion. Under ReduceMotion.System the sequence would skip to its end and show nothing.
    const fade = { duration: FADE_DURATION_MS };
    opacity.set(
      withSequence(
        ReduceMotion.Never,
        withTiming(1, fade),
        withDelay(ANIMATION_DURATION_MS, withTiming(0, fade)),
      ),
    );
    const timer = setTimeout(
      () => dispatch(playbackEnded()),
      ANIMATION_DURATION_MS + 2 * FADE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, haptic, haptics, opacity]);

  useAnnouncement(title);

  return (
    <Animated.View
      role="status"
      aria-label={title}
      style={[styles.overlay, fadeStyle]}
    >
      <View style={styles.stage}>
        <GestureGlow gradient={gradient} />
        <GestureAnimation
          kind={gesture.kind}
          size={CIRCLE_SIZE}
          durationMs={ANIMATION_DURATION_MS}
        >
          <GradientCircle gradient={gradient} size={CIRCLE_SIZE}>
            <Icon icon={icon} size={CIRCLE_SIZE / 2} color="onAccent" />
          </GradientCircle>
        </GestureAnimation>
      </View>
      <View style={styles.caption}>
        <Avatar id={gesture.friendId} name={friendName} />
        <View style={styles.texts}>
          <AppText variant="headline" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {body}
          </AppText>
        </View>
      </View>
    </Animated.View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    overlay: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 48,
      padding: spacing.gutter,
      overflow: 'hidden',
      pointerEvents: 'none',
    },
    stage: { alignItems: 'center', justifyContent: 'center' },
    caption: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      maxWidth: '100%',
      padding: spacing.sm,
      paddingRight: spacing.xl,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.sheet,
      backgroundColor: colors.floating,
      boxShadow: `0 6px 20px ${colors.shadow}`,
    },
    texts: { flexShrink: 1 },
  });
