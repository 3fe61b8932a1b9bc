import type { LucideIcon } from 'lucide-react-native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { Haptics } from '../../platform/device';
import type { Tone } from '../../theme/colors';
import { gradients, type Gradient } from '../../theme/gradients';
import type { GestureKind } from '../../types/api';

interface GestureAppearance {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  gradient: Gradient;
  haptic: Parameters<Haptics['trigger']>[0];
}

export const GESTURE_APPEARANCES: Record<GestureKind, GestureAppearance> = {
  hug: {
    label: 'Hug',
    icon: HeartHandshake,
    tone: 'warning',
    gradient: gradients.orange,
    haptic: 'soft',
  },
  love_surge: {
    label: 'Love surge',
    icon: HeartPulse,
    tone: 'danger',
    gradient: gradients.pink,
    haptic: 'heavy',
  },
  thinking_of_you: {
    label: 'Thinking of you',
    icon: Sparkles,
    tone: 'accent',
    gradient: gradients.violet,
    haptic: 'success',
  },
};
