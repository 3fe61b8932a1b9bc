import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/metrics';
import { useTabBarInset } from './useTabBarInset';

/** The bottom padding that clears the tab bar in a tab screen, and the home indicator elsewhere. */
export function useBottomInset(): number {
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarInset = useTabBarInset();
  const insets = useSafeAreaInsets();

  return isTabScreen
    ? tabBarInset
    : Math.max(insets.bottom + spacing.sm, spacing.lg);
}
