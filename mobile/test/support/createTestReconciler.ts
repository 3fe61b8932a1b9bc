import { FakeClock } from '../../dev/platform/FakeClock';
import { FakeCrashReporter } from '../../dev/platform/FakeCrashReporter';
import { FakeLocalNotifications } from '../../dev/platform/FakeLocalNotifications';
import { InMemoryKeyValueStorage } from '../../dev/platform/InMemoryKeyValueStorage';
import type { ReminderInput } from '../../src/domain/reminders/reminderInput';
import { createReminderReconciler } from '../../src/notifications/createReminderReconciler';

export function createTestReconciler(input: ReminderInput, now: Date) {
  const options = {
    localNotifications: new FakeLocalNotifications(),
    keyValueStorage: new InMemoryKeyValueStorage(),
    clock: new FakeClock(now),
    crashReporter: new FakeCrashReporter(),
    getInput: jest.fn((): ReminderInput | null => input),
  };
  return {
    ...options,
    ...createReminderReconciler(options),
    scheduleSpy: jest.spyOn(options.localNotifications, 'schedule'),
    cancelSpy: jest.spyOn(options.localNotifications, 'cancelScheduled'),
  };
}
