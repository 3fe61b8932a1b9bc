import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getFirstName } from '../../domain/names';
import { useAppSelector } from '../../store/hooks';
import { selectLoveRecHistory } from '../../store/loveRecs/loveRecSelectors';
import type { Friend } from '../../types/api';
import Button from '../common/Button';
import Hint from '../common/Hint';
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

  return (
    <View>
      <SectionHeader
        title="Loves & recs"
        action={{
          label: 'Add love or rec',
          onPress: () => navigation.navigate('LoveRecEdit', params),
        }}
      />
      {loveRecs.length === 0 ? (
        <Hint text="Books, films, music and places worth passing on." />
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
