import type { DeviceInfo } from '../../src/platform/device';

export class FakeDeviceInfo implements DeviceInfo {
  constructor(public deviceName = 'Test phone') {}

  async getDeviceName(): Promise<string> {
    return this.deviceName;
  }

  getAppVersion(): string {
    return '1.0.0';
  }
}
