import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';

import { formatCount } from '../../domain/text';
import { selectIncomingProposals } from '../../store/borrowings/borrowingSelectors';
import { useAppSelector } from '../../store/hooks';
import Banner from '../common/Banner';

export default function ProposalsBanner(): ReactElement | null {
  const navigation = useNavigation();
  const proposalCount = useAppSelector(
    state => selectIncomingProposals(state).length,
  );

  if (proposalCount === 0) {
    return null;
  }

  return (
    <Banner
      icon={Inbox}
      title={`${formatCount(proposalCount, 'borrowing')} to confirm`}
      message="Waiting in your Inbox"
      action={{
        label: 'Review',
        onPress: () => navigation.navigate('Tabs', { screen: 'Inbox' }),
      }}
    />
  );
}
