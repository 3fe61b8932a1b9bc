import { useId, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { getAvatarGradient } from '../../theme/gradients';

const HEIGHT = 230;

interface FriendGlowProps {
  friendId: string;
  isVisible: boolean;
}

export default function FriendGlow({
  friendId,
  isVisible,
}: FriendGlowProps): ReactElement {
  const gradientId = useId();
  const fadeStyle = useAnimatedStyle(
    () => ({ opacity: withTiming(isVisible ? 1 : 0) }),
    [isVisible],
  );
  const [color] = getAvatarGradient(friendId);

  return (
    <Animated.View style={fadeStyle}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={15}
            cy={0}
            fx={15}
            fy={0}
            r={90}
          >
            <Stop offset="0" stopColor={color} stopOpacity={0.34} />
            <Stop offset="0.55" stopColor={color} stopOpacity={0.13} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}
