import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import type { ReactElement } from 'react';

import { DEFAULT_FRIEND_FIELDS } from '../../domain/friendDefaults';
import { formatCatchUpLoad } from '../../domain/intervals';
import type { Friend } from '../../types/api';
import Hint from '../common/Hint';

interface CatchUpLoadHintProps {
  otherFriends: readonly Friend[];
  /** The number of friends that the form saves with `intervalDays`. */
  friendCount: number;
  intervalDays: number;
}

export default function CatchUpLoadHint({
  otherFriends,
  friendCount,
  intervalDays,
}: CatchUpLoadHintProps): ReactElement {
  const formFriends = Array.from({ length: friendCount }, () => ({
    ...DEFAULT_FRIEND_FIELDS,
    intervalDays,
  }));

  return (
    <Hint
      icon={BatteryMedium}
      iconColor="success"
      text={`In all, that’s ${formatCatchUpLoad([...otherFriends, ...formFriends])}.`}
    />
  );
}
