import type { ReactElement, ReactNode } from 'react';
import {
  Modal,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';

interface OverlayProps {
  isVisible: boolean;
  /** Called on a backdrop press, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export default function Overlay({
  isVisible,
  onDismiss,
  style,
  children,
}: OverlayProps): ReactElement {
  const styles = useThemedStyles(createStyles);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS ignores a request to present or dismiss another modal during an exit animation.
      animationType={isVisible ? 'fade' : 'none'}
      onRequestClose={onDismiss}
    >
      <View onAccessibilityEscape={onDismiss} style={[styles.backdrop, style]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </Modal>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
  });
