import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { gradients, type Gradient } from '../../theme/gradients';
import { radii } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import GradientCircle from './GradientCircle';
import Icon from './Icon';

const CANVAS_SIZE = 322;
const CENTER = CANVAS_SIZE / 2;
const RINGS = {
  core: { radius: 60, opacity: 1 },
  inner: { radius: 110, opacity: 0.75 },
  outer: { radius: 160, opacity: 0.5 },
};
const MIN_SCALE = 0.5;
/** The window height that the text and buttons around the illustration need. */
const RESERVED_HEIGHT = 300;
const FULL_SCALE_HEIGHT = 830;
const FULL_SCALE_WIDTH = 380;

export type Satellite = {
  ring: 'inner' | 'outer';
  /** Degrees clockwise from the top. */
  angle: number;
  size: number;
} & ({ icon: LucideIcon } | { initials: string; gradient: Gradient });

interface OrbitProps {
  satellites: readonly Satellite[];
}

function getSatelliteFrame({
  ring,
  angle,
  size,
}: Satellite): Record<'left' | 'top' | 'width' | 'height', number> {
  const radians = (angle * Math.PI) / 180;
  return {
    left: CENTER + RINGS[ring].radius * Math.sin(radians) - size / 2,
    top: CENTER - RINGS[ring].radius * Math.cos(radians) - size / 2,
    width: size,
    height: size,
  };
}

export default function Orbit({ satellites }: OrbitProps): ReactElement {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { width, height, fontScale } = useWindowDimensions();
  const glowId = useId();

  const heightScale =
    (height - RESERVED_HEIGHT * fontScale) /
    (FULL_SCALE_HEIGHT - RESERVED_HEIGHT);
  const scale = Math.max(
    MIN_SCALE,
    Math.min(1, heightScale, width / FULL_SCALE_WIDTH),
  );
  // The circles shrink less than the rings, so that their icons and initials stay legible.
  const circleScale = 1 / Math.sqrt(scale);
  const circleStyle = { transform: [{ scale: circleScale }] };
  // A scroll view would clip a satellite that extends above the outer ring.
  const overhang = Math.max(
    0,
    ...satellites.map(
      satellite =>
        (satellite.size * (circleScale - 1)) / 2 -
        getSatelliteFrame(satellite).top,
    ),
  );

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        {
          width: CANVAS_SIZE * scale,
          height: CANVAS_SIZE * scale,
          marginTop: overhang * scale,
        },
      ]}
    >
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <Svg
          width={CANVAS_SIZE}
          height={CANVAS_SIZE}
          style={StyleSheet.absoluteFill}
        >
          <Defs>
            <RadialGradient id={glowId}>
              <Stop offset="0" stopColor={colors.accent} stopOpacity={0.42} />
              <Stop offset="0.6" stopColor={colors.accent} stopOpacity={0.12} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle
            cx={CENTER}
            cy={CENTER}
            r={RINGS.inner.radius}
            fill={`url(#${glowId})`}
          />
          {Object.values(RINGS).map(({ radius, opacity }) => (
            <Circle
              key={radius}
              cx={CENTER}
              cy={CENTER}
              r={radius}
              fill="none"
              stroke={colors.border}
              strokeOpacity={opacity}
            />
          ))}
        </Svg>
        <View style={circleStyle}>
          <GradientCircle gradient={gradients.brand} size={72}>
            <Icon icon={Heart} size={36} color="onAccent" />
          </GradientCircle>
        </View>
        {satellites.map(satellite => (
          <View
            key={`${satellite.ring}-${satellite.angle}`}
            style={[
              styles.satellite,
              getSatelliteFrame(satellite),
              circleStyle,
            ]}
          >
            {'icon' in satellite ? (
              <Icon icon={satellite.icon} color="accentText" />
            ) : (
              <GradientCircle
                gradient={satellite.gradient}
                size={satellite.size}
              >
                {satellite.initials}
              </GradientCircle>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: {
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    canvas: {
      width: CANVAS_SIZE,
      height: CANVAS_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    satellite: {
      position: 'absolute',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.control,
    },
  });
