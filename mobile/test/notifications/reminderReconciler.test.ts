/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import { createReminderReconciler } from '../../src/notifications/createReminderReconciler';
import {
  buildBorrowing,
  buildFriend,
  buildReminderInput,
} from '../support/builders';
import { createTestReconciler } from '../support/createTestReconciler';
import {
  formatLocalTime,
  parseLocalTime,
  setTimeZone,
} from '../support/timeZones';

const FRIEND = buildFriend({ dueDateOverride: '2027-05-03' });
const REACH_OUT_ID = 'reachOut:2027-05-03';

type TestReconciler = ReturnType<typeof createTestReconciler>;

/** The friend is due at 10:00, two hours from now. */
function createReconciler() {
  return createTestReconciler(
    buildReminderInput({ friends: [FRIEND] }),
    parseLocalTime('2027-05-03 08:00'),
  );
}

async function createAndReconcile() {
  const reconciler = createReconciler();
  await reconciler.reconcile();
  reconciler.scheduleSpy.mockClear();
  return reconciler;
}

async function getReachOutTime({ localNotifications }: TestReconciler) {
  const scheduled = await localNotifications.getScheduled();
  const reminder = scheduled.find(({ id }) => id === REACH_OUT_ID);
  return reminder ? formatLocalTime(reminder.triggerAtMs) : null;
}

beforeEach(() => setTimeZone('Europe/London'));

test('schedules the reminders of the input', async () => {
  const reconciler = createReconciler();

  await reconciler.reconcile();

  expect(await getReachOutTime(reconciler)).toBe('2027-05-03 10:00');
});

test('reschedules only the reminders that differ', async () => {
  const reconciler = await createAndReconcile();
  reconciler.getInput.mockReturnValue(
    buildReminderInput({
      friends: [FRIEND],
      borrowings: [buildBorrowing({ dueDate: '2027-05-04' })],
    }),
  );

  await reconciler.reconcile();

  expect(reconciler.scheduleSpy.mock.calls).toMatchObject([
    [{ category: 'borrowings' }],
    [{ body: expect.stringContaining('Open Fondly') }],
  ]);
});

test('cancels the reminders of a deleted friend', async () => {
  const reconciler = await createAndReconcile();
  reconciler.getInput.mockReturnValue(buildReminderInput());

  await reconciler.reconcile();

  expect(await reconciler.localNotifications.getScheduled()).toEqual([]);
});

test('cancels nothing while the records are not loaded', async () => {
  const reconciler = await createAndReconcile();
  reconciler.getInput.mockReturnValue(null);

  await reconciler.reconcile();

  expect(await reconciler.localNotifications.getScheduled()).toHaveLength(50);
});

describe('a reminder that is due but undelivered', () => {
  async function createDelayedReconciler() {
    const reconciler = await createAndReconcile();
    reconciler.clock.setNow(parseLocalTime('2027-05-03 10:20'));
    return reconciler;
  }

  test('stays pending', async () => {
    const reconciler = await createDelayedReconciler();

    await reconciler.reconcile();

    expect(await getReachOutTime(reconciler)).toBe('2027-05-03 10:00');
  });

  test('counts towards the limit of 50', async () => {
    const reconciler = await createDelayedReconciler();

    await reconciler.reconcile();

    expect(await reconciler.localNotifications.getScheduled()).toHaveLength(50);
  });

  test('is cancelled when the friend is no longer due', async () => {
    const reconciler = await createDelayedReconciler();
    reconciler.getInput.mockReturnValue(
      buildReminderInput({
        friends: [{ ...FRIEND, dueDateOverride: '2027-05-10' }],
      }),
    );

    await reconciler.reconcile();

    expect(await getReachOutTime(reconciler)).toBeNull();
  });

  test('is cancelled after a day', async () => {
    const reconciler = await createDelayedReconciler();
    reconciler.clock.setNow(parseLocalTime('2027-05-04 10:20'));

    await reconciler.reconcile();

    expect(await getReachOutTime(reconciler)).toBeNull();
  });
});

describe('after a time zone change', () => {
  test('a reminder moves to the new local hour', async () => {
    const reconciler = await createAndReconcile();
    setTimeZone('America/New_York');

    await reconciler.reconcile();

    expect(await getReachOutTime(reconciler)).toBe('2027-05-03 10:00');
  });

  test('a reminder whose local hour was skipped stays pending', async () => {
    const reconciler = await createAndReconcile();
    setTimeZone('Asia/Kolkata');

    await reconciler.reconcile();

    expect(await getReachOutTime(reconciler)).toBe('2027-05-03 14:30');
  });

  test('a delivered reminder is not scheduled again, even by a new process', async () => {
    const reconciler = await createAndReconcile();
    reconciler.clock.setNow(parseLocalTime('2027-05-03 12:00'));
    await reconciler.localNotifications.cancelScheduled([REACH_OUT_ID]);
    setTimeZone('America/New_York');

    await createReminderReconciler(reconciler).reconcile();

    expect(await getReachOutTime(reconciler)).toBeNull();
  });
});

describe('concurrent calls', () => {
  test('share one pass', async () => {
    const { reconcile, getInput } = createReconciler();

    await Promise.all([reconcile(), reconcile(), reconcile()]);

    expect(getInput).toHaveBeenCalledTimes(1);
  });

  test('a call during a pass applies the newer input afterwards', async () => {
    const reconciler = createReconciler();
    let secondPass;
    reconciler.scheduleSpy.mockImplementationOnce(async () => {
      reconciler.getInput.mockReturnValue(buildReminderInput());
      secondPass = reconciler.reconcile();
    });

    await reconciler.reconcile();
    await secondPass;

    expect(await reconciler.localNotifications.getScheduled()).toEqual([]);
  });

  test('cancelAll also removes what a queued pass schedules', async () => {
    const reconciler = createReconciler();

    await Promise.all([reconciler.reconcile(), reconciler.cancelAll()]);

    expect(await reconciler.localNotifications.getScheduled()).toEqual([]);
  });
});

describe('failures', () => {
  test('one rejected reminder does not stop the others', async () => {
    const reconciler = createReconciler();
    reconciler.scheduleSpy.mockRejectedValueOnce(
      new Error('timestamp must be in the future'),
    );

    await reconciler.reconcile();

    expect(await reconciler.localNotifications.getScheduled()).toHaveLength(49);
  });

  test('a failed pass is reported instead of rejecting', async () => {
    const reconciler = createReconciler();
    const error = new Error('native module unavailable');
    jest
      .spyOn(reconciler.localNotifications, 'getScheduled')
      .mockRejectedValueOnce(error);

    await reconciler.reconcile();

    expect(reconciler.crashReporter.reports).toEqual([
      { error, operation: 'reconcileReminders' },
    ]);
  });
});
