import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import type { GestureKind } from '../../types/api';
import { GESTURE_APPEARANCES } from './gestureAppearances';
import { GESTURE_MOTIONS } from './gestureMotions';
import MotionView from './MotionView';
import ParticleShape from './ParticleShape';

interface GestureAnimationProps {
  kind: GestureKind;
  /** The size of `children`. Particles are drawn outside it. */
  size: number;
  durationMs: number;
  children: ReactNode;
}

/** Plays once, on mount. */
export default function GestureAnimation({
  kind,
  size,
  durationMs,
  children,
}: GestureAnimationProps): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    // With the system's reduced-motion setting, withTiming jumps to its end value.
    progress.set(
      withTiming(1, { duration: durationMs, easing: Easing.out(Easing.sin) }),
    );
  }, [durationMs, progress]);

  const { iconMotion, particles } = GESTURE_MOTIONS[kind];
  const [color] = GESTURE_APPEARANCES[kind].gradient;

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {particles.map(({ shape, scale, motion }, index) => (
        <MotionView key={index} motion={motion} progress={progress} unit={size}>
          <ParticleShape shape={shape} size={size * scale} color={color} />
        </MotionView>
      ))}
      <MotionView motion={iconMotion} progress={progress} unit={size}>
        {children}
      </MotionView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
