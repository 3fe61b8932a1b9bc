import type { BackgroundRefresh } from '../../src/platform/device';

export class FakeBackgroundRefresh implements BackgroundRefresh {
  private task: (() => Promise<void>) | null = null;

  async start(task: () => Promise<void>): Promise<void> {
    this.task = task;
  }

  async runTask(): Promise<void> {
    if (!this.task) {
      throw new Error('runTask was called before start registered a task');
    }
    await this.task();
  }
}
