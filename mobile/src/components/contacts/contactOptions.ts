import type { LucideIcon } from 'lucide-react-native';
import Annoyed from 'lucide-react-native/icons/annoyed';
import Coffee from 'lucide-react-native/icons/coffee';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Frown from 'lucide-react-native/icons/frown';
import Laugh from 'lucide-react-native/icons/laugh';
import Meh from 'lucide-react-native/icons/meh';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Smile from 'lucide-react-native/icons/smile';

import { MOOD_LABELS } from '../../domain/contacts';
import type { Connect } from '../../types/api';
import type { Option } from '../common/types';

export const CONTACT_TYPE_ICONS: Record<Connect['type'], LucideIcon> = {
  call: Phone,
  message: MessageCircle,
  meet: Coffee,
  other: Ellipsis,
};

export const CONTACT_TYPE_OPTIONS: Option<Connect['type']>[] = [
  { value: 'call', label: 'Call', icon: CONTACT_TYPE_ICONS.call },
  { value: 'message', label: 'Message', icon: CONTACT_TYPE_ICONS.message },
  { value: 'meet', label: 'Meet', icon: CONTACT_TYPE_ICONS.meet },
  { value: 'other', label: 'Other', icon: CONTACT_TYPE_ICONS.other },
];

const MOOD_ICONS = [Frown, Annoyed, Meh, Smile, Laugh];

export const MOOD_OPTIONS: Option<number>[] = MOOD_LABELS.map(
  (label, index) => ({
    value: index + 1,
    label,
    icon: MOOD_ICONS[index],
  }),
);
