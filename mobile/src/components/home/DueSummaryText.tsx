import type { ReactElement } from 'react';

import type { FriendDueState } from '../../domain/dueDates';
import { formatInterval } from '../../domain/intervals';
import AppText from '../common/AppText';
import DueStatusText from '../friends/DueStatusText';

/** "10 days overdue · every 2 weeks". */
export default function DueSummaryText({
  friend,
  dueState,
}: FriendDueState): ReactElement {
  return (
    <AppText variant="footnote" color="textSecondary">
      <DueStatusText dueState={dueState} /> ·{' '}
      {formatInterval(friend.intervalDays)}
    </AppText>
  );
}
