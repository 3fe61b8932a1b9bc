import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { LoveRecValues } from '../../store/loveRecs/saveLoveRec';
import { spacing } from '../../theme/metrics';
import type { LoveRec } from '../../types/api';
import OptionTiles from '../common/OptionTiles';
import SegmentedControl from '../common/SegmentedControl';
import TextField from '../common/TextField';
import type { Option } from '../common/types';
import { TYPE_OPTIONS } from './loveRecOptions';

const DIRECTION_OPTIONS: Record<
  LoveRec['type'],
  Option<LoveRec['direction']>[]
> = {
  rec: [
    { value: 'given', label: 'From me' },
    { value: 'received', label: 'From them' },
  ],
  love: [
    { value: 'given', label: 'I love it' },
    { value: 'received', label: 'They love it' },
  ],
};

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
          options={DIRECTION_OPTIONS[type.value]}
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
