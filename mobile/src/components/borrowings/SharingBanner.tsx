import type { ReactElement } from 'react';

import type { SharingState } from '../../domain/borrowingSharing';
import { formatLeadingName } from '../../domain/names';
import Banner from '../common/Banner';
import { SHARING_DISPLAYS } from './sharingDisplay';

interface SharingBannerProps {
  sharingState: SharingState;
  firstName: string;
  /** Shows the Share button. */
  onShare?: () => Promise<void>;
}

function getTexts(
  sharingState: SharingState,
  name: string,
): { title: string; message: string } {
  const texts = {
    local: {
      title: 'Only on your list',
      message: `Share it, with its note, for ${name} to confirm.`,
    },
    unsent: {
      title: 'Not sent yet',
      message: `${formatLeadingName(name)} will be asked to confirm as soon as you’re online.`,
    },
    proposed: {
      title: `Waiting for ${name}`,
      message: 'Once it’s confirmed, it’s on both your lists.',
    },
    confirmed: {
      title: `Confirmed with ${name}`,
      message: 'Changes reach both your lists.',
    },
    declined: {
      title: `${formatLeadingName(name)} declined this`,
      message: 'It stays on your list only.',
    },
    unlinked: {
      title: 'No longer shared',
      message: `This copy is yours. Changes don’t reach ${name}.`,
    },
  };
  return texts[sharingState];
}

export default function SharingBanner({
  sharingState,
  firstName,
  onShare,
}: SharingBannerProps): ReactElement | null {
  if (sharingState === 'local' && !onShare) {
    return null;
  }

  const { icon, tone } = SHARING_DISPLAYS[sharingState];

  return (
    <Banner
      icon={icon}
      tone={tone}
      {...getTexts(sharingState, firstName)}
      action={onShare && { label: 'Share', onPress: onShare }}
    />
  );
}
