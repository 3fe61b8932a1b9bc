import Cake from 'lucide-react-native/icons/cake';
import UserRound from 'lucide-react-native/icons/user-round';

import type { Satellite } from './Orbit';

/** The illustration of a friend list that is empty or still loading. */
export const FRIEND_SATELLITES: Satellite[] = [
  { ring: 'outer', angle: 47, size: 40, icon: Cake },
  { ring: 'inner', angle: 313, size: 44, icon: UserRound },
  { ring: 'inner', angle: 118, size: 40, icon: UserRound },
];
