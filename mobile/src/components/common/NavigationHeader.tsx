import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing } from '../../theme/metrics';
import AppText from './AppText';
import IconButton from './IconButton';

const DISMISS_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

interface NavigationHeaderProps {
  title?: string;
  variant?: keyof typeof DISMISS_BUTTONS;
  /** Defaults to `navigation.goBack`. */
  onDismiss?: () => void;
  actions?: ReactNode;
  /** The number of buttons in `actions`, for which a long title leaves room. */
  actionCount?: number;
}

export default function NavigationHeader({
  title,
  variant = 'back',
  onDismiss,
  actions,
  actionCount = 1,
}: NavigationHeaderProps): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  // Yoga adds a side's share of the free space to its minWidth, so unequal minimums would move the title off centre.
  const sideStyle = [
    styles.side,
    { minWidth: actionCount * (sizes.touchTarget + spacing.xs) },
  ];

  return (
    <View style={styles.header}>
      <View style={sideStyle}>
        <IconButton
          {...DISMISS_BUTTONS[variant]}
          onPress={onDismiss ?? (() => navigation.goBack())}
        />
      </View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="headline"
          align="center"
          numberOfLines={isLargeText ? 2 : 1}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[sideStyle, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
  },
  side: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  actions: {
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
