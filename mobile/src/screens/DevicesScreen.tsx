import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function DevicesScreen(): ReactElement {
  return <View testID="DevicesScreen" />;
}
