import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function InboxScreen(): ReactElement {
  return <View testID="InboxScreen" />;
}
