import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function DueFriendsScreen(): ReactElement {
  return <View testID="DueFriendsScreen" />;
}
