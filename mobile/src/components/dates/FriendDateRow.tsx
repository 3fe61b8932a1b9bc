import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { getDaysBetween } from '../../domain/calendarDate';
import { formatDayOffset, formatLongDate } from '../../domain/dateText';
import { getFirstName } from '../../domain/names';
import type { Occurrence } from '../../domain/specialDates';
import {
  formatLeadDays,
  formatOccurrenceLabel,
} from '../../domain/specialDateText';
import { capitalizeText } from '../../domain/text';
import { selectToday } from '../../store/device/deviceSelectors';
import { useAppSelector } from '../../store/hooks';
import DateTile from '../common/DateTile';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import { DATE_KIND_ICONS } from './dateOptions';

interface FriendDateRowProps {
  occurrence: Occurrence;
  onPress: () => void;
}

export default function FriendDateRow({
  occurrence,
  onPress,
}: FriendDateRowProps): ReactElement {
  const today = useAppSelector(selectToday);

  const { date } = occurrence;
  const { friend, isShared, kind, leadDays } = occurrence.visibleDate;
  const title = formatOccurrenceLabel(occurrence);
  const prefix = isShared
    ? `Shared by ${getFirstName(friend.name)}`
    : capitalizeText(formatDayOffset(getDaysBetween(today, date)));
  const subtitle =
    friend.archivedAt === null
      ? `${prefix} · reminder ${formatLeadDays(leadDays)}`
      : prefix;

  return (
    <ListRow
      title={title}
      titleLineCount={2}
      subtitle={subtitle}
      subtitleLineCount={2}
      accessibilityLabel={`${title}, ${formatLongDate(date, today)}, ${subtitle}`}
      leading={<DateTile date={date} />}
      trailing={
        isShared ? (
          <Icon icon={Lock} size={16} color="textSecondary" />
        ) : (
          <Icon {...DATE_KIND_ICONS[kind]} />
        )
      }
      onPress={onPress}
    />
  );
}
