import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import IconButton from '../components/common/IconButton';
import LargeHeader from '../components/common/LargeHeader';
import Screen from '../components/common/Screen';
import LogPromptBanner from '../components/contacts/LogPromptBanner';
import UpcomingDatesSection from '../components/dates/UpcomingDatesSection';
import FriendTray from '../components/home/FriendTray';
import NoFriendsState from '../components/home/NoFriendsState';
import NotificationPermissionBanner from '../components/home/NotificationPermissionBanner';
import ReachOutSection from '../components/home/ReachOutSection';
import SyncIssuesBanner from '../components/home/SyncIssuesBanner';
import SyncStatusLine from '../components/home/SyncStatusLine';
import { useReachOutActions } from '../components/home/useReachOutActions';
import FirstSyncState from '../components/sync/FirstSyncState';
import { useAsyncPress } from '../hooks/useAsyncPress';
import { useListProps } from '../hooks/useListProps';
import { selectHomeContent } from '../store/home/homeSelectors';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { requestSync } from '../store/sync/syncThunks';
import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import type { TabScreenProps } from '../types/navigation';

export default function HomeScreen({
  navigation,
}: TabScreenProps<'Home'>): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const listProps = useListProps();
  const content = useAppSelector(selectHomeContent);
  const { actions, sheets } = useReachOutActions();
  const refresh = useAsyncPress(() => dispatch(requestSync()));

  const headerActions = (
    <>
      <IconButton
        icon={Plus}
        label="Add friend"
        onPress={() => navigation.navigate('FriendEdit')}
      />
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={<LargeHeader actions={headerActions} />}
    >
      <ScrollView
        {...listProps}
        contentContainerStyle={[
          listProps.contentContainerStyle,
          styles.content,
        ]}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isPending}
            onRefresh={refresh.handlePress}
            tintColor={colors.accentText}
            colors={[colors.accentText]}
            progressBackgroundColor={colors.surface}
          />
        }
      >
        {content !== 'firstSync' && <SyncStatusLine />}
        <LogPromptBanner />
        <SyncIssuesBanner />
        <NotificationPermissionBanner />
        {content === 'firstSync' && <FirstSyncState />}
        {content === 'noFriends' && <NoFriendsState />}
        {content === 'friends' && (
          <View>
            <FriendTray onFriendPress={actions.openFriend} />
            <ReachOutSection actions={actions} />
            <UpcomingDatesSection />
          </View>
        )}
      </ScrollView>
      {sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
