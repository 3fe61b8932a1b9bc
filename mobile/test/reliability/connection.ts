import { ApiError } from '../../src/api/ApiError';
import type { AppThunk } from '../../src/store/store';
import {
  selectLastSyncAtMs,
  selectUnsentCount,
} from '../../src/store/sync/syncSelectors';
import type { Fault } from '../support/FaultProxy';
import { deleteRecord, editRecord, toggleSharing } from './editSteps';
import { TEXT_PATTERN } from './fieldValues';
import type { Device, Simulation } from './Simulation';
import { setServerTime } from './simulationServer';

export interface OnlineAction {
  name: string;
  /** The path of the request that `thunk` sends. */
  path: string;
  thunk: AppThunk<unknown>;
}

const FAULT_PERCENTAGE = 40;
const GATEWAY_TIMEOUT_REPLY = { status: 504, headers: {}, body: '{}' };

function createFaults(
  simulation: Simulation,
  device: Device,
): Record<string, Fault> {
  const { app } = device;
  return {
    async 'lost request'() {
      app.goOffline();
      return null;
    },
    async 'lost response'(forward) {
      await forward();
      app.goOffline();
      return null;
    },
    // The app halves its next batch.
    async 'timeout after commit'(forward) {
      await forward();
      return GATEWAY_TIMEOUT_REPLY;
    },
    async 'duplicated request'(forward) {
      await forward();
      return forward();
    },
    'delayed duplicate'(forward) {
      simulation.delayedRequests.push(forward);
      return forward();
    },
    async 'edit during request'(forward) {
      const reply = await forward();
      // Offline, the edit queues no sync that would outlast this step.
      app.goOffline();
      const steps = [editRecord, editRecord, toggleSharing, deleteRecord];
      await simulation.random.pickItem(steps)(simulation, device);
      app.platform.connectivity.setIsOnline(true);
      return reply;
    },
  };
}

function addRandomFault(simulation: Simulation, device: Device, path: string) {
  const faults = Object.entries(createFaults(simulation, device));
  const [name, fault] = simulation.random.pickItem(faults);
  device.app.network.addFault(path, forward => {
    if (!simulation.areFaultsEnabled) {
      return forward();
    }
    simulation.logEvent(device, name, path);
    return fault(forward);
  });
}

async function runAction(
  simulation: Simulation,
  device: Device,
  { name, thunk }: OnlineAction,
) {
  try {
    await device.app.dispatch(thunk);
    simulation.logEvent(device, name);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    simulation.logEvent(device, `${name} failed: ${error.code ?? error.kind}`);
  }
}

function recordSyncResult(simulation: Simulation, device: Device) {
  const { app, member } = device;
  const storeText = JSON.stringify(app.getState().records);
  storeText
    .match(TEXT_PATTERN)
    ?.forEach(text => member.receivedTexts.add(text));

  const isComplete =
    app.select(selectUnsentCount) === 0 &&
    app.select(selectLastSyncAtMs) === app.platform.clock.getNow().getTime();
  simulation.logEvent(device, isComplete ? 'complete sync' : 'incomplete sync');
  if (isComplete) {
    for (const edit of simulation.getUnsyncedEdits(device)) {
      edit.nextSyncAtMs = simulation.nowMs;
    }
    device.lastSyncAtMs = simulation.nowMs;
    device.hasClockChanged = false;
  }
}

/** Connects the device for `action`, if any, and one sync attempt, possibly with a network fault. */
export async function runConnected(
  simulation: Simulation,
  device: Device,
  action?: OnlineAction,
): Promise<true> {
  const { random } = simulation;
  const { app } = device;
  if (simulation.areFaultsEnabled && random.drawBoolean(FAULT_PERCENTAGE)) {
    const hasUnsentEdits = app.select(selectUnsentCount) > 0;
    const syncPath =
      hasUnsentEdits && random.drawBoolean(80) ? '/sync/push' : '/sync/pull';
    addRandomFault(simulation, device, action?.path ?? syncPath);
  }
  await setServerTime(simulation.nowMs);
  app.platform.connectivity.setIsOnline(true);
  if (action) {
    await runAction(simulation, device, action);
  }
  await app.runBackgroundRefresh();
  app.goOffline();
  recordSyncResult(simulation, device);
  return true;
}

export async function sendDelayedRequest(
  simulation: Simulation,
  device: Device,
) {
  const sendRequest = simulation.delayedRequests.shift();
  if (!sendRequest) {
    return false;
  }
  simulation.logEvent(device, 'delayed duplicate arrived');
  await setServerTime(simulation.nowMs);
  await sendRequest();
  return true;
}
