import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDueStatus, hasReachOuts } from '../../domain/dueDates';
import { formatInterval } from '../../domain/intervals';
import { capitalizeText } from '../../domain/text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { FriendSummary } from '../../store/friends/friendSelectors';
import { spacing } from '../../theme/metrics';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import LinkBadge from '../links/LinkBadge';
import DueStatusText from './DueStatusText';

const MAX_TITLE_LENGTH = 32;

interface FriendHeadingProps {
  summary: FriendSummary;
}

export default function FriendHeading({
  summary,
}: FriendHeadingProps): ReactElement {
  const isLargeText = useIsLargeText();

  const { friend, dueState } = summary;
  const hasDueDate = hasReachOuts(friend);

  return (
    <View style={[styles.heading, !isLargeText && styles.inline]}>
      <Avatar
        id={friend.id}
        name={friend.name}
        size={76}
        progress={dueState.progress}
        isOverdue={dueState.status === 'overdue'}
      />
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant={friend.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
        >
          {friend.name}
        </AppText>
        <View style={styles.details}>
          <LinkBadge friend={friend} />
          <AppText variant="footnote" color="textSecondary">
            {hasDueDate
              ? capitalizeText(formatInterval(friend.intervalDays))
              : formatDueStatus(dueState)}
          </AppText>
        </View>
        {hasDueDate && dueState.status !== 'upcoming' && (
          <DueStatusText dueState={dueState} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.lg },
  inline: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1, gap: 5 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
