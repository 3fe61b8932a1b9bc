import type { ExternalApps } from '../../src/platform/device';

interface AppLaunch {
  app: 'dialer' | 'messages' | 'settings';
  phone?: string;
}

export class FakeExternalApps implements ExternalApps {
  readonly launches: AppLaunch[] = [];
  /** false simulates a device that has no app for the action. */
  isAvailable = true;

  async openDialer(phone: string): Promise<void> {
    this.recordLaunch({ app: 'dialer', phone });
  }

  async openMessages(phone: string): Promise<void> {
    this.recordLaunch({ app: 'messages', phone });
  }

  async openAppSettings(): Promise<void> {
    this.recordLaunch({ app: 'settings' });
  }

  private recordLaunch(launch: AppLaunch): void {
    if (!this.isAvailable) {
      throw new Error(`The device has no ${launch.app} app`);
    }
    this.launches.push(launch);
  }
}
