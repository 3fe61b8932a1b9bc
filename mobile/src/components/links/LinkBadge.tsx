import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectIsOnApp } from '../../store/links/linkSelectors';
import type { Friend } from '../../types/api';
import Badge from '../common/Badge';

interface LinkBadgeProps {
  friend: Friend;
}

export default function LinkBadge({
  friend,
}: LinkBadgeProps): ReactElement | null {
  const isOnApp = useAppSelector(state => selectIsOnApp(state, friend.id));

  if (friend.linkedUserId !== null) {
    return <Badge label="linked" tone="success" icon={Link2} />;
  }

  return isOnApp ? <Badge label="on the app" /> : null;
}
