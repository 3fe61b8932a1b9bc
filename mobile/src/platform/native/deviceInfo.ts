import { getDeviceName, getModel, getVersion } from 'react-native-device-info';
import { LIMITS } from '../../types/api';
import type { DeviceInfo } from '../device';

// Since iOS 16 the name is only the device class. Android returns `unknown` when it has none.
const GENERIC_DEVICE_NAMES = ['', 'unknown', 'iPhone', 'iPad'];

export const deviceInfo: DeviceInfo = {
  async getDeviceName() {
    const deviceName = (await getDeviceName()).trim();
    const isUsable =
      !GENERIC_DEVICE_NAMES.includes(deviceName) &&
      deviceName.length <= LIMITS.shortTextLength;
    return isUsable ? deviceName : getModel();
  },
  getAppVersion: getVersion,
};
