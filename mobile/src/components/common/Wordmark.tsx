import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { fonts } from '../../theme/typography';
import AppText from './AppText';

interface WordmarkProps {
  size?: 'header' | 'hero';
  align?: 'left' | 'center';
}

export default function Wordmark({
  size = 'header',
  align,
}: WordmarkProps): ReactElement {
  return (
    <AppText
      role="heading"
      allowFontScaling={false}
      align={align}
      style={[styles.wordmark, styles[size]]}
    >
      Fondly
    </AppText>
  );
}

const styles = StyleSheet.create({
  // The tail of the y overhangs the text's width, and Android clips it there even with padding.
  wordmark: { alignSelf: 'stretch', fontFamily: fonts.wordmark },
  header: { fontSize: 36, lineHeight: 50 },
  hero: { fontSize: 60, lineHeight: 82 },
});
