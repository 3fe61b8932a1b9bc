import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePlatform } from '../hooks/usePlatform';
import type { RootStackScreenProps } from '../types/navigation';

/**
 * Opens the screen of each pressed notification. Call it from a screen that
 * requires a session: a cold-start press is delivered on subscription.
 */
export function useNotificationNavigation(): void {
  const navigation =
    useNavigation<RootStackScreenProps<'Tabs'>['navigation']>();
  const { localNotifications } = usePlatform();

  useEffect(
    () =>
      localNotifications.onPress(target => {
        switch (target.screen) {
          case 'Home':
          case 'Inbox':
            navigation.navigate(
              'Tabs',
              { screen: target.screen },
              { pop: true },
            );
            break;
          case 'Friend':
            navigation.push('Friend', { friendId: target.friendId });
            break;
          case 'BorrowingEdit':
            navigation.push('BorrowingEdit', {
              borrowingId: target.borrowingId,
            });
            break;
        }
      }),
    [localNotifications, navigation],
  );
}
