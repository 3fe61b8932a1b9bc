import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { getInitials } from '../../domain/names';
import { gradients } from '../../theme/gradients';
import GradientCircle from '../common/GradientCircle';
import Icon from '../common/Icon';

const ICON_SIZE_RATIO = 0.45;

interface MemberAvatarProps {
  /** An empty name shows an icon instead of initials. */
  name: string;
  size: number;
}

/** The signed-in member's avatar, which has the brand gradient. */
export default function MemberAvatar({
  name,
  size,
}: MemberAvatarProps): ReactElement {
  return (
    <GradientCircle gradient={gradients.brand} size={size}>
      {name ? (
        getInitials(name)
      ) : (
        <Icon
          icon={UserRound}
          size={Math.round(size * ICON_SIZE_RATIO)}
          color="onAccent"
        />
      )}
    </GradientCircle>
  );
}
