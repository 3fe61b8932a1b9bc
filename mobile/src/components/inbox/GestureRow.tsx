import { memo, type ReactElement } from 'react';

import { playbackStarted } from '../../store/gestures/gesturePlaybackSlice';
import { useAppDispatch } from '../../store/hooks';
import type { Gesture } from '../../types/api';
import { GESTURE_APPEARANCES } from '../gestures/gestureAppearances';
import EventRow from './EventRow';
import { useEventText } from './useEventText';

interface GestureRowProps {
  gesture: Gesture;
  readUntilMs: number;
}

export default memo(function GestureRow({
  gesture,
  readUntilMs,
}: GestureRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const { title } = useEventText({ entity: 'gesture', record: gesture });

  const { icon, tone } = GESTURE_APPEARANCES[gesture.kind];

  return (
    <EventRow
      friendId={gesture.friendId}
      title={title}
      dateTime={gesture.sentAt}
      readUntilMs={readUntilMs}
      icon={icon}
      tone={tone}
      onPress={() => dispatch(playbackStarted(gesture.id))}
    />
  );
});
