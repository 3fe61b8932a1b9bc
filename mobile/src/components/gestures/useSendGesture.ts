import { useEffect, useRef, useState } from 'react';

import { sendGesture } from '../../store/gestures/gestureThunks';
import { useAppDispatch } from '../../store/hooks';
import { createRecordId } from '../../store/records/recordThunks';
import type { GestureKind } from '../../types/api';

const SENT_DURATION_MS = 2500;

interface GestureSender {
  isSent: boolean;
  /** Rejects with the error of the call. */
  submitGesture: () => Promise<void>;
}

export function useSendGesture(
  friendId: string,
  kind: GestureKind,
): GestureSender {
  const dispatch = useAppDispatch();
  const [sentId, setSentId] = useState<string | null>(null);
  // A failed call may have reached the server, so its id is reused until one succeeds.
  const unconfirmedIdRef = useRef<string | null>(null);

  useEffect(() => {
    if (sentId !== null) {
      const timer = setTimeout(() => setSentId(null), SENT_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [sentId]);

  async function submitGesture(): Promise<void> {
    const id = unconfirmedIdRef.current ?? createRecordId();
    unconfirmedIdRef.current = id;
    setSentId(null);
    await dispatch(sendGesture({ id, friendId, kind }));
    unconfirmedIdRef.current = null;
    setSentId(id);
  }

  return { isSent: sentId !== null, submitGesture };
}
