import type { Unsubscribe } from '../../src/platform/common';
import type { AppLifecycle } from '../../src/platform/device';
import { ListenerSet } from './ListenerSet';

export class FakeAppLifecycle implements AppLifecycle {
  private isForeground = true;
  private readonly listeners = new ListenerSet<boolean>();

  getIsForeground(): boolean {
    return this.isForeground;
  }

  onChange(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  setIsForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.listeners.emit(isForeground);
  }
}
