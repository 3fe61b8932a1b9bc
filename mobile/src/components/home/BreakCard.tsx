import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { formatLongDate } from '../../domain/dateText';
import { selectToday } from '../../store/device/deviceSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateAccount } from '../../store/session/sessionThunks';
import Button from '../common/Button';
import { showErrorToast } from '../common/showToast';
import StatusCard from './StatusCard';

interface BreakCardProps {
  endDate: string;
}

export default function BreakCard({ endDate }: BreakCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);

  function endBreak(): Promise<unknown> {
    return dispatch(updateAccount({ remindersPausedUntil: null })).catch(
      error => showErrorToast(getErrorMessage(error)),
    );
  }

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
        onPress={endBreak}
        style={styles.button}
      />
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'stretch' },
});
