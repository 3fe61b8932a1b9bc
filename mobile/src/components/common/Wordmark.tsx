import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { fonts } from '../../theme/typography';
import AppText from './AppText';

interface WordmarkProps {
  size?: 'header' | 'hero';
}

export default function Wordmark({
  size = 'header',
}: WordmarkProps): ReactElement {
  return (
    <AppText
      role="heading"
      allowFontScaling={false}
      style={[styles.wordmark, styles[size]]}
    >
      Fondly
    </AppText>
  );
}

const styles = StyleSheet.create({
  // The padding prevents clipping of the swashes, which overhang the glyph bounds.
  wordmark: {
    fontFamily: fonts.wordmark,
    paddingHorizontal: spacing.xs,
    marginHorizontal: -spacing.xs,
  },
  header: { fontSize: 36, lineHeight: 50 },
  hero: { fontSize: 60, lineHeight: 82 },
});
