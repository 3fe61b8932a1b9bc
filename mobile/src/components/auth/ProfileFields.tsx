import Cake from 'lucide-react-native/icons/cake';
import Link from 'lucide-react-native/icons/link-2';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { MIN_CALENDAR_DATE } from '../../domain/calendarDate';
import { formatShortDate } from '../../domain/dateText';
import { selectToday } from '../../store/device/deviceSelectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import DateRow from '../common/DateRow';
import RowGroup from '../common/RowGroup';
import SwitchRow from '../common/SwitchRow';
import TextField from '../common/TextField';
import type { ProfileValues } from './useProfileForm';

const INITIAL_PICKER_DATE = '1995-01-01';

interface ProfileFieldsProps {
  control: Control<ProfileValues>;
}

export default function ProfileFields({
  control,
}: ProfileFieldsProps): ReactElement {
  const today = useAppSelector(selectToday);
  const { field: name, fieldState: nameState } = useController({
    control,
    name: 'displayName',
  });
  const { field: birthday } = useController({ control, name: 'birthday' });
  const { field: shareBirthday } = useController({
    control,
    name: 'shareBirthday',
  });

  return (
    <View style={styles.fields}>
      <TextField
        ref={name.ref}
        label="Your name"
        placeholder="What your friends call you"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
        value={name.value}
        error={nameState.error?.message}
        onChangeText={name.onChange}
        onBlur={name.onBlur}
      />
      <RowGroup>
        <DateRow
          icon={Cake}
          label="Birthday"
          valueLabel={
            birthday.value ? formatShortDate(birthday.value, today) : 'Optional'
          }
          value={birthday.value ?? INITIAL_PICKER_DATE}
          minimumDate={MIN_CALENDAR_DATE}
          maximumDate={today}
          onChange={birthday.onChange}
          onClear={birthday.value ? () => birthday.onChange(null) : undefined}
        />
        <SwitchRow
          icon={Link}
          label="Share my birthday"
          description="Only with linked friends"
          value={shareBirthday.value}
          onChange={shareBirthday.onChange}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
