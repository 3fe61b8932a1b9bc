import { isDeepStrictEqual } from 'node:util';

import { loadAllRecords } from '../../src/store/records/recordThunks';
import { selectUnsentCount } from '../../src/store/sync/syncSelectors';
import { getLiveRecords, type ServerState } from './serverState';
import type { Device, Simulation, Values } from './Simulation';

function compareRecords(label: string, actual: Values[], expected: Values[]) {
  const findMissing = (records: Values[], others: Values[]) =>
    records
      .filter(record => !others.some(other => isDeepStrictEqual(record, other)))
      .map(record => JSON.stringify(record));
  return [
    ...findMissing(actual, expected).map(text => `Only ${label} has ${text}`),
    ...findMissing(expected, actual).map(text => `${label} lacks ${text}`),
  ];
}

async function checkDevice({ name, member, app }: Device, state: ServerState) {
  const compareTables = (label: string, tables: object) =>
    Object.entries(tables).flatMap(([entity, table]) =>
      compareRecords(
        `${name} ${label}`,
        Object.values(table),
        getLiveRecords(state, member, entity),
      ),
    );
  const { tables, deletedFriendNames } = app.getState().records;
  const expectedNames = state
    .get(member)!
    .flatMap(({ record }: Values) =>
      record.deletedAt && record.name ? [[record.id, record.name]] : [],
    );
  return [
    ...compareTables('SQLite', await app.dispatch(loadAllRecords())),
    ...compareTables('store', tables),
    ...compareRecords(
      `${name} deletedFriendNames`,
      Object.entries(deletedFriendNames),
      expectedNames,
    ),
    ...(app.select(selectUnsentCount) > 0 ? [`${name} has unsent edits`] : []),
    ...app.platform.crashReporter.reports.map(
      ({ operation, error }) => `${name} crashed in ${operation}: ${error}`,
    ),
    ...app.network.responses
      .filter(({ status }) => status >= 500)
      .map(({ path, status }) => `${name} received ${status} from ${path}`),
  ];
}

/** Each device holds exactly its member's server records, and neither side raised an error. */
export async function checkConvergence(
  { devices }: Simulation,
  state: ServerState,
): Promise<string[]> {
  const violations = devices.map(device => checkDevice(device, state));
  return (await Promise.all(violations)).flat();
}
