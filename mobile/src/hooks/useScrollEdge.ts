import { useMemo, useState } from 'react';
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ViewStyle,
} from 'react-native';
import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface ScrollEdgeProps {
  style: ViewStyle;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Props that draw a line along the top of a scroll view while its content is cut off there. */
export function useScrollEdge(): ScrollEdgeProps {
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  const borderTopColor = isScrolled ? colors.separator : 'transparent';

  return useMemo(
    () => ({
      style: { borderTopWidth: 1, borderTopColor },
      onScroll: ({ nativeEvent }) =>
        setIsScrolled(nativeEvent.contentOffset.y > spacing.sm),
    }),
    [borderTopColor],
  );
}
