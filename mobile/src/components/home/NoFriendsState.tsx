import { useNavigation } from '@react-navigation/native';
import Cake from 'lucide-react-native/icons/cake';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import EmptyState from '../common/EmptyState';
import Orbit, { type Satellite } from '../common/Orbit';

const SATELLITES: Satellite[] = [
  { ring: 'outer', angle: 47, size: 40, icon: Cake },
  { ring: 'inner', angle: 313, size: 44, icon: UserRound },
  { ring: 'inner', angle: 118, size: 40, icon: UserRound },
];

export default function NoFriendsState(): ReactElement {
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={<Orbit satellites={SATELLITES} />}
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
