import { Linking } from 'react-native';
import type { ExternalApps } from '../device';

export const externalApps: ExternalApps = {
  openDialer: phone => Linking.openURL(`tel:${phone}`),
  openMessages: phone => Linking.openURL(`sms:${phone}`),
  openAppSettings: () => Linking.openSettings(),
};
