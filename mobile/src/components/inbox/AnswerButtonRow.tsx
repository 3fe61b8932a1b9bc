import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../../hooks/useDoubleTapDetector';
import { useAppSelector } from '../../store/hooks';
import { selectWaitingEvents } from '../../store/inbox/inboxSelectors';
import { spacing } from '../../theme/metrics';

interface AnswerButtonRowProps {
  children: ReactNode;
}

/**
 * Holds the buttons that answer a link request or a proposal. They ignore touches briefly after
 * another card is removed, because this card may have moved under the second tap of a double tap.
 */
export default function AnswerButtonRow({
  children,
}: AnswerButtonRowProps): ReactElement {
  const cardCount = useAppSelector(state => selectWaitingEvents(state).length);
  const [delayedCardCount, setDelayedCardCount] = useState(cardCount);

  useEffect(() => {
    if (cardCount === delayedCardCount) {
      return undefined;
    }
    const timer = setTimeout(
      () => setDelayedCardCount(cardCount),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [cardCount, delayedCardCount]);

  return (
    <View style={[styles.row, cardCount < delayedCardCount && styles.locked]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  locked: { pointerEvents: 'box-only' },
});
