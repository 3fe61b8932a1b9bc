import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function BorrowingEditScreen(): ReactElement {
  return <View testID="BorrowingEditScreen" />;
}
