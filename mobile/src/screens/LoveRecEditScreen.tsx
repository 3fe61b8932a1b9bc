import type { ReactElement } from 'react';

import LoveRecForm from '../components/loveRecs/LoveRecForm';
import ReceivedLoveRec from '../components/loveRecs/ReceivedLoveRec';
import RecordNotFound from '../components/records/RecordNotFound';
import { useLastRecord } from '../components/records/useLastRecord';
import { getLoveRecSharing } from '../domain/loveRecs';
import type { RootStackScreenProps } from '../types/navigation';

export default function LoveRecEditScreen({
  route,
}: RootStackScreenProps<'LoveRecEdit'>): ReactElement {
  const { loveRecId, friendId } = route.params ?? {};
  const { record, isDeleted } = useLastRecord('loveRec', loveRecId);

  if (!loveRecId) {
    return <LoveRecForm initialFriendId={friendId} />;
  }
  if (!record) {
    return <RecordNotFound />;
  }
  if (getLoveRecSharing(record) === 'received') {
    return isDeleted ? (
      <RecordNotFound />
    ) : (
      <ReceivedLoveRec loveRec={record} />
    );
  }
  return <LoveRecForm loveRec={record} isDeleted={isDeleted} />;
}
