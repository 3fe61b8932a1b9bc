import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function ProfileEditScreen(): ReactElement {
  return <View testID="ProfileEditScreen" />;
}
