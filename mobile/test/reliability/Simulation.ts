import { MS_PER_DAY } from '../../src/domain/calendarDate';
import { setNotificationToggle } from '../../src/store/preferences/preferenceThunks';
import { updateAccount } from '../../src/store/session/sessionThunks';
import type { WritableEntity } from '../../src/types/records';
import { createPhoneNumber, signIn } from '../support/accounts';
import { createTestDevice, type TestDevice } from '../support/testDevice';
import { Random } from './Random';
import { setServerTime } from './simulationServer';

export type Values = Record<string, any>;

export interface Member {
  name: string;
  phone: string;
  userId: string;
  /** Every generated text that was ever in the store of one of the member's devices. */
  receivedTexts: Set<string>;
}

export interface Device {
  name: string;
  member: Member;
  app: TestDevice;
  clockSkewMs: number;
  /** Whether the clock was changed after the last complete sync. */
  hasClockChanged: boolean;
  offlineUntilMs: number;
  /** The end of the last complete sync: no error, and an empty outbox. */
  lastSyncAtMs: number;
}

/** What a member did, recorded independently of the outbox. All times are true times. */
export interface Edit {
  device: Device;
  type: 'create' | 'update' | 'delete';
  entity: WritableEntity;
  /** The record as the device displayed it after the edit; for a deletion, before it. */
  record: Values;
  values: Values;
  editedAtMs: number;
  previousSyncAtMs: number;
  /** Infinity until the device's next complete sync. */
  nextSyncAtMs: number;
  /** Whether the clock was changed between those two syncs, so that the true time is unknown to the app. */
  hasClockChanged: boolean;
}

const MEMBER_NAMES = ['Ada', 'Ben', 'Cam'];
const DEVICE_NUMBERS = [1, 2];
const FIRST_START_TIME_MS = Date.parse('2027-03-01T12:00:00Z');
const START_DAY_COUNT = 10_000;
export const STEP_DURATION_MS = 10_000;

/** The state of one seed's run. A device is offline except during `runConnected`, so nothing runs concurrently. */
export class Simulation {
  readonly random: Random;
  readonly members: Member[] = [];
  readonly devices: Device[] = [];
  readonly edits: Edit[] = [];
  /** Each function sends a copy of an earlier request. */
  readonly delayedRequests: (() => Promise<unknown>)[] = [];
  /** One line an event, printed when the seed fails. */
  readonly trace: string[] = [];
  /** One element for each time that the run reached a state; see coverage.ts. */
  readonly reachedStates: string[] = [];
  areFaultsEnabled = false;
  nowMs: number;
  private serialNumber = 0;

  constructor(seed: number) {
    this.random = new Random(seed);
    // A day of its own keeps a seed's rate-limit counters apart from those of other seeds.
    this.nowMs = FIRST_START_TIME_MS + (seed % START_DAY_COUNT) * MS_PER_DAY;
  }

  async signInMembers(): Promise<void> {
    await setServerTime(this.nowMs);
    for (const name of MEMBER_NAMES) {
      const phone = createPhoneNumber();
      const member = {
        name,
        phone,
        userId: '',
        receivedTexts: new Set<string>(),
      };
      this.members.push(member);
      for (const deviceNumber of DEVICE_NUMBERS) {
        await this.signInDevice(member, `${name}${deviceNumber}`);
      }
    }
  }

  createSerialNumber(): number {
    this.serialNumber += 1;
    return this.serialNumber;
  }

  advanceTime(): void {
    this.nowMs += STEP_DURATION_MS;
    this.devices.forEach(device => this.updateClock(device));
  }

  updateClock({ app, clockSkewMs }: Device): void {
    app.platform.clock.setNow(new Date(this.nowMs + clockSkewMs));
  }

  getUnsyncedEdits(device: Device): Edit[] {
    return this.edits.filter(
      edit => edit.device === device && edit.nextSyncAtMs === Infinity,
    );
  }

  logEvent(device: Device, state: string, details = ''): void {
    this.reachedStates.push(state);
    const time = new Date(this.nowMs).toISOString().slice(11, 19);
    this.trace.push(`${time} ${device.name} ${state} ${details}`);
  }

  private async signInDevice(member: Member, name: string): Promise<void> {
    const app = await createTestDevice({ now: new Date(this.nowMs) });
    // In the background the app opens no socket and sets no retry timer.
    app.platform.appLifecycle.setIsForeground(false);
    await signIn(app, member.phone);
    if (!member.userId) {
      member.userId = app.userId;
      await app.dispatch(updateAccount({ displayName: member.name }));
    }
    // Scheduling reminders is no part of sync, and would slow every step.
    for (const category of ['reachOuts', 'dates', 'borrowings'] as const) {
      await app.dispatch(setNotificationToggle(category, false));
    }
    app.goOffline();
    this.devices.push({
      name,
      member,
      app,
      clockSkewMs: 0,
      hasClockChanged: false,
      offlineUntilMs: 0,
      lastSyncAtMs: 0,
    });
  }
}
