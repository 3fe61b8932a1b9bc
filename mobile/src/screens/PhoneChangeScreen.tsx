import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function PhoneChangeScreen(): ReactElement {
  return <View testID="PhoneChangeScreen" />;
}
