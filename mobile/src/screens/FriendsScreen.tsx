import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function FriendsScreen(): ReactElement {
  return <View testID="FriendsScreen" />;
}
