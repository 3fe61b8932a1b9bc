import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme/metrics';

/** The distance from the bottom of the screen to the bottom of the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom - spacing.sm, spacing.md);
}

/** The distance from the bottom of the screen at which content is clear of the tab bar. */
export function useTabBarInset(): number {
  return useTabBarOffset() + sizes.tabBar + spacing.lg;
}
