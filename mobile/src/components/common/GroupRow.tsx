import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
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
  error?: string;
}

export default function GroupRow({
  onPress,
  error,
  ...contentProps
}: GroupRowProps): ReactElement {
  const { colors } = useTheme();
  const { isPending, handlePress } = useAsyncPress(() => onPress?.());

  const { label, value, description, isDestructive } = contentProps;
  const accessibilityLabel = value ? `${label}, ${value}` : label;
  const chevron = !isDestructive && (
    <Icon icon={ChevronRight} size={18} color="textSecondary" />
  );

  return (
    <View>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          accessibilityHint={description}
          aria-busy={isPending}
          onPress={handlePress}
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
        <View accessible>
          <GroupRowContent {...contentProps} />
        </View>
      )}
      {error ? (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  error: {
    marginTop: -spacing.lg,
    paddingLeft: 48,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
    pointerEvents: 'none',
  },
});
