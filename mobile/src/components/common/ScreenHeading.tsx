import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import AppText from './AppText';

interface ScreenHeadingProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

export default function ScreenHeading({
  illustration,
  title,
  message,
}: ScreenHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {illustration}
      <AppText
        role="heading"
        variant="largeTitle"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center' },
  title: { marginTop: spacing.lg },
  message: { maxWidth: 290, marginTop: 6 },
});
