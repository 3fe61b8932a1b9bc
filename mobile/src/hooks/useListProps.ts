import { useMemo } from 'react';
import type { ScrollViewProps } from 'react-native';
import { spacing } from '../theme/metrics';
import { useBottomInset } from './useBottomInset';
import { useScrollEdge } from './useScrollEdge';

/** Gutters, top edge, bottom inset and keyboard behaviour for a list that fills a `Screen`. */
export function useListProps(): ScrollViewProps {
  const paddingBottom = useBottomInset();
  const scrollEdge = useScrollEdge();

  return useMemo(
    () => ({
      ...scrollEdge,
      contentContainerStyle: {
        flexGrow: 1,
        paddingHorizontal: spacing.gutter,
        paddingBottom,
      },
      keyboardDismissMode: 'on-drag',
      keyboardShouldPersistTaps: 'handled',
    }),
    [paddingBottom, scrollEdge],
  );
}
