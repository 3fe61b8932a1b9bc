import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { gradients } from '../../theme/gradients';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import GradientCircle from '../common/GradientCircle';
import Icon from '../common/Icon';

/** Continues the native launch screen until the first screen is ready. */
export default function LaunchView(): ReactElement {
  const styles = useThemedStyles(createStyles);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Starting Fondly"
      style={styles.screen}
    >
      <GradientCircle gradient={gradients.brand} size={96}>
        <Icon icon={Heart} size={48} color="onAccent" />
      </GradientCircle>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.background,
    },
  });
