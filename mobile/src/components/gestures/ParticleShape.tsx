import Heart from 'lucide-react-native/icons/heart';
import Sparkle from 'lucide-react-native/icons/sparkle';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Particle } from './gestureMotions';

interface ParticleShapeProps {
  shape: Particle['shape'];
  size: number;
  color: string;
}

export default function ParticleShape({
  shape,
  size,
  color,
}: ParticleShapeProps): ReactElement {
  switch (shape) {
    case 'heart':
      return <Heart size={size} color={color} fill={color} />;
    case 'sparkle':
      return <Sparkle size={size} color={color} fill={color} strokeWidth={1} />;
    case 'ring':
      return (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Circle
            cx={12}
            cy={12}
            r={11.5}
            fill="none"
            stroke={color}
            strokeWidth={0.4}
          />
        </Svg>
      );
    case 'arc':
      return (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d="M6.5 2.5a11 11 0 0 0 0 19"
            fill="none"
            stroke={color}
            strokeWidth={1.4}
            strokeLinecap="round"
          />
        </Svg>
      );
  }
}
