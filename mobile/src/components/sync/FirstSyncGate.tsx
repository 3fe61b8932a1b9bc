import type { ReactNode } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectIsFirstSyncComplete } from '../../store/sync/syncSelectors';
import FirstSyncState from './FirstSyncState';

interface FirstSyncGateProps {
  children: ReactNode;
}

/** Replaces `children` until the first sync is complete, for content that is wrong without every record. */
export default function FirstSyncGate({
  children,
}: FirstSyncGateProps): ReactNode {
  const isFirstSyncComplete = useAppSelector(selectIsFirstSyncComplete);

  return isFirstSyncComplete ? children : <FirstSyncState />;
}
