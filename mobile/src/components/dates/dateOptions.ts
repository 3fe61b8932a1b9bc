import type { LucideIcon } from 'lucide-react-native';
import Cake from 'lucide-react-native/icons/cake';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { MONTH_NAMES } from '../../domain/dateText';
import { LEAD_DAYS_OPTIONS } from '../../domain/specialDates';
import { DATE_KIND_LABELS, formatLeadDays } from '../../domain/specialDateText';
import { capitalizeText } from '../../domain/text';
import type { ColorRole } from '../../theme/colors';
import type { LeadDays, SpecialDate } from '../../types/api';
import type { Option } from '../common/types';

const MAX_DAY = 31;

export const DATE_KIND_ICONS: Record<
  SpecialDate['kind'],
  { icon: LucideIcon; color: ColorRole }
> = {
  birthday: { icon: Cake, color: 'warning' },
  friendiversary: { icon: Sparkles, color: 'accentText' },
  other: { icon: CalendarHeart, color: 'success' },
};

export const KIND_OPTIONS: Option<SpecialDate['kind']>[] = [
  {
    value: 'birthday',
    label: DATE_KIND_LABELS.birthday,
    icon: DATE_KIND_ICONS.birthday.icon,
  },
  {
    value: 'friendiversary',
    label: DATE_KIND_LABELS.friendiversary,
    icon: DATE_KIND_ICONS.friendiversary.icon,
  },
  { value: 'other', label: 'Other', icon: DATE_KIND_ICONS.other.icon },
];

export const MONTH_OPTIONS: Option<number>[] = MONTH_NAMES.map(
  (label, index) => ({ value: index + 1, label }),
);

export const DAY_OPTIONS: Option<number>[] = Array.from(
  { length: MAX_DAY },
  (_, index) => ({ value: index + 1, label: String(index + 1) }),
);

export const REMINDER_OPTIONS: Option<LeadDays>[] = LEAD_DAYS_OPTIONS.map(
  value => ({ value, label: capitalizeText(formatLeadDays(value)) }),
);
