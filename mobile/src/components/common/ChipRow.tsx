import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import Chip from './Chip';
import FieldLabel from './FieldLabel';
import type { OptionGroupProps } from './types';

interface ChipRowProps<Value> extends OptionGroupProps<Value> {
  /** A `filter` scrolls sideways through the gutters. A `field` fills rows of three, under a visible label. */
  variant?: 'filter' | 'field';
}

export default function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
  variant = 'filter',
}: ChipRowProps<Value>): ReactElement {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.chips, variant === 'field' && styles.wrapped]}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          style={variant === 'field' && styles.gridChip}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );

  if (variant === 'field') {
    return (
      <View>
        <FieldLabel label={label} />
        {chips}
      </View>
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: spacing.sm },
  wrapped: { flexWrap: 'wrap', marginVertical: -spacing.xs },
  gridChip: { flexGrow: 1, minWidth: '30%' },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollContent: { paddingHorizontal: spacing.gutter },
});
