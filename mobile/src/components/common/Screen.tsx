import { useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useScrollEdge } from '../../hooks/useScrollEdge';
import { sizes, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import ScrollFade from './ScrollFade';

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom of the screen, and above the keyboard. */
  footer?: ReactNode;
  /** Drawn behind the content and the status bar. */
  backdrop?: ReactNode;
  /** Pass false when the child is a list, and give that list `useListProps()`. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  onScroll?: ScrollViewProps['onScroll'];
  children: ReactNode;
}

export default function Screen({
  header,
  footer,
  backdrop,
  isScrollable = true,
  contentStyle,
  onScroll,
  children,
}: ScreenProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollEdge = useScrollEdge();

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    scrollEdge.onScroll(event);
    onScroll?.(event);
  }

  // While the keyboard is open it covers the part of the footer that clears the home indicator.
  const footerOverlap = bottomInset - spacing.md;
  const heightAboveKeyboard = footer ? footerHeight - footerOverlap : 0;

  return (
    <View style={styles.screen}>
      {backdrop && (
        <View aria-hidden style={styles.backdrop}>
          {backdrop}
        </View>
      )}
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {header}
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={heightAboveKeyboard + sizes.field}
            onScroll={handleScroll}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            style={[styles.fill, scrollEdge.style]}
            contentContainerStyle={[
              styles.scrollContent,
              { paddingBottom: footer ? spacing.lg : bottomInset },
              contentStyle,
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && (
          <KeyboardStickyView offset={{ opened: footerOverlap }}>
            <View
              onLayout={event =>
                setFooterHeight(event.nativeEvent.layout.height)
              }
              style={[styles.footer, { paddingBottom: bottomInset }]}
            >
              <ScrollFade height={spacing.lg} />
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    fill: { flex: 1 },
    scrollContent: { flexGrow: 1, paddingHorizontal: spacing.gutter },
    footer: {
      gap: spacing.sm,
      paddingTop: spacing.sm,
      paddingHorizontal: spacing.gutter,
      backgroundColor: colors.background,
    },
  });
