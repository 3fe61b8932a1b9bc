import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Aquarius from 'lucide-react-native/icons/zodiac-aquarius';
import Aries from 'lucide-react-native/icons/zodiac-aries';
import Cancer from 'lucide-react-native/icons/zodiac-cancer';
import Capricorn from 'lucide-react-native/icons/zodiac-capricorn';
import Gemini from 'lucide-react-native/icons/zodiac-gemini';
import Leo from 'lucide-react-native/icons/zodiac-leo';
import Libra from 'lucide-react-native/icons/zodiac-libra';
import Pisces from 'lucide-react-native/icons/zodiac-pisces';
import Sagittarius from 'lucide-react-native/icons/zodiac-sagittarius';
import Scorpio from 'lucide-react-native/icons/zodiac-scorpio';
import Taurus from 'lucide-react-native/icons/zodiac-taurus';
import Virgo from 'lucide-react-native/icons/zodiac-virgo';
import type { ReactElement } from 'react';

import type { MonthDay } from '../../domain/calendarDate';
import { getZodiacSign, type ZodiacSign } from '../../domain/zodiac';
import Banner from '../common/Banner';

const SIGN_ICONS: Record<ZodiacSign['name'], LucideIcon> = {
  Aquarius,
  Aries,
  Cancer,
  Capricorn,
  Gemini,
  Leo,
  Libra,
  Pisces,
  Sagittarius,
  Scorpio,
  Taurus,
  Virgo,
};

interface ZodiacCardProps {
  friendId: string;
  birthday: MonthDay | undefined;
}

export default function ZodiacCard({
  friendId,
  birthday,
}: ZodiacCardProps): ReactElement {
  const navigation = useNavigation();

  if (!birthday) {
    return (
      <Banner
        icon={MoonStar}
        title="Zodiac sign"
        message="Needs their birthday."
        action={{
          label: 'Add birthday',
          onPress: () =>
            navigation.navigate('DateEdit', { friendId, kind: 'birthday' }),
        }}
      />
    );
  }

  const { name, text } = getZodiacSign(birthday);

  return <Banner icon={SIGN_ICONS[name]} title={name} message={text} />;
}
