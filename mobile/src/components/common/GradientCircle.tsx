import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import type { Gradient } from '../../theme/gradients';
import AppText from './AppText';

interface GradientCircleProps {
  gradient: Gradient;
  size: number;
  /** An icon, or initials as a string. */
  children: ReactNode;
}

export default function GradientCircle({
  gradient,
  size,
  children,
}: GradientCircleProps): ReactElement {
  const gradientId = useId();
  const radius = size / 2;

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={gradient[0]} />
            <Stop offset="1" stopColor={gradient[1]} />
          </LinearGradient>
        </Defs>
        <Circle
          cx={radius}
          cy={radius}
          r={radius}
          fill={`url(#${gradientId})`}
        />
      </Svg>
      {typeof children === 'string' ? (
        <AppText
          variant="bodyStrong"
          color="onAccent"
          allowFontScaling={false}
          numberOfLines={1}
          style={{
            fontSize: Math.round(size * 0.35),
            lineHeight: Math.round(size * 0.5),
          }}
        >
          {children}
        </AppText>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
