import { useEffect } from 'react';
import { announceMessage } from './announceMessage';

/** Announces each new `message`. On a phone, the `alert` and `status` roles announce nothing. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
}
