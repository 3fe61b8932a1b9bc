import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing } from '../../theme/metrics';
import AppText from './AppText';
import Touchable from './Touchable';

interface ListRowProps {
  title: string;
  titleLineCount?: number;
  subtitle?: ReactNode;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Follows the title, or wraps under it. */
  badge?: ReactNode;
  /** Static content at the end of the row. */
  trailing?: ReactNode;
  /** A control at the end of the row. It is a sibling of the row's button, so screen readers reach both. */
  action?: ReactNode;
  onPress?: () => void;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  accessibilityLabel?: string;
}

export default function ListRow({
  title,
  titleLineCount = 1,
  subtitle,
  subtitleLineCount = 1,
  leading,
  badge,
  trailing,
  action,
  onPress,
  isChecked,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const lineMultiplier = isLargeText ? 3 : 1;
  // A checkbox does not grow with the text, so it stays at the end of the row.
  const isTrailingStacked = isLargeText && isChecked === undefined;
  const mainStyle = [styles.main, isLargeText && styles.wideMain];

  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText
            variant="bodyStrong"
            numberOfLines={titleLineCount * lineMultiplier}
            style={styles.title}
          >
            {title}
          </AppText>
          {badge}
        </View>
        {subtitle ? (
          <AppText
            variant="footnote"
            color="textSecondary"
            numberOfLines={subtitleLineCount * lineMultiplier}
          >
            {subtitle}
          </AppText>
        ) : null}
        {isTrailingStacked && (
          <View style={styles.stackedTrailing}>{trailing}</View>
        )}
      </View>
      {!isTrailingStacked && trailing}
    </>
  );

  return (
    <View style={[styles.row, isLargeText && styles.wrapped]}>
      {onPress ? (
        <Touchable
          role={isChecked === undefined ? 'button' : 'checkbox'}
          aria-checked={isChecked}
          aria-label={accessibilityLabel}
          onPress={onPress}
          style={mainStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={accessibilityLabel} style={mainStyle}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexWrap: 'wrap',
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  wrapped: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  // Moves a wide action to a line of its own.
  wideMain: { minWidth: '70%' },
  title: { maxWidth: '100%' },
  stackedTrailing: { alignItems: 'flex-start' },
});
