import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { formatLongDate } from '../../domain/dateText';
import { getFirstName } from '../../domain/names';
import {
  DATE_REMINDER_HOUR,
  getNextReminderDate,
} from '../../domain/reminders/dateReminders';
import type { VisibleDate } from '../../domain/specialDates';
import {
  selectNotificationPermission,
  selectNowMs,
  selectToday,
} from '../../store/device/deviceSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectNotificationToggles } from '../../store/preferences/preferenceSelectors';
import Hint from '../common/Hint';

interface DateReminderHintProps {
  visibleDate: VisibleDate;
}

/** States when the next reminder fires, or why none will. */
export default function DateReminderHint({
  visibleDate,
}: DateReminderHintProps): ReactElement {
  const nowMs = useAppSelector(selectNowMs);
  const today = useAppSelector(selectToday);
  const toggles = useAppSelector(selectNotificationToggles);
  const permission = useAppSelector(selectNotificationPermission);

  const { friend } = visibleDate;
  if (friend.archivedAt !== null) {
    return (
      <Hint
        icon={BellOff}
        text={`No reminders while ${getFirstName(friend.name)} is archived.`}
      />
    );
  }
  if (!toggles.dates || permission !== 'granted') {
    return (
      <Hint
        icon={BellOff}
        text="Date reminders are off on this phone. It still shows up on Home."
      />
    );
  }

  const reminderDate = getNextReminderDate(visibleDate, new Date(nowMs));

  return (
    <Hint
      icon={Bell}
      iconColor="accentText"
      text={`Next reminder on ${formatLongDate(reminderDate, today)} at ${DATE_REMINDER_HOUR}:00.`}
    />
  );
}
