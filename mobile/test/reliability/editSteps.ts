import { readAllConnects } from '../../src/database/connects';
import {
  createRecordId,
  saveRecordEdits,
} from '../../src/store/records/recordThunks';
import { selectFriends } from '../../src/store/records/recordSelectors';
import type { RecordEdit, WritableEntity } from '../../src/types/records';
import {
  createFields,
  getOriginKey,
  PATCH_FACTORIES,
  type PatchFactory,
} from './fieldValues';
import type { Device, Edit, Member, Simulation, Values } from './Simulation';

// A step returns false when the device has no record to which it applies.

const SHARED_ENTITIES = ['borrowing', 'borrowing', 'loveRec'] as const;
const CHILD_ENTITIES = [...SHARED_ENTITIES, 'connect', 'specialDate'] as const;
const ENTITIES = [...CHILD_ENTITIES, 'friend'] as const;

async function saveEdit(
  simulation: Simulation,
  device: Device,
  edit: Pick<Edit, 'type' | 'entity' | 'record' | 'values'>,
): Promise<true> {
  const { type, entity, values } = edit;
  const record = { ...edit.record, ...values };
  const { id } = record;
  await device.app.dispatch(
    saveRecordEdits([
      { type, entity, id, fields: values, patch: values } as RecordEdit,
    ]),
  );
  simulation.edits.push({
    ...edit,
    device,
    record,
    editedAtMs: simulation.nowMs,
    previousSyncAtMs: device.lastSyncAtMs,
    nextSyncAtMs: Infinity,
    hasClockChanged: device.hasClockChanged,
  });
  const label = `${id} ${getOriginKey(entity, record)} ${record.syncState ?? ''}`;
  simulation.logEvent(
    device,
    `${type} ${entity}`,
    `${label} ${JSON.stringify(values)}`,
  );
  return true;
}

/** The records that the screens would let the member edit. */
async function readEditableRecords(
  { app }: Device,
  entity: WritableEntity,
): Promise<Values[]> {
  const records: Values[] =
    entity === 'connect'
      ? await readAllConnects(app.platform.sqlite)
      : Object.values(app.getState().records.tables[entity]);
  return records.filter(
    record => !(record.isIncoming && record.syncState === 'proposed'),
  );
}

async function pickEditableRecord(
  { random }: Simulation,
  device: Device,
  entities: readonly WritableEntity[],
): Promise<{ entity: WritableEntity; record?: Values }> {
  const entity = random.pickItem(entities);
  const record = random.pickRecord(await readEditableRecords(device, entity));
  return { entity, record };
}

async function savePatch(
  simulation: Simulation,
  device: Device,
  entity: WritableEntity,
  record: Values,
  createPatch: PatchFactory,
) {
  const values = createPatch(simulation.createSerialNumber(), record);
  const isReadOnly =
    entity === 'loveRec' &&
    record.isIncoming &&
    record.syncState === 'confirmed' &&
    !('status' in values);
  return (
    !isReadOnly &&
    saveEdit(simulation, device, { type: 'update', entity, record, values })
  );
}

export function createFriend(
  simulation: Simulation,
  device: Device,
  member: Member = simulation.random.pickItem(simulation.members),
): Promise<true> {
  const phone = member === device.member ? null : member.phone;
  return saveEdit(simulation, device, {
    type: 'create',
    entity: 'friend',
    record: { id: createRecordId() },
    values: { ...createFields(simulation, 'friend'), phone },
  });
}

export async function createChild(simulation: Simulation, device: Device) {
  const { random } = simulation;
  const friend = random.pickRecord(device.app.select(selectFriends));
  if (!friend) {
    return false;
  }
  const entity = random.pickItem(CHILD_ENTITIES);
  const values = { ...createFields(simulation, entity), friendId: friend.id };
  if (entity === 'borrowing' || entity === 'loveRec') {
    const sharedWithUserId = random.drawBoolean(80)
      ? friend.linkedUserId
      : null;
    Object.assign(values, { sharedWithUserId });
  }
  const record = { id: createRecordId() };
  return saveEdit(simulation, device, {
    type: 'create',
    entity,
    record,
    values,
  });
}

export async function editRecord(simulation: Simulation, device: Device) {
  const { entity, record } = await pickEditableRecord(
    simulation,
    device,
    ENTITIES,
  );
  const createPatch = simulation.random.pickItem(PATCH_FACTORIES[entity]);
  return (
    record !== undefined &&
    savePatch(simulation, device, entity, record, createPatch)
  );
}

/** Edits a field that another device has edited and not yet synced. */
export async function editContestedField(
  simulation: Simulation,
  device: Device,
) {
  const { random, edits } = simulation;
  const otherEdit = random.pickItem(
    edits.filter(
      edit =>
        edit.type === 'update' &&
        edit.device !== device &&
        edit.nextSyncAtMs === Infinity,
    ),
  );
  if (!otherEdit) {
    return false;
  }
  const { entity } = otherEdit;
  const record = random.pickRecord(
    (await readEditableRecords(device, entity)).filter(
      copy =>
        getOriginKey(entity, copy) === getOriginKey(entity, otherEdit.record),
    ),
  );
  const createPatch = PATCH_FACTORIES[entity].find(factory =>
    Object.keys(factory(0, {})).some(field => field in otherEdit.values),
  );
  return (
    record !== undefined &&
    createPatch !== undefined &&
    savePatch(simulation, device, entity, record, createPatch)
  );
}

/** The server rejects this edit, as it would one from an outdated version of the app. */
export async function saveInvalidEdit(simulation: Simulation, device: Device) {
  const { entity, record } = await pickEditableRecord(simulation, device, [
    'connect',
  ]);
  const values = { mood: 100 + simulation.createSerialNumber() };
  return (
    record !== undefined &&
    saveEdit(simulation, device, { type: 'update', entity, record, values })
  );
}

export async function deleteRecord(simulation: Simulation, device: Device) {
  const { entity, record } = await pickEditableRecord(
    simulation,
    device,
    ENTITIES,
  );
  return (
    record !== undefined &&
    saveEdit(simulation, device, { type: 'delete', entity, record, values: {} })
  );
}

export async function moveRecord(simulation: Simulation, device: Device) {
  const { entity, record } = await pickEditableRecord(
    simulation,
    device,
    SHARED_ENTITIES,
  );
  const friend = simulation.random.pickRecord(device.app.select(selectFriends));
  if (
    record?.sharedWithUserId !== null ||
    !friend ||
    friend.id === record.friendId
  ) {
    return false;
  }
  const values = { friendId: friend.id };
  return saveEdit(simulation, device, {
    type: 'update',
    entity,
    record,
    values,
  });
}

export async function toggleSharing(simulation: Simulation, device: Device) {
  const { entity, record } = await pickEditableRecord(
    simulation,
    device,
    SHARED_ENTITIES,
  );
  const friend = device.app
    .select(selectFriends)
    .find(({ id }) => id === record?.friendId);
  if (!record || !friend?.linkedUserId) {
    return false;
  }
  // Most shares must last long enough to be confirmed and edited.
  if (record.sharedWithUserId && simulation.random.drawBoolean(70)) {
    return false;
  }
  const sharedWithUserId = record.sharedWithUserId ? null : friend.linkedUserId;
  const values = { sharedWithUserId };
  return saveEdit(simulation, device, {
    type: 'update',
    entity,
    record,
    values,
  });
}
