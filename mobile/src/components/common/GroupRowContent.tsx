import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing } from '../../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';

export interface GroupRowContentProps {
  icon: LucideIcon;
  label: string;
  description?: string;
  value?: string;
  isDestructive?: boolean;
  trailing?: ReactNode;
}

/** The layout that every row of a `RowGroup` shares. */
export default function GroupRowContent({
  icon,
  label,
  description,
  value,
  isDestructive = false,
  trailing,
}: GroupRowContentProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.row}>
      <Icon icon={icon} color={isDestructive ? 'danger' : 'textSecondary'} />
      <View style={[styles.texts, !isLargeText && styles.inlineTexts]}>
        <View style={styles.labels}>
          <AppText color={isDestructive ? 'danger' : 'text'}>{label}</AppText>
          {description !== undefined && (
            <AppText variant="footnote" color="textSecondary">
              {description}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText
            color="textSecondary"
            numberOfLines={isLargeText ? 2 : 1}
            style={!isLargeText && styles.inlineValue}
          >
            {value}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingVertical: 10,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1 },
  inlineTexts: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  labels: { flexShrink: 1 },
  inlineValue: { maxWidth: '60%' },
});
