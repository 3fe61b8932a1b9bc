import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { ColorRole } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

interface ProgressRingProps {
  /** Clamped to the range 0 to 1. */
  progress: number;
  size: number;
  strokeWidth: number;
  color: ColorRole;
}

/** Fills its parent, and runs clockwise from the top. */
export default function ProgressRing({
  progress,
  size,
  strokeWidth,
  color,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();

  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth,
  };

  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      {progress < 1 && <Circle {...circleProps} stroke={colors.border} />}
      {progress > 0 && (
        <Circle
          {...circleProps}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[
            circumference * Math.min(progress, 1),
            circumference,
          ]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      )}
    </Svg>
  );
}
