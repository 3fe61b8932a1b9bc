import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hideMessage } from 'react-native-flash-message';
import { radii, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import type { Action } from './types';

interface ToastProps {
  message: string;
  isError: boolean;
  actions: readonly Action[];
}

export default function Toast({
  message,
  isError,
  actions,
}: ToastProps): ReactElement {
  const styles = useThemedStyles(createStyles);

  function handleActionPress(action: Action): void {
    hideMessage();
    action.onPress();
  }

  return (
    <View style={styles.toast}>
      <View
        accessible
        role={isError ? 'alert' : 'status'}
        style={styles.summary}
      >
        <Icon
          icon={isError ? CircleAlert : CircleCheck}
          color={isError ? 'danger' : 'success'}
        />
        <AppText style={styles.message}>{message}</AppText>
      </View>
      <View style={styles.actions}>
        {actions.map(action => (
          <Button
            key={action.label}
            label={action.label}
            variant="text"
            size="small"
            onPress={() => handleActionPress(action)}
          />
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    toast: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      marginHorizontal: spacing.gutter,
      paddingHorizontal: spacing.lg,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.floating,
      boxShadow: `0 6px 20px ${colors.shadow}`,
    },
    summary: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingVertical: 14,
      paddingRight: spacing.sm,
    },
    message: { flexShrink: 1 },
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      flexShrink: 1,
      columnGap: spacing.lg,
    },
  });
