import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { selectIsOnline } from '../../store/device/deviceSelectors';
import { useAppSelector } from '../../store/hooks';
import Banner from '../common/Banner';

export default function OfflineBanner(): ReactElement | null {
  const isOnline = useAppSelector(selectIsOnline);

  if (isOnline) {
    return null;
  }

  return (
    <Banner
      icon={CloudOff}
      tone="neutral"
      title="You’re offline"
      message="Account changes need a connection."
    />
  );
}
