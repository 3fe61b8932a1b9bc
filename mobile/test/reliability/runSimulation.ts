import { MS_PER_DAY } from '../../src/domain/calendarDate';
import { runConnected, sendDelayedRequest } from './connection';
import {
  createChild,
  createFriend,
  deleteRecord,
  editContestedField,
  editRecord,
  moveRecord,
  saveInvalidEdit,
  toggleSharing,
} from './editSteps';
import {
  answerLinkRequest,
  answerProposal,
  requestLink,
  unlinkMember,
} from './onlineSteps';
import { STEP_DURATION_MS, type Device, type Simulation } from './Simulation';

/** Returns false, and does nothing, if it does not apply to `device` now. */
type Step = (simulation: Simulation, device: Device) => Promise<boolean>;

const STEP_COUNT = 80;
const MAX_OFFLINE_STEP_COUNT = 40;

async function startOfflinePeriod(simulation: Simulation, device: Device) {
  const stepCount = simulation.random.drawInteger(MAX_OFFLINE_STEP_COUNT);
  device.offlineUntilMs = simulation.nowMs + stepCount * STEP_DURATION_MS;
  simulation.logEvent(device, 'offline period', `${stepCount} steps`);
  return true;
}

async function restartApp(simulation: Simulation, device: Device) {
  const hasUnsentEdits = simulation.getUnsyncedEdits(device).length > 0;
  simulation.logEvent(
    device,
    hasUnsentEdits ? 'restart with unsent edits' : 'restart',
  );
  await device.app.restart();
  return true;
}

async function changeClock(simulation: Simulation, device: Device) {
  const skewDays = simulation.random.pickItem([-1, 0, 1]);
  if (device.clockSkewMs === skewDays * MS_PER_DAY) {
    return false;
  }
  device.clockSkewMs = skewDays * MS_PER_DAY;
  device.hasClockChanged = true;
  for (const edit of simulation.getUnsyncedEdits(device)) {
    edit.hasClockChanged = true;
  }
  simulation.updateClock(device);
  simulation.logEvent(device, `clock skew of ${skewDays} days`);
  return true;
}

function repeatByWeight(weightedSteps: [weight: number, step: Step][]): Step[] {
  return weightedSteps.flatMap(([weight, step]) => Array(weight).fill(step));
}

const OFFLINE_STEPS = repeatByWeight([
  [1, createFriend],
  [7, createChild],
  [32, editRecord],
  [55, editContestedField],
  [5, deleteRecord],
  [12, toggleSharing],
  [4, moveRecord],
  [2, saveInvalidEdit],
  [2, startOfflinePeriod],
  [2, restartApp],
  [4, changeClock],
  [3, sendDelayedRequest],
]);

const ALL_STEPS = [
  ...OFFLINE_STEPS,
  ...repeatByWeight([
    [25, runConnected],
    [4, requestLink],
    [25, answerLinkRequest],
    [1, unlinkMember],
    [70, answerProposal],
  ]),
];

async function runRandomStep(simulation: Simulation): Promise<void> {
  const { random, devices, nowMs } = simulation;
  const device = random.pickItem(devices);
  const steps = nowMs < device.offlineUntilMs ? OFFLINE_STEPS : ALL_STEPS;
  if (!(await random.pickItem(steps)(simulation, device))) {
    await runRandomStep(simulation);
  }
}

async function syncDevices(simulation: Simulation, devices: Device[]) {
  for (const device of devices) {
    simulation.advanceTime();
    await runConnected(simulation, device);
  }
}

/** Starts with links and records on every device, so that the random steps conflict early. */
async function createInitialState(simulation: Simulation): Promise<void> {
  const { members, devices } = simulation;
  const firstDevices = devices.filter((_device, index) => index % 2 === 0);
  for (const [index, device] of firstDevices.entries()) {
    simulation.advanceTime();
    await createFriend(
      simulation,
      device,
      members[(index + 1) % members.length],
    );
    await requestLink(simulation, device);
  }
  await syncDevices(simulation, firstDevices.slice(0, 1));
  for (const device of firstDevices) {
    simulation.advanceTime();
    await answerLinkRequest(simulation, device);
    await createChild(simulation, device);
    await createChild(simulation, device);
  }
  await syncDevices(simulation, devices);
}

/** Runs the random steps, then syncs every device over a reliable network. */
export async function runSimulation(simulation: Simulation): Promise<void> {
  await simulation.signInMembers();
  await createInitialState(simulation);

  simulation.areFaultsEnabled = true;
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    simulation.advanceTime();
    await runRandomStep(simulation);
  }
  simulation.areFaultsEnabled = false;

  // The first round pushes every outbox, and the second pulls the result.
  await syncDevices(simulation, simulation.devices);
  await syncDevices(simulation, simulation.devices);
}
