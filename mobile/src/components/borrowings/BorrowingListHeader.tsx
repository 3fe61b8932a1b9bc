import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BorrowingFilter } from '../../domain/borrowingList';
import { selectBorrowingTotals } from '../../store/borrowings/borrowingSelectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import ChipRow from '../common/ChipRow';
import SegmentedControl from '../common/SegmentedControl';
import type { Option } from '../common/types';
import ProposalsBanner from './ProposalsBanner';
import TotalCard from './TotalCard';

const STATUS_OPTIONS: Option<BorrowingFilter['status']>[] = [
  { value: 'open', label: 'Open' },
  { value: 'returned', label: 'Settled' },
];

const DIRECTION_OPTIONS: Option<BorrowingFilter['direction']>[] = [
  { value: 'all', label: 'All' },
  { value: 'lent', label: 'Lent' },
  { value: 'borrowed', label: 'Borrowed' },
];

interface BorrowingListHeaderProps {
  filter: BorrowingFilter;
  onFilterChange: (filter: BorrowingFilter) => void;
}

export default function BorrowingListHeader({
  filter,
  onFilterChange,
}: BorrowingListHeaderProps): ReactElement {
  const totals = useAppSelector(selectBorrowingTotals);

  return (
    <View>
      <View style={styles.summary}>
        <View style={styles.totals}>
          <TotalCard direction="lent" totals={totals.lent} />
          <TotalCard direction="borrowed" totals={totals.borrowed} />
        </View>
        <ProposalsBanner />
      </View>
      <SegmentedControl
        label="Status"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={status => onFilterChange({ ...filter, status })}
      />
      <View style={styles.chips}>
        <ChipRow
          label="Direction"
          options={DIRECTION_OPTIONS}
          value={filter.direction}
          onChange={direction => onFilterChange({ ...filter, direction })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, marginBottom: spacing.md },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chips: { marginTop: spacing.sm, marginBottom: 2 },
});
