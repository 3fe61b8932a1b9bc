import type { Unsubscribe } from '../../src/platform/common';
import type { Connectivity } from '../../src/platform/device';
import { ListenerSet } from './ListenerSet';

export class FakeConnectivity implements Connectivity {
  private isOnline = true;
  private readonly listeners = new ListenerSet<boolean>();

  async getIsOnline(): Promise<boolean> {
    return this.isOnline;
  }

  onChange(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  setIsOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.emit(isOnline);
  }
}
