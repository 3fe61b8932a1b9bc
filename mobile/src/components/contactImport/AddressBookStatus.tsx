import { useNavigation, StackActions } from '@react-navigation/native';
import BookUser from 'lucide-react-native/icons/book-user';
import Cake from 'lucide-react-native/icons/cake';
import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import EmptyState from '../common/EmptyState';
import ErrorState from '../common/ErrorState';
import LoadingState from '../common/LoadingState';
import Orbit, { type Satellite } from '../common/Orbit';
import type { AddressBookState } from './useAddressBook';

const SATELLITES: Satellite[] = [
  { ring: 'outer', angle: 47, size: 40, icon: Cake },
  { ring: 'outer', angle: 233, size: 40, icon: Phone },
  { ring: 'inner', angle: 313, size: 48, icon: BookUser },
  { ring: 'inner', angle: 118, size: 42, icon: UserRound },
];

interface AddressBookStatusProps {
  status: AddressBookState['status'];
  onRequestAccess: () => Promise<void>;
  onOpenSettings: () => Promise<void>;
}

/** Fills the screen while there is nobody to choose from. */
export default function AddressBookStatus({
  status,
  onRequestAccess,
  onOpenSettings,
}: AddressBookStatusProps): ReactElement {
  const navigation = useNavigation();

  const openSettings = { label: 'Open Settings', onPress: onOpenSettings };
  const addByHand = {
    label: 'Add a friend by hand',
    onPress: () => navigation.dispatch(StackActions.replace('FriendEdit')),
  };

  switch (status) {
    case 'loading':
      return <LoadingState message="Reading your contacts…" />;
    case 'failed':
      return (
        <ErrorState
          message="Your phone didn’t hand over your contacts."
          onRetry={onRequestAccess}
        />
      );
    case 'undetermined':
      return (
        <EmptyState
          illustration={<Orbit satellites={SATELLITES} />}
          title="Skip the typing"
          message="Bring in names, numbers and birthdays. Fondly saves only the people you choose."
          action={{ label: 'Show my contacts', onPress: onRequestAccess }}
          secondaryAction={addByHand}
        />
      );
    case 'denied':
      return (
        <EmptyState
          icon={Lock}
          tone="warning"
          title="Contacts are off"
          message="Allow Contacts for Fondly in your phone’s settings to choose from them."
          action={openSettings}
          secondaryAction={addByHand}
        />
      );
    case 'limited':
      return (
        <EmptyState
          icon={BookUser}
          title="No contacts shared yet"
          message="Pick who Fondly can see in your phone’s settings."
          action={openSettings}
          secondaryAction={addByHand}
        />
      );
    case 'granted':
      return (
        <EmptyState
          icon={BookUser}
          title="No contacts here"
          message="This phone’s address book has nobody to choose from."
          action={addByHand}
        />
      );
  }
}
