import { ApiError } from '../../api/ApiError';
import { usePlatform } from '../../hooks/usePlatform';
import { useAppDispatch } from '../../store/hooks';
import { requestCode } from '../../store/session/sessionThunks';

const RESEND_INTERVAL_SECONDS = 30;

/** Rethrows `error` unless the server refused because it has just sent a code, which is still valid. */
function getRemainingResendSeconds(error: unknown): number {
  if (
    error instanceof ApiError &&
    error.code === 'rate_limited' &&
    error.retryAfterSeconds !== null &&
    error.retryAfterSeconds <= RESEND_INTERVAL_SECONDS
  ) {
    return error.retryAfterSeconds;
  }
  throw error;
}

/** Returns a function that sends a code to `phone`, and resolves to the time from which it can be resent. */
export function useSendCode(): (phone: string) => Promise<number> {
  const dispatch = useAppDispatch();
  const { clock } = usePlatform();

  return async phone => {
    const waitSeconds = await dispatch(requestCode(phone)).then(
      response => response.resendAfterSeconds,
      getRemainingResendSeconds,
    );
    return clock.getNow().getTime() + waitSeconds * 1_000;
  };
}
