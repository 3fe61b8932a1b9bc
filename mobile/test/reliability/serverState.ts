import type { RecordChange } from '../../src/types/records';
import { getServerUrl } from '../support/accounts';
import type { Member, Simulation, Values } from './Simulation';

/** Every record and tombstone that the server holds, by member. */
export type ServerState = Map<Member, RecordChange[]>;

/** Reads without the app's code. A run creates fewer records than one page holds. */
export async function readServerState({
  members,
  devices,
}: Simulation): Promise<ServerState> {
  const state: ServerState = new Map();
  for (const member of members) {
    const { app } = devices.find(device => device.member === member)!;
    const token = await app.platform.tokenStorage.getToken();
    const response = await fetch(`${getServerUrl()}/sync/pull`, {
      headers: { authorization: `Bearer ${token}` },
    });
    state.set(member, JSON.parse(await response.text()).changes);
  }
  return state;
}

export function getLiveRecords(
  state: ServerState,
  member: Member,
  entity: string,
): Values[] {
  return state
    .get(member)!
    .filter(change => change.entity === entity && !change.record.deletedAt)
    .map(change => change.record);
}
