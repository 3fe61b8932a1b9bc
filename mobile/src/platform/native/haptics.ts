import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../device';

const FEEDBACK_TYPES = {
  selection: 'selection',
  soft: 'soft',
  heavy: 'impactHeavy',
  success: 'notificationSuccess',
} as const;

export const haptics: Haptics = {
  trigger: effect => trigger(FEEDBACK_TYPES[effect]),
};
