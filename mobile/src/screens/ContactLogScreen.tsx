import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function ContactLogScreen(): ReactElement {
  return <View testID="ContactLogScreen" />;
}
