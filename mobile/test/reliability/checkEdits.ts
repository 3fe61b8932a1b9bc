import { selectFailedChanges } from '../../src/store/sync/syncSelectors';
import { LIMITS } from '../../src/types/api';
import { getOriginKey } from './fieldValues';
import { getLiveRecords, type ServerState } from './serverState';
import type { Edit, Simulation, Values } from './Simulation';

export function getEditsOfOrigin(
  { edits }: Simulation,
  { entity, record }: Edit,
): Edit[] {
  const originKey = getOriginKey(entity, record);
  return edits.filter(
    edit => getOriginKey(edit.entity, edit.record) === originKey,
  );
}

/** `edits` is in true order. A changed clock excuses a wrong order only between edits that neither device had received. */
function isLater(edits: Edit[], other: Edit, edit: Edit): boolean {
  if (edits.indexOf(other) > edits.indexOf(edit)) {
    return true;
  }
  return (
    other.device !== edit.device &&
    other.nextSyncAtMs > edit.previousSyncAtMs &&
    (other.hasClockChanged || edit.hasClockChanged)
  );
}

/** The edited record or, once it is deleted, the copies that may have replaced it. */
function findStoredCopies(
  state: ServerState,
  { device, entity, record }: Edit,
): Values[] {
  const copies = getLiveRecords(state, device.member, entity).filter(
    copy => getOriginKey(entity, copy) === getOriginKey(entity, record),
  );
  const editedCopy = copies.find(copy => copy.id === record.id);
  return editedCopy ? [editedCopy] : copies;
}

function isStored(
  state: ServerState,
  edit: Edit,
  field: string,
  value: unknown,
) {
  return findStoredCopies(state, edit).some(copy => copy[field] === value);
}

function isReplaced(
  simulation: Simulation,
  state: ServerState,
  edit: Edit,
  field: string,
) {
  const edits = getEditsOfOrigin(simulation, edit);
  return edits.some(
    other =>
      field in other.values &&
      isLater(edits, other, edit) &&
      // The same device's next edit is checked in turn.
      ((other.device === edit.device && other.record.id === edit.record.id) ||
        isStored(state, edit, field, other.values[field])),
  );
}

/** A deletion wins silently unless the server had it before the edit was made. */
function isDeleted(simulation: Simulation, state: ServerState, edit: Edit) {
  const { member } = edit.device;
  const ownerIds = getEditsOfOrigin(simulation, edit).flatMap(({ record }) => [
    record.id,
    record.friendId,
  ]);
  return (
    !getLiveRecords(state, member, edit.entity).some(
      ({ id }) => id === edit.record.id,
    ) &&
    simulation.edits.some(
      other =>
        other.type === 'delete' &&
        other.device.member === member &&
        ownerIds.includes(other.record.id) &&
        other.nextSyncAtMs > edit.editedAtMs,
    )
  );
}

function isShown({ device, record, values }: Edit, field: string) {
  return device.app
    .select(selectFailedChanges)
    .some(
      ({ change, unsavedFields }) =>
        change.record.id === record.id &&
        unsavedFields.includes(field) &&
        (change.record as Values)[field] === values[field],
    );
}

function checkValues(simulation: Simulation, state: ServerState, edit: Edit) {
  return Object.entries(edit.values)
    .filter(
      ([field, value]) =>
        // The server resets this field when sharing ends; a null is the absence of content.
        field !== 'sharedWithUserId' &&
        value !== null &&
        !isStored(state, edit, field, value) &&
        !isReplaced(simulation, state, edit, field) &&
        !isDeleted(simulation, state, edit) &&
        !isShown(edit, field),
    )
    .map(
      ([field, value]) =>
        `${edit.device.name} lost ${field} = ${value} of ${edit.record.id}`,
    );
}

function checkDeletion(state: ServerState, { device, entity, record }: Edit) {
  return getLiveRecords(state, device.member, entity)
    .filter(({ id }) => id === record.id)
    .map(({ id }) => `${device.name} deleted ${id}, which still exists`);
}

/** An edit is superseded only by an edit from another device, whatever the clock skew. */
function checkFailedChanges(simulation: Simulation) {
  return simulation.devices.flatMap(device =>
    device.app
      .select(selectFailedChanges)
      .filter(
        ({ outcome, storedRecord }) => outcome === 'superseded' && storedRecord,
      )
      .filter(({ change: { entity, record } }) =>
        simulation.edits.every(
          edit =>
            edit.device === device ||
            edit.type === 'create' ||
            getOriginKey(edit.entity, edit.record) !==
              getOriginKey(entity, record),
        ),
      )
      .map(
        ({ change }) =>
          `${device.name} shows an uncontested edit as superseded: ${JSON.stringify(change)}`,
      ),
  );
}

/** A record that is dated in the future would beat every edit until then. */
function checkTimestamps({ nowMs }: Simulation, state: ServerState) {
  return [...state.values()]
    .flat()
    .filter(
      ({ record }) => Date.parse(record.updatedAt) > nowMs + LIMITS.clockSkewMs,
    )
    .map(
      ({ record }) =>
        `${record.id} has updatedAt ${record.updatedAt}, after the server time`,
    );
}

/** Every value is stored, replaced by a later edit or a deletion, or shown to its author. */
export function checkEdits(
  simulation: Simulation,
  state: ServerState,
): string[] {
  return [
    ...simulation.edits.flatMap(edit =>
      edit.type === 'delete'
        ? checkDeletion(state, edit)
        : checkValues(simulation, state, edit),
    ),
    ...checkFailedChanges(simulation),
    ...checkTimestamps(simulation, state),
  ];
}
