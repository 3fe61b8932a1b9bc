import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAsyncPress } from '../../hooks/useAsyncPress';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import FieldError from './FieldError';
import GroupRowContent, { type GroupRowContentProps } from './GroupRowContent';
import Icon from './Icon';
import Touchable from './Touchable';

interface GroupRowProps extends Omit<GroupRowContentProps, 'trailing'> {
  /** Without it the row is read-only and has no chevron. */
  onPress?: () => unknown;
  /** A control that replaces the chevron. */
  action?: ReactNode;
  error?: string;
}

export default function GroupRow({
  onPress,
  action,
  error,
  ...contentProps
}: GroupRowProps): ReactElement {
  const { colors } = useTheme();
  const { isPending, handlePress } = useAsyncPress(() => onPress?.());

  const { label, value, description, isDestructive } = contentProps;
  const chevron = !isDestructive && !action && (
    <Icon icon={ChevronRight} size={18} color="textSecondary" />
  );

  return (
    <View>
      <View style={styles.row}>
        {onPress ? (
          <Touchable
            aria-label={value ? `${label}, ${value}` : label}
            accessibilityHint={description}
            aria-busy={isPending}
            onPress={handlePress}
            style={styles.main}
          >
            <GroupRowContent
              {...contentProps}
              trailing={
                isPending ? (
                  <ActivityIndicator color={colors.textSecondary} />
                ) : (
                  chevron
                )
              }
            />
          </Touchable>
        ) : (
          <View accessible style={styles.main}>
            <GroupRowContent {...contentProps} />
          </View>
        )}
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {error ? (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  action: { marginLeft: -spacing.lg, marginRight: spacing.xs },
  error: {
    marginTop: -spacing.lg,
    paddingLeft: 48,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
    pointerEvents: 'none',
  },
});
