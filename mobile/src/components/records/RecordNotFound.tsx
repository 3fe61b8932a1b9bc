import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import EmptyState from '../common/EmptyState';
import NavigationHeader from '../common/NavigationHeader';
import Screen from '../common/Screen';
import FirstSyncGate from '../sync/FirstSyncGate';

/** Replaces an edit screen whose record is not in the store. */
export default function RecordNotFound(): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen header={<NavigationHeader variant="close" />}>
      <FirstSyncGate>
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="No longer here"
          message="It was deleted or withdrawn, perhaps on another device."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </FirstSyncGate>
    </Screen>
  );
}
