import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getInitials } from '../../domain/names';
import { getAvatarGradient } from '../../theme/gradients';
import GradientCircle from './GradientCircle';
import ProgressRing from './ProgressRing';

interface AvatarProps {
  id: string;
  name: string;
  size?: 44 | 48 | 56 | 76;
  /** The elapsed fraction of the friend's interval. Adds a ring around `size`. */
  progress?: number;
  isOverdue?: boolean;
}

/** Decorative: the name and the due state are always written beside it. */
export default memo(function Avatar({
  id,
  name,
  size = 44,
  progress,
  isOverdue = false,
}: AvatarProps): ReactElement {
  const circle = (
    <GradientCircle gradient={getAvatarGradient(id)} size={size}>
      {getInitials(name)}
    </GradientCircle>
  );

  if (progress === undefined) {
    return circle;
  }

  const isLarge = size === 76;
  const ringSize = size + (isLarge ? 16 : 12);

  return (
    <View
      aria-hidden
      style={[styles.ring, { width: ringSize, height: ringSize }]}
    >
      <ProgressRing
        progress={progress}
        size={ringSize}
        strokeWidth={isLarge ? 4 : 2.5}
        color={isOverdue ? 'danger' : 'accentText'}
      />
      {circle}
    </View>
  );
});

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
