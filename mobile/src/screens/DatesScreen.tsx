import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function DatesScreen(): ReactElement {
  return <View testID="DatesScreen" />;
}
