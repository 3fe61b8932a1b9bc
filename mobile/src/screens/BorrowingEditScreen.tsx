import { useState, type ReactElement } from 'react';

import BorrowingForm from '../components/borrowings/BorrowingForm';
import ProposalDetails from '../components/borrowings/ProposalDetails';
import RecordNotFound from '../components/records/RecordNotFound';
import { useLastRecord } from '../components/records/useLastRecord';
import { isIncomingProposal } from '../domain/borrowings';
import type { Borrowing } from '../types/api';
import type { RootStackScreenProps } from '../types/navigation';

export default function BorrowingEditScreen({
  route,
}: RootStackScreenProps<'BorrowingEdit'>): ReactElement {
  const { borrowingId, friendId } = route.params ?? {};
  const { record: borrowing, isDeleted } = useLastRecord(
    'borrowing',
    borrowingId,
  );
  // An answer changes or deletes the record before the screen closes, so the answered version stays on screen.
  const [answeredProposal, setAnsweredProposal] = useState<Borrowing>();

  if (!borrowingId) {
    return <BorrowingForm initialFriendId={friendId} />;
  }
  if (!borrowing) {
    return <RecordNotFound />;
  }
  if (answeredProposal || (isIncomingProposal(borrowing) && !isDeleted)) {
    return (
      <ProposalDetails
        proposal={answeredProposal ?? borrowing}
        onAnswerStart={() => setAnsweredProposal(borrowing)}
        onAnswerFailed={() => setAnsweredProposal(undefined)}
      />
    );
  }
  if (isIncomingProposal(borrowing)) {
    return <RecordNotFound />;
  }
  return <BorrowingForm borrowing={borrowing} isDeleted={isDeleted} />;
}
