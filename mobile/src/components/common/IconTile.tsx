import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toneRoles, type Tone } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import Icon from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export default function IconTile({
  icon,
  tone = 'accent',
  size = 44,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { fill, foreground } = toneRoles[tone];

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: Math.round(size * 0.28),
          backgroundColor: colors[fill],
        },
      ]}
    >
      <Icon icon={icon} size={Math.round(size * 0.45)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
