import type { ReactElement } from 'react';

import Button from '../common/Button';
import { useCountdown } from './useCountdown';

interface ResendButtonProps {
  resendAtMs: number;
  isPrimary: boolean;
  onPress: () => Promise<void>;
}

export default function ResendButton({
  resendAtMs,
  isPrimary,
  onPress,
}: ResendButtonProps): ReactElement {
  const remainingSeconds = useCountdown(resendAtMs);

  const isWaiting = remainingSeconds > 0;
  const countdown = `0:${String(remainingSeconds).padStart(2, '0')}`;

  return (
    <Button
      label={isWaiting ? `Send a new code in ${countdown}` : 'Send a new code'}
      variant={isPrimary ? 'primary' : 'text'}
      size={isPrimary ? 'large' : 'medium'}
      isDisabled={isWaiting}
      onPress={onPress}
    />
  );
}
