import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { formatAmount } from '../../domain/amountText';
import type { BorrowingTotals } from '../../domain/borrowings';
import { formatCount } from '../../domain/text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePlatform } from '../../hooks/usePlatform';
import { spacing } from '../../theme/metrics';
import type { Borrowing } from '../../types/api';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import { DIRECTION_LABELS, DIRECTION_TONES } from './borrowingDisplay';
import { getFittedFontSize } from './getFittedFontSize';

const DIRECTION_ICONS = { lent: ArrowUpRight, borrowed: ArrowDownLeft };
const MAX_FONT_SIZE = 26;
/** A total that would be smaller than this gets a card of the full width. */
const MIN_FONT_SIZE = 17;
/** The gutter, the card's padding and half of the gap between the two cards. */
const HORIZONTAL_INSET = 48;

interface TotalCardProps {
  direction: Borrowing['direction'];
  totals: BorrowingTotals;
}

export default function TotalCard({
  direction,
  totals,
}: TotalCardProps): ReactElement {
  const { locale } = usePlatform();
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();

  const parts = totals.amounts.map(({ amountMinor, currency }) =>
    formatAmount(amountMinor, currency, locale.getNumberSeparators()),
  );
  if (totals.itemCount > 0) {
    parts.push(formatCount(totals.itemCount, 'item'));
  }
  const [mainTotal = 'Nothing', ...otherTotals] = parts;
  const label = DIRECTION_LABELS[direction];
  const tone = DIRECTION_TONES[direction];
  const getFontSize = (outerWidth: number): number =>
    getFittedFontSize(
      mainTotal,
      (outerWidth - HORIZONTAL_INSET) / fontScale,
      MAX_FONT_SIZE,
    );
  const isWide = isLargeText || getFontSize(width / 2) < MIN_FONT_SIZE;

  return (
    <Card
      accessible
      aria-label={`${label}: ${[mainTotal, ...otherTotals].join(', ')}`}
      style={[styles.card, isWide && styles.wideCard]}
    >
      <View style={styles.label}>
        <Icon icon={DIRECTION_ICONS[direction]} size={16} color={tone} />
        <AppText variant="footnote" color="textSecondary">
          {label}
        </AppText>
      </View>
      <AppText
        variant="largeTitle"
        color={parts.length > 0 ? tone : 'textSecondary'}
        style={{
          fontSize: getFontSize(isWide ? width : width / 2),
        }}
      >
        {mainTotal}
      </AppText>
      {otherTotals.length > 0 && (
        <AppText variant="footnote" color="textSecondary">
          {otherTotals.join(' · ')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%', gap: 1, paddingVertical: 13 },
  wideCard: { flexBasis: '100%' },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
