import type { ReactElement } from 'react';

import { selectPlayingGesture } from '../../store/gestures/gestureSelectors';
import { useAppSelector } from '../../store/hooks';
import ReceivedGesture from './ReceivedGesture';

/** Mount it once, above the navigator. Touches pass through it. */
export default function ReceivedGestureOverlay(): ReactElement | null {
  const gesture = useAppSelector(selectPlayingGesture);

  return gesture ? (
    <ReceivedGesture key={gesture.id} gesture={gesture} />
  ) : null;
}
