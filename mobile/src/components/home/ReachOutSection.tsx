import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isOnBreak } from '../../domain/dueDates';
import { formatNumber } from '../../domain/text';
import { selectDueContext } from '../../store/friends/friendSelectors';
import { selectDueFriends } from '../../store/home/homeSelectors';
import { useAppSelector } from '../../store/hooks';
import SectionHeader from '../common/SectionHeader';
import BreakCard from './BreakCard';
import CaughtUpCard from './CaughtUpCard';
import DueFriendCard from './DueFriendCard';
import DueFriendRow from './DueFriendRow';
import type { ReachOutActions } from './useReachOutActions';

interface ReachOutSectionProps {
  actions: ReachOutActions;
}

const MAX_VISIBLE_COUNT = 5;

export default function ReachOutSection({
  actions,
}: ReachOutSectionProps): ReactElement {
  const navigation = useNavigation();
  const dueContext = useAppSelector(selectDueContext);
  const dueFriends = useAppSelector(selectDueFriends);

  if (dueContext.remindersPausedUntil !== null && isOnBreak(dueContext)) {
    return <BreakCard endDate={dueContext.remindersPausedUntil} />;
  }

  const [mostOverdue, ...others] = dueFriends.slice(0, MAX_VISIBLE_COUNT);
  if (!mostOverdue) {
    return <CaughtUpCard onFriendPress={actions.openFriend} />;
  }

  const showAllAction = {
    label: `Show all ${formatNumber(dueFriends.length)}`,
    onPress: () => navigation.navigate('DueFriends'),
  };

  return (
    <View>
      <SectionHeader
        title="Time to reach out"
        action={
          dueFriends.length > MAX_VISIBLE_COUNT ? showAllAction : undefined
        }
      />
      <DueFriendCard
        key={mostOverdue.friend.id}
        summary={mostOverdue}
        actions={actions}
      />
      {others.map(summary => (
        <DueFriendRow
          key={summary.friend.id}
          summary={summary}
          actions={actions}
        />
      ))}
    </View>
  );
}
