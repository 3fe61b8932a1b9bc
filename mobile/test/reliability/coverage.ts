import { selectFailedChanges } from '../../src/store/sync/syncSelectors';
import { getLiveRecords, type ServerState } from './serverState';
import type { Simulation } from './Simulation';

/** A set of seeds that misses one of these states proves too little. */
export const REQUIRED_STATES = [
  ...['friend', 'connect', 'specialDate', 'borrowing', 'loveRec'].flatMap(
    entity => [`create ${entity}`, `update ${entity}`, `delete ${entity}`],
  ),
  'accept link',
  'unlink',
  'confirm',
  'decline',
  'offline period',
  'lost request',
  'lost response',
  'timeout after commit',
  'duplicated request',
  'delayed duplicate arrived',
  'edit during request',
  'restart with unsent edits',
  'clock skew of -1 days',
  'clock skew of 1 days',
  'push rejected: clock_skew',
  'failed change: superseded by an edit',
  'failed change: superseded by a deletion',
  'failed change: validation_failed',
  'edit of an incoming confirmed copy',
  'edit of an incoming unlinked copy',
  'final state: confirmed',
  'final state: declined',
  'final state: unlinked',
];

/** The logged events and the outcomes of one run, one element an occurrence. */
export function listReachedStates(
  { reachedStates, devices, members, edits }: Simulation,
  state: ServerState,
): string[] {
  const skewRejections = devices
    .flatMap(({ app }) => app.network.responses)
    .filter(({ body }) => body.includes('"clock_skew"'))
    .map(() => 'push rejected: clock_skew');
  const failedChanges = devices
    .flatMap(({ app }) => app.select(selectFailedChanges))
    .map(({ error, storedRecord }) => {
      const cause = storedRecord ? 'an edit' : 'a deletion';
      return `failed change: ${error?.code ?? `superseded by ${cause}`}`;
    });
  const incomingEdits = edits
    .filter(({ type, record }) => type === 'update' && record.isIncoming)
    .map(({ record }) => `edit of an incoming ${record.syncState} copy`);
  const finalStates = members
    .flatMap(member => getLiveRecords(state, member, 'borrowing'))
    .map(({ syncState }) => `final state: ${syncState}`);
  return [
    ...reachedStates,
    ...skewRejections,
    ...failedChanges,
    ...incomingEdits,
    ...finalStates,
  ];
}
