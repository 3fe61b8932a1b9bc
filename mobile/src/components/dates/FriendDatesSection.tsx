import { useNavigation } from '@react-navigation/native';
import Cake from 'lucide-react-native/icons/cake';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  findBirthday,
  getNextOccurrences,
  type VisibleDate,
} from '../../domain/specialDates';
import { selectFriendDates } from '../../store/dates/dateSelectors';
import { selectToday } from '../../store/device/deviceSelectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import type { Friend } from '../../types/api';
import EmptySectionRow from '../common/EmptySectionRow';
import SectionHeader from '../common/SectionHeader';
import FriendDateRow from './FriendDateRow';
import SharedBirthdaySheet from './SharedBirthdaySheet';
import ZodiacCard from './ZodiacCard';

interface FriendDatesSectionProps {
  friend: Friend;
}

export default function FriendDatesSection({
  friend,
}: FriendDatesSectionProps): ReactElement {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const dates = useAppSelector(state => selectFriendDates(state, friend.id));
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const friendId = friend.id;
  const birthday = findBirthday(dates);

  function addDate(): void {
    navigation.navigate('DateEdit', { friendId });
  }

  function openDate({ id, isShared }: VisibleDate): void {
    if (isShared) {
      setIsSheetVisible(true);
    } else {
      navigation.navigate('DateEdit', { friendId, specialDateId: id });
    }
  }

  return (
    <View>
      <SectionHeader
        title="Special dates"
        action={{ label: 'Add date', onPress: addDate }}
      />
      {getNextOccurrences(dates, today).map(occurrence => (
        <FriendDateRow
          key={occurrence.visibleDate.id}
          occurrence={occurrence}
          onPress={() => openDate(occurrence.visibleDate)}
        />
      ))}
      {dates.length === 0 && !friend.showZodiac && (
        <EmptySectionRow
          icon={Cake}
          title="Which days matter?"
          message="A birthday, or the day you met."
          onPress={addDate}
        />
      )}
      {friend.showZodiac && (
        <View style={styles.zodiac}>
          <ZodiacCard friendId={friendId} birthday={birthday} />
        </View>
      )}
      {birthday?.isShared && (
        <SharedBirthdaySheet
          birthday={birthday}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  zodiac: { marginTop: spacing.xs },
});
