import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import EmptyState from '../common/EmptyState';
import Orbit, { type Satellite } from '../common/Orbit';
import { GESTURE_APPEARANCES } from '../gestures/gestureAppearances';

const SATELLITES: Satellite[] = [
  { icon: GESTURE_APPEARANCES.hug.icon, ring: 'inner', angle: 305, size: 48 },
  {
    icon: GESTURE_APPEARANCES.thinking_of_you.icon,
    ring: 'outer',
    angle: 42,
    size: 44,
  },
  {
    icon: GESTURE_APPEARANCES.love_surge.icon,
    ring: 'inner',
    angle: 132,
    size: 44,
  },
];

export default function EmptyInboxState(): ReactElement {
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={<Orbit satellites={SATELLITES} />}
      title="All quiet here"
      message="This is where hugs, link requests and shared borrowings arrive."
      action={{
        label: 'See your friends',
        onPress: () => navigation.navigate('Tabs', { screen: 'Friends' }),
      }}
    />
  );
}
