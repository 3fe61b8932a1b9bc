import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { formatLeadingName, getFirstName } from '../../domain/names';
import { selectFriendById } from '../../store/friends/friendSelectors';
import { useAppSelector } from '../../store/hooks';
import type { LoveRecValues } from '../../store/loveRecs/loveRecThunks';
import { spacing } from '../../theme/metrics';
import type { LoveRec } from '../../types/api';
import OptionTiles from '../common/OptionTiles';
import SegmentedControl from '../common/SegmentedControl';
import TextField from '../common/TextField';
import type { Option } from '../common/types';
import { TYPE_OPTIONS } from './loveRecOptions';

function getDirectionOptions(
  type: LoveRec['type'],
  firstName: string | undefined,
): Option<LoveRec['direction']>[] {
  if (type === 'rec') {
    return [
      { value: 'given', label: 'From me' },
      { value: 'received', label: `From ${firstName ?? 'them'}` },
    ];
  }
  return [
    { value: 'given', label: 'I love it' },
    {
      value: 'received',
      label: firstName
        ? `${formatLeadingName(firstName)} loves it`
        : 'They love it',
    },
  ];
}

interface LoveRecSubjectFieldsProps {
  control: Control<LoveRecValues>;
}

/** The type, direction and title of the form. */
export default function LoveRecSubjectFields({
  control,
}: LoveRecSubjectFieldsProps): ReactElement {
  const type = useController({ control, name: 'type' }).field;
  const direction = useController({ control, name: 'direction' }).field;
  const title = useController({ control, name: 'title' });
  const friendId = useWatch({ control, name: 'friendId' });
  const friend = useAppSelector(state => selectFriendById(state, friendId));

  return (
    <>
      <View style={styles.choices}>
        <OptionTiles
          label="Love or recommendation"
          isLabelHidden
          options={TYPE_OPTIONS}
          value={type.value}
          onChange={type.onChange}
        />
        <SegmentedControl
          label={type.value === 'love' ? 'Who loves it' : 'Who recommended it'}
          options={getDirectionOptions(
            type.value,
            friend && getFirstName(friend.name),
          )}
          value={direction.value}
          onChange={direction.onChange}
        />
      </View>
      <TextField
        ref={title.field.ref}
        label="Title"
        placeholder="A book, a song, a café…"
        value={title.field.value}
        error={title.fieldState.error?.message}
        onChangeText={title.field.onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.md },
});
