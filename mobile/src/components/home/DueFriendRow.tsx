import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FriendSummary } from '../../store/friends/friendSelectors';
import Avatar from '../common/Avatar';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import DueSummaryText from './DueSummaryText';
import type { ReachOutActions } from './useReachOutActions';

interface DueFriendRowProps {
  summary: FriendSummary;
  actions: ReachOutActions;
}

export default memo(function DueFriendRow({
  summary: { friend, dueState },
  actions,
}: DueFriendRowProps): ReactElement {
  return (
    <ListRow
      title={friend.name}
      subtitle={<DueSummaryText friend={friend} dueState={dueState} />}
      subtitleLineCount={2}
      leading={<Avatar id={friend.id} name={friend.name} />}
      onPress={() => actions.openFriend(friend)}
      action={
        <View style={styles.buttons}>
          <IconButton
            icon={Clock}
            label={`Snooze ${friend.name}`}
            color="textSecondary"
            onPress={() => actions.openSnoozeSheet(friend)}
          />
          <IconButton
            icon={Check}
            label={`Log today with ${friend.name}`}
            variant="round"
            onPress={() => actions.logToday(friend)}
          />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});
