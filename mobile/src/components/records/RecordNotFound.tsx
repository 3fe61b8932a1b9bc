import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectIsFirstSyncComplete } from '../../store/sync/syncSelectors';
import EmptyState from '../common/EmptyState';
import NavigationHeader from '../common/NavigationHeader';
import Screen from '../common/Screen';
import FirstSyncState from '../sync/FirstSyncState';

/** Replaces an edit screen whose record is not in the store. */
export default function RecordNotFound(): ReactElement {
  const navigation = useNavigation();
  const isFirstSyncComplete = useAppSelector(selectIsFirstSyncComplete);

  return (
    <Screen header={<NavigationHeader variant="close" />}>
      {isFirstSyncComplete ? (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="No longer here"
          message="It was deleted or withdrawn, perhaps on another device."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      ) : (
        <FirstSyncState />
      )}
    </Screen>
  );
}
