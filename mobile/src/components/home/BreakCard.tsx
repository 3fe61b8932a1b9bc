import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CalendarDate } from '../../domain/calendarDate';
import { formatLongDate } from '../../domain/dateText';
import { selectToday } from '../../store/device/deviceSelectors';
import { useAppSelector } from '../../store/hooks';
import Button from '../common/Button';
import { useAccountUpdate } from '../settings/useAccountUpdate';
import StatusCard from './StatusCard';

interface BreakCardProps {
  endDate: CalendarDate;
}

export default function BreakCard({ endDate }: BreakCardProps): ReactElement {
  const today = useAppSelector(selectToday);
  const { saveUpdate } = useAccountUpdate();

  return (
    <StatusCard
      icon={Moon}
      tone="accent"
      title="You’re on a break"
      message={`No nudges to reach out until ${formatLongDate(endDate, today)}. Date reminders continue.`}
    >
      <Button
        label="End break"
        variant="secondary"
        size="medium"
        onPress={() => saveUpdate({ remindersPausedUntil: null })}
        style={styles.button}
      />
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'stretch' },
});
