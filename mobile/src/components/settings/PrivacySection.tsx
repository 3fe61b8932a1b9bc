import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Cake from 'lucide-react-native/icons/cake';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { ReactElement } from 'react';

import type { User } from '../../types/api';
import GroupRow from '../common/GroupRow';
import RowGroup from '../common/RowGroup';
import AccountSwitchRow from './AccountSwitchRow';

interface PrivacySectionProps {
  user: User;
}

export default function PrivacySection({
  user,
}: PrivacySectionProps): ReactElement {
  const navigation = useNavigation();

  return (
    <RowGroup label="Sharing and privacy">
      <AccountSwitchRow
        user={user}
        field="shareBirthday"
        icon={Cake}
        label="Share my birthday"
        description={
          user.birthday
            ? 'Only with linked friends'
            : 'Add it to your profile first'
        }
      />
      <AccountSwitchRow
        user={user}
        field="isDiscoverable"
        icon={UserRoundSearch}
        label="Let friends find me"
        description="Anyone with your number can see you’re here and ask to link"
      />
      <GroupRow
        icon={Ban}
        label="Blocked members"
        onPress={() => navigation.navigate('BlockedMembers')}
      />
      <GroupRow
        icon={ShieldCheck}
        label="Privacy"
        onPress={() => navigation.navigate('Privacy')}
      />
    </RowGroup>
  );
}
