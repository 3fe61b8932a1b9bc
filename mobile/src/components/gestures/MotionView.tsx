import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import type { Motion } from './gestureMotions';

interface MotionViewProps {
  motion: Motion;
  /** Runs from 0 to 1. */
  progress: SharedValue<number>;
  /** The points that one unit of `motion.x` and `motion.y` stands for. */
  unit: number;
  children: ReactNode;
}

export default function MotionView({
  motion,
  progress,
  unit,
  children,
}: MotionViewProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const fraction = interpolate(progress.get(), motion.range, [0, 1], 'clamp');
    const getValue = (keyframes: number[] | undefined, defaultValue: number) =>
      keyframes
        ? interpolate(
            fraction * (keyframes.length - 1),
            keyframes.map((_, index) => index),
            keyframes,
          )
        : defaultValue;

    return {
      opacity: getValue(motion.opacity, 1),
      transform: [
        { translateX: getValue(motion.x, 0) * unit },
        { translateY: getValue(motion.y, 0) * unit },
        { rotate: `${getValue(motion.degrees, 0)}deg` },
        { scaleX: getValue(motion.scaleX, 1) },
        { scaleY: getValue(motion.scaleY, 1) },
      ],
    };
  });

  return (
    <Animated.View style={[styles.layer, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
