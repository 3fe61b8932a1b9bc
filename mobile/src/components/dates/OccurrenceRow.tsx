import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { formatLongDate } from '../../domain/dateText';
import type { Occurrence } from '../../domain/specialDates';
import {
  formatOccurrenceSubtitle,
  formatOccurrenceTitle,
} from '../../domain/specialDateText';
import { selectToday } from '../../store/device/deviceSelectors';
import { useAppSelector } from '../../store/hooks';
import AppText from '../common/AppText';
import DateTile from '../common/DateTile';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import { DATE_KIND_ICONS } from './dateOptions';

interface OccurrenceRowProps {
  occurrence: Occurrence;
}

/** A date in a list of several friends. It opens the friend. */
export default memo(function OccurrenceRow({
  occurrence,
}: OccurrenceRowProps): ReactElement {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);

  const { date, visibleDate } = occurrence;
  const title = formatOccurrenceTitle(occurrence);
  const subtitle = formatOccurrenceSubtitle(occurrence, today);

  return (
    <ListRow
      title={title}
      titleLineCount={2}
      subtitle={
        <AppText
          variant="footnote"
          color={date === today ? 'accentText' : 'textSecondary'}
        >
          {subtitle}
        </AppText>
      }
      accessibilityLabel={`${title}, ${formatLongDate(date, today)}, ${subtitle}`}
      leading={<DateTile date={date} />}
      trailing={<Icon {...DATE_KIND_ICONS[visibleDate.kind]} size={22} />}
      onPress={() =>
        navigation.navigate('Friend', { friendId: visibleDate.friend.id })
      }
    />
  );
});
