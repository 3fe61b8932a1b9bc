import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import EmptyState from '../common/EmptyState';
import Orbit from '../common/Orbit';
import { FRIEND_SATELLITES } from '../common/satellites';

export default function NoFriendsState(): ReactElement {
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={<Orbit satellites={FRIEND_SATELLITES} />}
      title="Who do you miss?"
      message="Start with one person. We’ll nudge you when it’s time to say hello."
      action={{
        label: 'Add your first friend',
        onPress: () => navigation.navigate('FriendEdit'),
      }}
      secondaryAction={{
        label: 'Choose from contacts',
        onPress: () => navigation.navigate('ContactImport'),
      }}
    />
  );
}
