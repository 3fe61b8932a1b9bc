import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDay } from '../../domain/dateText';
import { hasReachOuts } from '../../domain/dueDates';
import { formatNumber } from '../../domain/text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { selectToday } from '../../store/device/deviceSelectors';
import type { FriendSummary } from '../../store/friends/friendSelectors';
import { useAppSelector } from '../../store/hooks';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import AppText from '../common/AppText';

// A date with a year needs smaller type to fit its column.
const MAX_HEADING_LENGTH = 9;

interface FriendFiguresProps {
  summary: FriendSummary;
  /** Null until the contact log has loaded. */
  contactCount: number | null;
}

export default function FriendFigures({
  summary,
  contactCount,
}: FriendFiguresProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const today = useAppSelector(selectToday);

  const { nextDueDate, lastContactDate } = summary.dueState;
  const figures = [
    {
      label: 'Next due',
      value: hasReachOuts(summary.friend)
        ? formatDay(nextDueDate, today)
        : 'Off',
    },
    {
      label: 'Last contact',
      value: lastContactDate ? formatDay(lastContactDate, today) : 'Not yet',
    },
    {
      label: 'Catch-ups',
      value: contactCount === null ? '–' : formatNumber(contactCount),
    },
  ];

  return (
    <View style={!isLargeText && styles.columns}>
      {figures.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${value}`}
          style={
            isLargeText
              ? styles.line
              : [styles.column, index > 0 && styles.divided]
          }
        >
          <AppText
            variant={
              value.length > MAX_HEADING_LENGTH ? 'bodyStrong' : 'heading'
            }
            align="center"
          >
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    columns: { flexDirection: 'row' },
    column: {
      flexGrow: 1,
      flexBasis: 0,
      justifyContent: 'space-between',
    },
    divided: { borderLeftWidth: 1, borderLeftColor: colors.separator },
    line: {
      flexDirection: 'row-reverse',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
  });
