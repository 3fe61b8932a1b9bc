import type { ReactElement } from 'react';

import type { FriendDueState } from '../../domain/dueDates';
import { formatInterval } from '../../domain/intervals';
import { NO_BREAK_SPACE } from '../../domain/text';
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
      {formatInterval(friend.intervalDays).replaceAll(' ', NO_BREAK_SPACE)}
    </AppText>
  );
}
