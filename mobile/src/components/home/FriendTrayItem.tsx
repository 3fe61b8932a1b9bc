import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatDueStatus } from '../../domain/dueDates';
import { getFirstName } from '../../domain/names';
import type { FriendSummary } from '../../store/friends/friendSelectors';
import { spacing } from '../../theme/metrics';
import type { Friend } from '../../types/api';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Touchable from '../common/Touchable';

interface FriendTrayItemProps {
  summary: FriendSummary;
  onPress: (friend: Friend) => void;
}

export default memo(function FriendTrayItem({
  summary: { friend, dueState },
  onPress,
}: FriendTrayItemProps): ReactElement {
  const firstName = getFirstName(friend.name);

  return (
    <Touchable
      aria-label={`${firstName}, ${formatDueStatus(dueState)}`}
      onPress={() => onPress(friend)}
      style={styles.item}
    >
      <Avatar
        id={friend.id}
        name={friend.name}
        size={56}
        progress={dueState.progress}
        isOverdue={dueState.status === 'overdue'}
      />
      <AppText
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.name}
      >
        {firstName}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  item: { width: 78, alignItems: 'center', gap: spacing.xs },
  name: { maxWidth: 72 },
});
