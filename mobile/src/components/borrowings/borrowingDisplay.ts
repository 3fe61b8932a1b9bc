import Banknote from 'lucide-react-native/icons/banknote';
import Package from 'lucide-react-native/icons/package';

export const BORROWING_KIND_ICONS = { money: Banknote, item: Package };

export const DIRECTION_TONES = {
  lent: 'success',
  borrowed: 'warning',
} as const;

export const DIRECTION_LABELS = { lent: 'You lent', borrowed: 'You borrowed' };
