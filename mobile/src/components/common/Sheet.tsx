import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import ActionSheet, {
  ScrollView,
  type ActionSheetRef,
} from 'react-native-actions-sheet';
import { radii, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import AppText from './AppText';
import DiscardDialog from './DiscardDialog';

/** iOS dismisses an unmounted modal asynchronously, and can refuse to present another until it has finished. */
const DISMISSAL_DURATION_MS = 50;

interface SheetProps {
  isVisible: boolean;
  /** The user asked to close the sheet. The parent closes it through `isVisible`. */
  onClose: () => void;
  /** The sheet has left the screen, so iOS can present another modal. */
  onHidden?: () => void;
  title?: string;
  /** Asks for confirmation before `onClose`. */
  isDirty?: boolean;
  /** Pass false when the child is the `FlatList` of react-native-actions-sheet. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** iOS cannot present sibling modals, so a dialog or picker that a sheet opens must be among its children. */
export default function Sheet({
  isVisible,
  onClose,
  onHidden,
  title,
  isDirty = false,
  isScrollable = true,
  children,
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const sheetRef = useRef<ActionSheetRef>(null);
  const [phase, setPhase] = useState<'idle' | 'presented' | 'dismissed'>(
    'idle',
  );
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);

  // ActionSheet's pan gesture retains the callbacks of its first render.
  const latestProps = useRef({ isDirty, onClose, onHidden });
  useEffect(() => {
    latestProps.current = { isDirty, onClose, onHidden };
  });

  useEffect(() => {
    if (phase === 'dismissed') {
      const timer = setTimeout(() => {
        setPhase('idle');
        latestProps.current.onHidden?.();
      }, DISMISSAL_DURATION_MS);
      return () => clearTimeout(timer);
    }
    if (phase === 'idle' && isVisible) {
      setPhase('presented');
      sheetRef.current?.show();
    } else if (phase === 'presented' && !isVisible) {
      sheetRef.current?.hide();
    }
  }, [isVisible, phase]);

  /** Returns false so that ActionSheet never closes by itself. */
  function requestClose(): boolean {
    if (latestProps.current.isDirty) {
      Keyboard.dismiss();
      setIsDiscardVisible(true);
    } else {
      latestProps.current.onClose();
    }
    return false;
  }

  function handleDiscard(): void {
    setIsDiscardVisible(false);
    onClose();
  }

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      disableElevation
      overlayColor={colors.backdrop}
      defaultOverlayOpacity={1}
      backdropProps={{
        role: 'button',
        'aria-label': 'Close',
        // Otherwise VoiceOver taps the backdrop's centre, which a tall sheet covers.
        onAccessibilityTap: requestClose,
      }}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
      onRequestClose={requestClose}
      onClose={() => setPhase('dismissed')}
    >
      <View onAccessibilityEscape={requestClose} style={styles.body}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="sheetTitle"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      <DiscardDialog
        isVisible={isDiscardVisible}
        onDiscard={handleDiscard}
        onCancel={() => setIsDiscardVisible(false)}
      />
    </ActionSheet>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    sheet: {
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    indicator: {
      width: 40,
      height: 5,
      marginTop: spacing.sm,
      marginBottom: 18,
      backgroundColor: colors.border,
    },
    body: { flexShrink: 1 },
    title: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
    content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  });
