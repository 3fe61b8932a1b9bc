import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function BlockedMembersScreen(): ReactElement {
  return <View testID="BlockedMembersScreen" />;
}
