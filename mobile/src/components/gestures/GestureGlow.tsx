import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import type { Gradient } from '../../theme/gradients';
import { useTheme } from '../../theme/useTheme';

const SIZE = 820;

interface GestureGlowProps {
  gradient: Gradient;
}

/** Dims the content behind a received gesture. Its controls still take touches, so they must stay legible. */
export default function GestureGlow({
  gradient,
}: GestureGlowProps): ReactElement {
  const { colors } = useTheme();
  const scrimId = useId();
  const glowId = useId();

  return (
    <Svg aria-hidden width={SIZE} height={SIZE} style={styles.glow}>
      <Defs>
        <RadialGradient id={scrimId}>
          <Stop offset="0.5" stopColor={colors.background} stopOpacity={0.72} />
          <Stop offset="1" stopColor={colors.background} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={glowId}>
          <Stop offset="0" stopColor={gradient[0]} stopOpacity={0.5} />
          <Stop offset="0.5" stopColor={gradient[1]} stopOpacity={0.16} />
          <Stop offset="1" stopColor={gradient[1]} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx="50%" cy="50%" r="50%" fill={`url(#${scrimId})`} />
      <Circle cx="50%" cy="50%" r="28%" fill={`url(#${glowId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute' },
});
