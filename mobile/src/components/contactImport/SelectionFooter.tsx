import type { ReactElement } from 'react';

import { formatCount, formatNumber } from '../../domain/text';
import { selectFriendCount } from '../../store/friends/friendSelectors';
import { useAppSelector } from '../../store/hooks';
import { LIMITS } from '../../types/api';
import AppText from '../common/AppText';
import Button from '../common/Button';
import FieldError from '../common/FieldError';

interface SelectionFooterProps {
  selectedCount: number;
  onContinue: () => void;
}

function formatLimitMessage(availableCount: number): string {
  const limitText = `Fondly holds ${formatCount(LIMITS.friendCount, 'friend')}`;
  return availableCount > 0
    ? `${limitText}, so choose ${formatNumber(availableCount)} at most.`
    : `${limitText}, and your list is full. Delete someone to make room.`;
}

export default function SelectionFooter({
  selectedCount,
  onContinue,
}: SelectionFooterProps): ReactElement {
  const friendCount = useAppSelector(selectFriendCount);

  const availableCount = LIMITS.friendCount - friendCount;
  const isOverLimit = Math.max(selectedCount, 1) > availableCount;

  return (
    <>
      {isOverLimit ? (
        <FieldError message={formatLimitMessage(availableCount)} isCentered />
      ) : (
        <AppText variant="footnote" color="textSecondary" align="center">
          Fondly saves only the people you choose.
        </AppText>
      )}
      <Button
        label={
          selectedCount > 0
            ? `Continue with ${formatCount(selectedCount, 'person', 'people')}`
            : 'Continue'
        }
        isDisabled={selectedCount === 0 || isOverLimit}
        onPress={onContinue}
      />
    </>
  );
}
