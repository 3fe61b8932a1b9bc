import type { ReactElement } from 'react';

import { getLaterDate, type CalendarDate } from '../../domain/calendarDate';
import { formatNextReminder, shouldEndSnooze } from '../../domain/contacts';
import {
  selectDueContext,
  selectFriendById,
} from '../../store/friends/friendSelectors';
import { useAppSelector } from '../../store/hooks';
import Hint from '../common/Hint';
import { useContactLog } from './useContactLog';

interface NextReminderHintProps {
  friendId: string;
  /** The contact that the form edits, if any. */
  connectId?: string;
  localDate: CalendarDate;
}

/** The reminder date that results from saving a contact dated `localDate`. */
export default function NextReminderHint({
  friendId,
  connectId,
  localDate,
}: NextReminderHintProps): ReactElement | null {
  const friend = useAppSelector(state => selectFriendById(state, friendId));
  const dueContext = useAppSelector(selectDueContext);
  const { connects } = useContactLog(friendId);

  if (!friend) {
    return null;
  }

  const latestOtherContact = connects.find(({ id }) => id !== connectId);
  // Only a new contact can end a snooze.
  const isSnoozeEnded =
    !connectId && shouldEndSnooze(localDate, latestOtherContact?.localDate);
  const text = formatNextReminder(
    isSnoozeEnded ? { ...friend, dueDateOverride: null } : friend,
    getLaterDate(localDate, latestOtherContact?.localDate ?? localDate),
    dueContext,
  );

  return text === null ? null : <Hint text={text} isCentered />;
}
