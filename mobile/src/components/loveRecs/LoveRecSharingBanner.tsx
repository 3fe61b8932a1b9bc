import CloudOff from 'lucide-react-native/icons/cloud-off';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';

import { getLoveRecSharing } from '../../domain/loveRecs';
import { useFirstName } from '../../hooks/useFirstName';
import type { LoveRec } from '../../types/api';
import Banner from '../common/Banner';

interface LoveRecSharingBannerProps {
  loveRec: LoveRec;
}

/** Explains the sharing states that the Share switch cannot show. */
export default function LoveRecSharingBanner({
  loveRec,
}: LoveRecSharingBannerProps): ReactElement | null {
  const firstName = useFirstName(loveRec.friendId);

  switch (getLoveRecSharing(loveRec)) {
    case 'unsent':
      return (
        <Banner
          icon={CloudOff}
          tone="warning"
          title="Not sent yet"
          message={`${firstName} gets it as soon as you’re online.`}
        />
      );
    case 'unlinked':
      return (
        <Banner
          icon={Unlink}
          tone="neutral"
          title="No longer shared"
          message={`This copy is yours. Changes don’t reach ${firstName}.`}
        />
      );
    default:
      return null;
  }
}
