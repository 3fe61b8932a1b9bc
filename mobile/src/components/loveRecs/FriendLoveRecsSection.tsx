import { useNavigation } from '@react-navigation/native';
import BookHeart from 'lucide-react-native/icons/book-heart';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getFirstName } from '../../domain/names';
import { useAppSelector } from '../../store/hooks';
import { selectLoveRecHistory } from '../../store/loveRecs/loveRecSelectors';
import type { Friend } from '../../types/api';
import Button from '../common/Button';
import EmptySectionRow from '../common/EmptySectionRow';
import SectionHeader from '../common/SectionHeader';
import LoveRecGroup from './LoveRecGroup';

interface FriendLoveRecsSectionProps {
  friend: Friend;
}

export default function FriendLoveRecsSection({
  friend,
}: FriendLoveRecsSectionProps): ReactElement {
  const navigation = useNavigation();
  const loveRecs = useAppSelector(state =>
    selectLoveRecHistory(state, friend.id),
  );

  const params = { friendId: friend.id };
  const firstName = getFirstName(friend.name);

  function addLoveRec(): void {
    navigation.navigate('LoveRecEdit', params);
  }

  return (
    <View>
      <SectionHeader
        title="Loves & recs"
        action={{ label: 'Add love or rec', onPress: addLoveRec }}
      />
      {loveRecs.length === 0 ? (
        <EmptySectionRow
          icon={BookHeart}
          title="What’s worth passing on?"
          message="Books, films, music and places."
          onPress={addLoveRec}
        />
      ) : (
        <>
          <LoveRecGroup
            title="Mine"
            loveRecs={loveRecs.filter(({ direction }) => direction === 'given')}
            emptyText={`What would ${firstName} enjoy?`}
          />
          <LoveRecGroup
            title="Theirs"
            loveRecs={loveRecs.filter(
              ({ direction }) => direction === 'received',
            )}
            emptyText={`Next time, ask what ${firstName} loves.`}
          />
          <Button
            label={`See history (${loveRecs.length})`}
            variant="secondary"
            size="medium"
            onPress={() => navigation.navigate('LoveRecs', params)}
          />
        </>
      )}
    </View>
  );
}
