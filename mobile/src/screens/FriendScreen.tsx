import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function FriendScreen(): ReactElement {
  return <View testID="FriendScreen" />;
}
