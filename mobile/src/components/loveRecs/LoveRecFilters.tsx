import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { filterLoveRecs, type LoveRecFilter } from '../../domain/loveRecs';
import { appendCount } from '../../domain/text';
import { spacing } from '../../theme/metrics';
import type { LoveRec } from '../../types/api';
import ChipRow from '../common/ChipRow';
import SegmentedControl from '../common/SegmentedControl';
import type { Option, OptionGroupProps } from '../common/types';
import { CATEGORY_OPTIONS, STATUS_OPTIONS } from './loveRecOptions';

const FILTER_OPTIONS: {
  [Field in keyof LoveRecFilter]: Option<LoveRecFilter[Field]>[];
} = {
  direction: [
    { value: 'all', label: 'All' },
    { value: 'given', label: 'Given' },
    { value: 'received', label: 'Received' },
  ],
  category: [{ value: 'all', label: 'Any category' }, ...CATEGORY_OPTIONS],
  status: [{ value: 'all', label: 'Any status' }, ...STATUS_OPTIONS],
};

interface LoveRecFiltersProps {
  loveRecs: readonly LoveRec[];
  filter: LoveRecFilter;
  onChange: (filter: LoveRecFilter) => void;
}

/** An option's count is the number of rows that selecting it would show. */
export default function LoveRecFilters({
  loveRecs,
  filter,
  onChange,
}: LoveRecFiltersProps): ReactElement {
  function getControlProps<Field extends keyof LoveRecFilter>(
    field: Field,
  ): Omit<OptionGroupProps<LoveRecFilter[Field]>, 'label'> {
    return {
      options: FILTER_OPTIONS[field].map(({ value, label }) => {
        const matches = filterLoveRecs(loveRecs, { ...filter, [field]: value });
        return { value, label: appendCount(label, matches.length) };
      }),
      value: filter[field],
      onChange: value => onChange({ ...filter, [field]: value }),
    };
  }

  return (
    <View style={styles.filters}>
      <View style={styles.direction}>
        <SegmentedControl label="Direction" {...getControlProps('direction')} />
      </View>
      <ChipRow label="Category" {...getControlProps('category')} />
      <ChipRow label="Status" {...getControlProps('status')} />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  direction: { marginBottom: spacing.sm },
});
