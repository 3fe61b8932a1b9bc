import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Heart from 'lucide-react-native/icons/heart';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MapPin from 'lucide-react-native/icons/map-pin';
import Music from 'lucide-react-native/icons/music';
import Shapes from 'lucide-react-native/icons/shapes';
import Sparkle from 'lucide-react-native/icons/sparkle';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';

import { capitalizeText } from '../../domain/text';
import type { Tone } from '../../theme/colors';
import type { LoveRec } from '../../types/api';
import type { Option } from '../common/types';

type IconTable<Value extends string> = Record<
  Value,
  { icon: LucideIcon; tone: Tone }
>;

function createOptions<Value extends string>(
  table: IconTable<Value>,
): Option<Value>[] {
  return (Object.keys(table) as Value[]).map(value => ({
    value,
    label: capitalizeText(value),
    icon: table[value].icon,
  }));
}

export const CATEGORY_ICONS: IconTable<LoveRec['category']> = {
  book: { icon: BookOpen, tone: 'warning' },
  film: { icon: Clapperboard, tone: 'danger' },
  music: { icon: Music, tone: 'accent' },
  place: { icon: MapPin, tone: 'success' },
  other: { icon: Shapes, tone: 'neutral' },
};

export const STATUS_ICONS: IconTable<LoveRec['status']> = {
  new: { icon: Sparkle, tone: 'accent' },
  tried: { icon: Check, tone: 'neutral' },
  liked: { icon: ThumbsUp, tone: 'success' },
};

export const CATEGORY_OPTIONS = createOptions(CATEGORY_ICONS);
export const STATUS_OPTIONS = createOptions(STATUS_ICONS);

export const TYPE_OPTIONS: Option<LoveRec['type']>[] = [
  { value: 'rec', label: 'Recommendation', icon: Lightbulb },
  { value: 'love', label: 'Love', icon: Heart },
];

export const TYPE_NOUNS: Record<LoveRec['type'], string> = {
  rec: 'recommendation',
  love: 'love',
};
