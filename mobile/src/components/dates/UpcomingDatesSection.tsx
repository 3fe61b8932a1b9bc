import { useNavigation } from '@react-navigation/native';
import Cake from 'lucide-react-native/icons/cake';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { UPCOMING_DAY_COUNT } from '../../domain/specialDates';
import { formatNumber } from '../../domain/text';
import { selectUpcomingOccurrences } from '../../store/dates/dateSelectors';
import { useAppSelector } from '../../store/hooks';
import Button from '../common/Button';
import EmptySectionRow from '../common/EmptySectionRow';
import SectionHeader from '../common/SectionHeader';
import OccurrenceRow from './OccurrenceRow';

/** Home is not virtualized, so further rows are left to the Dates screen. */
const MAX_ROW_COUNT = 10;

export default function UpcomingDatesSection(): ReactElement {
  const navigation = useNavigation();
  const occurrences = useAppSelector(selectUpcomingOccurrences);

  function openDates(): void {
    navigation.navigate('Dates');
  }

  const hiddenCount = occurrences.length - MAX_ROW_COUNT;

  return (
    <View>
      <SectionHeader
        title="Coming up"
        action={{ label: 'All dates', onPress: openDates }}
      />
      {occurrences.slice(0, MAX_ROW_COUNT).map(occurrence => (
        <OccurrenceRow
          key={occurrence.visibleDate.id}
          occurrence={occurrence}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`${formatNumber(hiddenCount)} more in the next ${UPCOMING_DAY_COUNT} days`}
          variant="text"
          size="small"
          onPress={openDates}
        />
      )}
      {occurrences.length === 0 && (
        <EmptySectionRow
          icon={Cake}
          title={`Nothing in the next ${UPCOMING_DAY_COUNT} days`}
          message="See later dates, or add one."
          onPress={openDates}
        />
      )}
    </View>
  );
}
