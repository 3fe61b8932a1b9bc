import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  getDaysBetween,
  getLocalDate,
  type CalendarDate,
} from '../../domain/calendarDate';
import { formatDayOffset, formatShortDate } from '../../domain/dateText';
import { selectToday } from '../../store/device/deviceSelectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import type { Session } from '../../types/api';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import OnlineButton from '../common/OnlineButton';

interface DeviceRowProps {
  session: Session;
  onSignOut: () => void;
}

/** The server updates `lastUsedAt` hourly at most, so only the day is shown. */
function formatLastUse(lastUsedAt: string, today: CalendarDate): string {
  const dayOffset = getDaysBetween(today, getLocalDate(new Date(lastUsedAt)));
  // The offset is positive when this device's clock is behind.
  return `Active ${formatDayOffset(Math.min(dayOffset, 0))}`;
}

export default function DeviceRow({
  session: { deviceName, createdAt, lastUsedAt, isCurrent },
  onSignOut,
}: DeviceRowProps): ReactElement {
  const today = useAppSelector(selectToday);

  const signInDate = getLocalDate(new Date(createdAt));
  const SignOutButton = isCurrent ? Button : OnlineButton;

  return (
    <Card style={styles.card}>
      <ListRow
        title={deviceName}
        titleLineCount={2}
        subtitle={
          <>
            {isCurrent ? (
              <AppText variant="footnoteMedium" color="success">
                This device
              </AppText>
            ) : (
              formatLastUse(lastUsedAt, today)
            )}
            {`\nSigned in ${formatShortDate(signInDate, today)}`}
          </>
        }
        subtitleLineCount={3}
        leading={
          <IconTile
            icon={Smartphone}
            tone={isCurrent ? 'success' : 'neutral'}
          />
        }
        action={
          <SignOutButton
            label="Sign out"
            accessibilityLabel={`Sign out ${isCurrent ? 'this device' : deviceName}`}
            variant="secondary"
            size="small"
            onPress={onSignOut}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingVertical: spacing.xs },
});
