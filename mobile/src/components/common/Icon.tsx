import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the enclosing control carries the accessible label. */
export default function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
