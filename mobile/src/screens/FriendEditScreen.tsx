import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function FriendEditScreen(): ReactElement {
  return <View testID="FriendEditScreen" />;
}
