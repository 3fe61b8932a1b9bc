import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import Overlay from './Overlay';
import SectionHeader from './SectionHeader';

interface WheelSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Holds an iOS picker wheel. `Sheet` cannot: its pan gesture would intercept the wheel's drags. */
export default function WheelSheet({
  isVisible,
  title,
  onClose,
  children,
}: WheelSheetProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <Overlay isVisible={isVisible} onDismiss={onClose} style={styles.overlay}>
      <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
        <SectionHeader
          title={title}
          action={{ label: 'Done', onPress: onClose }}
        />
        {children}
      </View>
    </Overlay>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    overlay: { justifyContent: 'flex-end' },
    panel: {
      paddingHorizontal: spacing.xl,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
  });
