import { checkConvergence } from './checkConvergence';
import { checkEdits } from './checkEdits';
import { checkMirroring } from './checkMirroring';
import { checkPrivacy } from './checkPrivacy';
import { listReachedStates, REQUIRED_STATES } from './coverage';
import { maskIdentifiers } from './Random';
import { runSimulation } from './runSimulation';
import { readServerState } from './serverState';
import { Simulation } from './Simulation';
import {
  startSimulationServer,
  stopSimulationServer,
} from './simulationServer';

const DEFAULT_SEED_COUNT = 15;
const firstSeed = Number(process.env.FIRST_SEED ?? 1);
const seedCount = Number(process.env.SEED_COUNT ?? DEFAULT_SEED_COUNT);
const seeds = Array.from(
  { length: seedCount },
  (_, index) => firstSeed + index,
);

const stateCounts: Record<string, number> = {};

beforeAll(startSimulationServer);
afterAll(stopSimulationServer);

async function runSeed(seed: number) {
  const simulation = new Simulation(seed);
  await runSimulation(simulation);
  return { simulation, state: await readServerState(simulation) };
}

test.each(seeds)(
  'seed %i converges, and loses and leaks nothing',
  async seed => {
    const { simulation, state } = await runSeed(seed);

    const violations = [
      ...(await checkConvergence(simulation, state)),
      ...checkMirroring(simulation, state),
      ...checkEdits(simulation, state),
      ...checkPrivacy(simulation, state),
    ];
    for (const name of listReachedStates(simulation, state)) {
      stateCounts[name] = (stateCounts[name] ?? 0) + 1;
    }
    if (violations.length > 0) {
      console.error(`Seed ${seed}\n${simulation.trace.join('\n')}`);
    }
    expect(violations).toEqual([]);
  },
);

test('a seed repeats the same steps with the same outcomes', async () => {
  const readTrace = async () => {
    const { simulation, state } = await runSeed(firstSeed);
    const reachedStates = listReachedStates(simulation, state).sort();
    return [...simulation.trace.map(maskIdentifiers), ...reachedStates];
  };

  expect(await readTrace()).toEqual(await readTrace());
});

// One replayed seed cannot reach every state.
if (seedCount >= DEFAULT_SEED_COUNT) {
  test('the seeds reach every required state', () => {
    if (process.env.SEED_COUNT) {
      console.info(
        JSON.stringify(stateCounts, Object.keys(stateCounts).sort(), 2),
      );
    }

    expect(REQUIRED_STATES.filter(name => !stateCounts[name])).toEqual([]);
  });
}
