import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorCode } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import { formatLeadingName } from '../../domain/names';
import { useFirstName } from '../../hooks/useFirstName';
import { usePlatform } from '../../hooks/usePlatform';
import {
  confirmProposal,
  declineProposal,
} from '../../store/borrowings/borrowingThunks';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/store';
import { spacing } from '../../theme/metrics';
import type { Borrowing } from '../../types/api';
import { announceMessage } from '../common/announceMessage';
import Hint from '../common/Hint';
import OnlineButton from '../common/OnlineButton';
import { showErrorToast, showToast } from '../common/showToast';
import AnswerButtonRow from '../inbox/AnswerButtonRow';

interface ProposalActionsProps {
  proposal: Borrowing;
  size: 'medium' | 'large';
  onAnswerStart?: () => void;
  onAnswerEnd?: (isStored: boolean) => void;
}

export default function ProposalActions({
  proposal,
  size,
  onAnswerStart,
  onAnswerEnd,
}: ProposalActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = usePlatform();
  const firstName = useFirstName(proposal.friendId);
  const [isAnswering, setIsAnswering] = useState(false);
  const [hasConflict, setHasConflict] = useState(false);

  const conflictMessage = `${formatLeadingName(firstName)} just changed this. Check the new details, then confirm.`;

  function showRefusal(error: unknown): void {
    switch (getErrorCode(error)) {
      case 'version_conflict':
        setHasConflict(true);
        announceMessage(conflictMessage);
        break;
      case 'not_found':
      case 'not_pending':
        showErrorToast('This borrowing no longer needs an answer');
        break;
      default:
        showErrorToast(getErrorMessage(error));
    }
  }

  async function sendAnswer(
    answer: AppThunk,
    successMessage: string,
  ): Promise<void> {
    if (isAnswering) {
      return;
    }
    setIsAnswering(true);
    onAnswerStart?.();
    try {
      await dispatch(answer);
      haptics.trigger('success');
      showToast(successMessage);
      onAnswerEnd?.(true);
    } catch (error) {
      showRefusal(error);
      onAnswerEnd?.(false);
    } finally {
      setIsAnswering(false);
    }
  }

  return (
    <View style={styles.container}>
      {hasConflict && (
        <View accessible role="alert" style={styles.conflict}>
          <Hint icon={RefreshCw} iconColor="warning" text={conflictMessage} />
        </View>
      )}
      <AnswerButtonRow>
        <OnlineButton
          label="Confirm"
          size={size}
          style={styles.button}
          onPress={() =>
            sendAnswer(
              confirmProposal(proposal),
              'Confirmed. It’s on both your lists.',
            )
          }
        />
        <OnlineButton
          label="Decline"
          variant="secondary"
          size={size}
          style={styles.button}
          onPress={() =>
            sendAnswer(
              declineProposal(proposal),
              `Declined. We’ll let ${firstName} know.`,
            )
          }
        />
      </AnswerButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  conflict: { marginTop: -spacing.sm },
  button: { flexGrow: 1 },
});
