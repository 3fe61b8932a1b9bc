import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatMonthDay } from '../../domain/dateText';
import { formatLeadingName, getFirstName } from '../../domain/names';
import type { VisibleDate } from '../../domain/specialDates';
import { updateRecord } from '../../store/records/recordThunks';
import { spacing } from '../../theme/metrics';
import type { LeadDays } from '../../types/api';
import Button from '../common/Button';
import ChipRow from '../common/ChipRow';
import FieldError from '../common/FieldError';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import { useInstantSave } from '../records/useInstantSave';
import { REMINDER_OPTIONS } from './dateOptions';
import DateReminderHint from './DateReminderHint';

interface SharedBirthdaySheetProps {
  birthday: VisibleDate;
  isVisible: boolean;
  onClose: () => void;
}

/** The date is read-only. A chosen lead time is saved at once, on the friend record. */
export default function SharedBirthdaySheet({
  birthday,
  isVisible,
  onClose,
}: SharedBirthdaySheetProps): ReactElement {
  const { saveEdit, errorMessage } = useInstantSave('saveLeadDays');

  const { friend } = birthday;
  const firstName = getFirstName(friend.name);

  function saveLeadDays(leadDays: LeadDays): Promise<void> {
    return saveEdit(
      updateRecord('friend', friend.id, { linkedBirthdayLeadDays: leadDays }),
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={`${formatLeadingName(firstName)}’s birthday`}
      onClose={onClose}
    >
      <View style={styles.content}>
        <ListRow
          title={formatMonthDay(birthday, birthday.year)}
          subtitle={`Only ${firstName} can change this date.`}
          subtitleLineCount={2}
          leading={<IconTile icon={Lock} tone="neutral" />}
        />
        <View>
          <ChipRow
            variant="field"
            label="Remind me"
            options={REMINDER_OPTIONS}
            value={birthday.leadDays}
            onChange={saveLeadDays}
          />
          <FieldError message={errorMessage} />
          <DateReminderHint visibleDate={birthday} />
        </View>
        <Button label="Done" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
