import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import ScrollFade from '../components/common/ScrollFade';
import { useTabBarOffset } from '../hooks/useTabBarInset';
import { useAppSelector } from '../store/hooks';
import { selectUnreadInboxCount } from '../store/inbox/inboxSelectors';
import { radii, sizes, spacing } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/useThemedStyles';
import type { TabParamList } from '../types/navigation';
import TabBarItem from './TabBarItem';

const MAX_BAR_WIDTH = 350;
// iOS has no trait for `tab` or `tablist`. VoiceOver reads the children of a `tabbar` as tabs.
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Home: House,
  Friends: UsersRound,
  Borrowings: ArrowLeftRight,
  Inbox,
};

export default function TabBar({
  state,
  navigation,
}: BottomTabBarProps): ReactElement | null {
  const styles = useThemedStyles(createStyles);
  const bottom = useTabBarOffset();
  const { width: windowWidth } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const inboxBadgeCount = useAppSelector(selectUnreadInboxCount);
  const width = Math.min(MAX_BAR_WIDTH, windowWidth - 2 * spacing.md);

  const handlePress = (route: { key: string; name: string }) => {
    // `useScrollToTop` listens for this event.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  };

  if (isKeyboardVisible) {
    return null;
  }

  return (
    <>
      <View style={[styles.base, { height: bottom + sizes.tabBar / 2 }]}>
        <ScrollFade height={sizes.tabBar / 2 + spacing.lg} />
      </View>
      <View
        accessibilityRole={BAR_ROLE}
        style={[styles.bar, { bottom, width }]}
      >
        {state.routes.map((route, index) => (
          <TabBarItem
            key={route.key}
            label={route.name}
            icon={TAB_ICONS[route.name as keyof TabParamList]}
            isSelected={index === state.index}
            badgeCount={route.name === 'Inbox' ? inboxBadgeCount : 0}
            onPress={() => handlePress(route)}
          />
        ))}
      </View>
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // Covers the content that scrolls below the bar.
    base: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      backgroundColor: colors.background,
    },
    bar: {
      position: 'absolute',
      alignSelf: 'center',
      flexDirection: 'row',
      justifyContent: 'space-between',
      height: sizes.tabBar,
      padding: 5,
      borderWidth: 1,
      borderRadius: radii.full,
      borderColor: colors.border,
      backgroundColor: colors.floating,
      boxShadow: `0 8px 24px ${colors.shadow}`,
    },
  });
