import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { formatShortDate } from '../../domain/dateText';
import { getNextDueDate } from '../../domain/dueDates';
import { selectToday } from '../../store/device/deviceSelectors';
import type { FriendSummary } from '../../store/friends/friendSelectors';
import { useAppSelector } from '../../store/hooks';
import Banner from '../common/Banner';
import { useFriendStatus } from './useFriendStatus';

interface FriendStatusBannerProps {
  summary: FriendSummary;
}

/** An import also sets `dueDateOverride`, but only a snooze postpones the due date. */
function isSnoozed({ friend, dueState }: FriendSummary): boolean {
  const regularDueDate = getNextDueDate(
    { ...friend, dueDateOverride: null },
    dueState.lastContactDate,
  );
  return (
    dueState.status === 'upcoming' && dueState.nextDueDate > regularDueDate
  );
}

export default function FriendStatusBanner({
  summary,
}: FriendStatusBannerProps): ReactElement | null {
  const today = useAppSelector(selectToday);
  const { unarchiveFriend, endSnooze } = useFriendStatus(summary.friend);

  if (summary.dueState.status === 'archived') {
    return (
      <Banner
        icon={Archive}
        tone="warning"
        title="Archived"
        message="No reminders for now."
        action={{ label: 'Unarchive', onPress: unarchiveFriend }}
      />
    );
  }
  if (isSnoozed(summary)) {
    return (
      <Banner
        icon={Clock}
        title="Snoozed"
        message={`Until ${formatShortDate(summary.dueState.nextDueDate, today)}`}
        action={{ label: 'End snooze', onPress: endSnooze }}
      />
    );
  }
  return null;
}
