import { getLiveRecords, type ServerState } from './serverState';
import type { Member, Simulation, Values } from './Simulation';

const EQUAL_FIELDS = {
  borrowing: [
    'syncState',
    'kind',
    'amountMinor',
    'currency',
    'itemName',
    'note',
    'date',
    'dueDate',
    'status',
  ],
  loveRec: ['syncState', 'type', 'title', 'category', 'note'],
};
const OPPOSITE_FIELDS = {
  borrowing: ['isIncoming', 'direction'],
  loveRec: ['isIncoming', 'direction', 'about'],
};

function checkCopies(state: ServerState, member: Member, other: Member) {
  const links = getLiveRecords(state, member, 'friend').filter(
    friend => friend.linkedUserId === other.userId,
  );
  return (['borrowing', 'loveRec'] as const).flatMap(entity => {
    const isMirrored = (copy: Values) => {
      const counterparts = getLiveRecords(state, other, entity).filter(
        ({ sharedId }) => sharedId === copy.sharedId,
      );
      const [counterpart] = counterparts;
      return (
        counterparts.length === 1 &&
        counterpart.sharedWithUserId === member.userId &&
        copy.friendId === links[0]?.id &&
        ['proposed', 'confirmed'].includes(copy.syncState) &&
        EQUAL_FIELDS[entity].every(
          field => copy[field] === counterpart[field],
        ) &&
        OPPOSITE_FIELDS[entity].every(
          field => copy[field] !== counterpart[field],
        )
      );
    };
    return getLiveRecords(state, member, entity)
      .filter(
        copy => copy.sharedWithUserId === other.userId && !isMirrored(copy),
      )
      .map(
        copy =>
          `${other.name} has no mirror of ${member.name}'s ${JSON.stringify(copy)}`,
      );
  });
}

function checkLink(state: ServerState, member: Member, other: Member) {
  const countLinks = (owner: Member, { userId }: Member) =>
    getLiveRecords(state, owner, 'friend').filter(
      friend => friend.linkedUserId === userId,
    ).length;
  return countLinks(member, other) === countLinks(other, member)
    ? []
    : [`The link between ${member.name} and ${other.name} is one-sided`];
}

function checkPendingRequests(state: ServerState, member: Member) {
  const unlinkedFriendIds = getLiveRecords(state, member, 'friend')
    .filter(friend => friend.linkedUserId === null)
    .map(friend => friend.id);
  return getLiveRecords(state, member, 'linkRequest')
    .filter(({ status, fromFriendId }) => status === 'pending' && fromFriendId)
    .filter(({ fromFriendId }) => !unlinkedFriendIds.includes(fromFriendId))
    .map(
      ({ id }) => `${member.name}'s pending request ${id} cannot be accepted`,
    );
}

/** Links are mutual, and each shared copy has one counterpart that agrees with it. */
export function checkMirroring(
  { members }: Simulation,
  state: ServerState,
): string[] {
  return members.flatMap(member => [
    ...checkPendingRequests(state, member),
    ...members.flatMap(other => [
      ...checkLink(state, member, other),
      ...checkCopies(state, member, other),
    ]),
  ]);
}
