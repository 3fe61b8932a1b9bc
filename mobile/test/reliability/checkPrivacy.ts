import { getEditsOfOrigin } from './checkEdits';
import { getOriginKey, TEXT_PATTERN } from './fieldValues';
import { getLiveRecords, type ServerState } from './serverState';
import type { Edit, Member, Simulation } from './Simulation';

/** The members who may see what `edit` wrote: its record was shared with them then, or afterwards. */
function findRecipientIds(simulation: Simulation, edit: Edit): string[] {
  const edits = getEditsOfOrigin(simulation, edit);
  // The author's device may not have received another device's share.
  const shares = edits.filter(
    (other, index) =>
      index > edits.indexOf(edit) ||
      (other.device !== edit.device &&
        other.nextSyncAtMs > edit.previousSyncAtMs),
  );
  const recipientIds = [
    edit.device.member.userId,
    edit.record.sharedWithUserId,
  ];
  // A recipient may share the copy with the third member, so this takes two rounds.
  for (const { device, values, record } of [...shares, ...shares]) {
    if (recipientIds.includes(device.member.userId)) {
      recipientIds.push(values.sharedWithUserId ?? record.sharedWithUserId);
    }
  }
  return recipientIds;
}

function checkTexts(
  simulation: Simulation,
  state: ServerState,
  member: Member,
) {
  const storedTexts = JSON.stringify(state.get(member)).match(TEXT_PATTERN);
  const texts = new Set([...member.receivedTexts, ...(storedTexts ?? [])]);
  return simulation.edits
    .filter(edit => !findRecipientIds(simulation, edit).includes(member.userId))
    .flatMap(({ device, values }) =>
      Object.values(values)
        .filter(value => texts.has(value))
        .map(
          text => `${member.name} received ${device.name}'s private ${text}`,
        ),
    );
}

function checkStatuses(
  { edits }: Simulation,
  state: ServerState,
  member: Member,
) {
  return getLiveRecords(state, member, 'loveRec')
    .filter(copy => copy.status !== 'new')
    .filter(
      copy =>
        !edits.some(
          ({ device, entity, record, values }) =>
            device.member === member &&
            getOriginKey(entity, record) === getOriginKey('loveRec', copy) &&
            values.status === copy.status,
        ),
    )
    .map(({ id }) => `${member.name} received the private status of ${id}`);
}

/** No member ever received a text that was not shared with them, or another's loveRec status. */
export function checkPrivacy(
  simulation: Simulation,
  state: ServerState,
): string[] {
  return simulation.members.flatMap(member => [
    ...checkTexts(simulation, state, member),
    ...checkStatuses(simulation, state, member),
  ]);
}
