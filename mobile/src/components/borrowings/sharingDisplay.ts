import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';

import type { SharingState } from '../../domain/borrowingSharing';
import type { Tone } from '../../theme/colors';

interface SharingDisplay {
  icon: LucideIcon;
  tone: Tone;
  /** Null when the state has no badge. */
  badgeLabel: string | null;
}

export const SHARING_DISPLAYS: Record<SharingState, SharingDisplay> = {
  local: { icon: Lock, tone: 'neutral', badgeLabel: null },
  unsent: { icon: CloudUpload, tone: 'neutral', badgeLabel: 'unsent' },
  proposed: { icon: Clock, tone: 'warning', badgeLabel: 'proposed' },
  confirmed: { icon: Check, tone: 'success', badgeLabel: 'confirmed' },
  declined: { icon: X, tone: 'danger', badgeLabel: 'declined' },
  unlinked: { icon: Link2Off, tone: 'neutral', badgeLabel: 'unlinked' },
};
