import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import AppText from '../common/AppText';

interface AuthHeadingProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

export default function AuthHeading({
  illustration,
  title,
  message,
}: AuthHeadingProps): ReactElement {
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
