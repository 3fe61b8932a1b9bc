import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { MAX_FONT_SCALE } from '../../theme/typography';
import Icon from './Icon';

const BASE_SIZE = 16;

interface FootnoteIconProps {
  icon: LucideIcon;
  color: ColorRole;
}

/** Scales with the system text size, so that it stays level with a footnote's first line. */
export default function FootnoteIcon({
  icon,
  color,
}: FootnoteIconProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const size = BASE_SIZE * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <View style={styles.frame}>
      <Icon icon={icon} size={size} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingTop: 1 },
});
