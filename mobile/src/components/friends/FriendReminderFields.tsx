import Bell from 'lucide-react-native/icons/bell';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import type { Friend } from '../../types/api';
import RowGroup from '../common/RowGroup';
import SwitchRow from '../common/SwitchRow';
import CatchUpLoadHint from './CatchUpLoadHint';
import type { FriendFormValues } from './friendSchema';
import IntervalField from './IntervalField';
import { intervalSchema } from './intervalSchema';

interface FriendReminderFieldsProps {
  otherFriends: readonly Friend[];
}

export default function FriendReminderFields({
  otherFriends,
}: FriendReminderFieldsProps): ReactElement {
  const { control, resetField } = useFormContext<FriendFormValues>();
  const { field: interval, fieldState: intervalState } = useController({
    control,
    name: 'intervalDays',
  });
  const { field: reachOut } = useController({
    control,
    name: 'isReachOutEnabled',
  });
  const { field: zodiac } = useController({ control, name: 'showZodiac' });

  const isIntervalValid = intervalSchema.safeParse(interval.value).success;

  function handleReachOutChange(isEnabled: boolean): void {
    // A hidden field cannot show why it blocks the save.
    if (!isIntervalValid) {
      resetField('intervalDays');
    }
    reachOut.onChange(isEnabled);
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Bell}
          label="Remind me to reach out"
          description={
            reachOut.value ? undefined : 'Off: dates and borrowings only'
          }
          value={reachOut.value}
          onChange={handleReachOutChange}
        />
      </RowGroup>
      {reachOut.value && (
        <View>
          <IntervalField
            value={interval.value}
            error={intervalState.error?.message}
            onChange={interval.onChange}
          />
          {isIntervalValid && (
            <CatchUpLoadHint
              otherFriends={otherFriends}
              friendCount={1}
              intervalDays={interval.value}
            />
          )}
        </View>
      )}
      <RowGroup>
        <SwitchRow
          icon={MoonStar}
          label="Show zodiac sign"
          description="On their page, from their birthday"
          value={zodiac.value}
          onChange={zodiac.onChange}
        />
      </RowGroup>
    </>
  );
}
