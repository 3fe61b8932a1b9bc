import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDateParts, type CalendarDate } from '../../domain/calendarDate';
import { formatDateTile, formatMonthDay } from '../../domain/dateText';
import { radii, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { fonts } from '../../theme/typography';
import { useThemedStyles } from '../../theme/useThemedStyles';
import AppText from './AppText';

const MAX_FONT_SCALE = 1.4;

interface DateTileProps {
  date: CalendarDate;
}

export default function DateTile({ date }: DateTileProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { month, day } = formatDateTile(date);

  return (
    <View
      accessible
      role="img"
      aria-label={formatMonthDay(getDateParts(date), null)}
      style={styles.tile}
    >
      <AppText
        color="danger"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.month}
      >
        {month}
      </AppText>
      <AppText
        variant="heading"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.day}
      >
        {day}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: {
      minWidth: 44,
      minHeight: 44,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xs,
      borderRadius: radii.control,
      backgroundColor: colors.control,
    },
    month: {
      fontFamily: fonts.bold,
      fontSize: 10,
      lineHeight: 12,
      letterSpacing: 0.5,
    },
    day: { lineHeight: 19 },
  });
