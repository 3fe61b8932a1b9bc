import omit from 'es-toolkit/compat/omit';

import { LIMITS } from '../../types/api';
import type {
  RecordEdit,
  RecordFields,
  RecordsByEntity,
  WritableRecord,
} from '../../types/records';
import { isIncomingProposal } from '../borrowings';
import { DEFAULT_FRIEND_FIELDS } from '../friendDefaults';
import { getRestoredId } from '../restoredId';
import type { Backup } from './parseBackup';
import type { BackupRecord } from './recordSchemas';
import { RestoreError } from './RestoreError';

export type Creation = Extract<RecordEdit, { type: 'create' }>;
type ChildCreation = Exclude<Creation, { entity: 'friend' }>;

export interface Account {
  records: RecordsByEntity;
  deletedIds: ReadonlySet<string>;
}

export interface RestorePlan {
  /** Friends precede the records that refer to them. */
  creations: Creation[];
  /** The number of records in the file that the account already has. */
  existingCount: number;
  /** The number of incoming proposals, which are not the member's own borrowings. */
  proposalCount: number;
  /** The number of deleted friends that return, archived, because a restored record refers to them. */
  archivedFriendCount: number;
}

function getWritableRecords(records: RecordsByEntity): WritableRecord[] {
  const { friend, connect, specialDate, borrowing, loveRec } = records;
  return [...friend, ...connect, ...specialDate, ...borrowing, ...loveRec];
}

function resolveId(id: string, account: Account): string {
  return account.deletedIds.has(id)
    ? resolveId(getRestoredId(id), account)
    : id;
}

/** Maps each friend id in the file to the id that this friend has, or will have, in the account. */
function mapFriendIds(
  { records }: Backup,
  account: Account,
): Map<string, string> {
  const existingIds = new Set(account.records.friend.map(({ id }) => id));
  const idByPhone = new Map(
    account.records.friend.map(({ phone, id }) => [phone, id]),
  );
  const friends: { id: string; phone?: string | null }[] = [
    ...records.friend,
    ...records.deletedFriend,
  ];

  return new Map(
    friends.map(({ id, phone }) => {
      const resolvedId = resolveId(id, account);
      const phoneMatchId =
        phone && !existingIds.has(resolvedId)
          ? idByPhone.get(phone)
          : undefined;
      return [id, phoneMatchId ?? resolvedId];
    }),
  );
}

/** The server refuses a record without a live friend. */
function createArchivedFriend(
  { id, name }: BackupRecord<'deletedFriend'>,
  exportedAt: string,
): BackupRecord<'friend'> {
  return {
    ...DEFAULT_FRIEND_FIELDS,
    id,
    name,
    createdDate: exportedAt.slice(0, 'YYYY-MM-DD'.length),
    archivedAt: exportedAt,
  };
}

function makePrivate<Fields>(
  fields: Fields,
): Fields & { sharedWithUserId: null } {
  return { ...fields, sharedWithUserId: null };
}

function getDateKey({
  friendId,
  kind,
  label,
  month,
  day,
}: RecordFields<'specialDate'>): string {
  return JSON.stringify([friendId, kind, label, month, day]);
}

function checkLimits(
  creations: readonly Creation[],
  { records }: Account,
): void {
  const newFriendCount = creations.filter(
    ({ entity }) => entity === 'friend',
  ).length;
  const friendCount = records.friend.length + newFriendCount;
  if (newFriendCount > 0 && friendCount > LIMITS.friendCount) {
    throw new RestoreError({
      kind: 'friendLimit',
      excessCount: friendCount - LIMITS.friendCount,
    });
  }
  const recordCount = getWritableRecords(records).length + creations.length;
  if (creations.length > 0 && recordCount > LIMITS.recordCount) {
    throw new RestoreError({
      kind: 'recordLimit',
      excessCount: recordCount - LIMITS.recordCount,
    });
  }
}

/** Lists the records of `backup` that `account` lacks. Throws a RestoreError if they exceed an account limit. */
export function planRestore(backup: Backup, account: Account): RestorePlan {
  const { records, exportedAt } = backup;
  const friendIdByFileId = mapFriendIds(backup, account);
  const existingIds = new Set(
    getWritableRecords(account.records).map(({ id }) => id),
  );
  const existingDateKeys = new Set(account.records.specialDate.map(getDateKey));

  const getFriendId = (fileId: string) =>
    friendIdByFileId.get(fileId) ?? fileId;

  function toFriendCreation({
    id,
    ...fields
  }: BackupRecord<'friend'>): Creation {
    return { type: 'create', entity: 'friend', id: getFriendId(id), fields };
  }

  function toChildCreations<Name extends ChildCreation['entity']>(
    entity: Name,
    children: (RecordFields<Name> & { id: string; friendId: string })[],
  ): ChildCreation[] {
    return children.map(({ id, ...fields }) => {
      const values: object = {
        ...fields,
        friendId: getFriendId(fields.friendId),
      };
      return {
        type: 'create',
        entity,
        id: resolveId(id, account),
        fields: values,
      } as ChildCreation;
    });
  }

  function isMissing(creation: Creation): boolean {
    // An imported birthday has another id than the same birthday in the file.
    const isExistingDate =
      creation.entity === 'specialDate' &&
      existingDateKeys.has(getDateKey(creation.fields));
    return !existingIds.has(creation.id) && !isExistingDate;
  }

  const ownBorrowings = records.borrowing
    .filter(borrowing => !isIncomingProposal(borrowing))
    .map(borrowing => omit(borrowing, ['isIncoming', 'syncState']));
  const children = [
    ...toChildCreations('connect', records.connect),
    ...toChildCreations('specialDate', records.specialDate),
    ...toChildCreations('borrowing', ownBorrowings.map(makePrivate)),
    ...toChildCreations('loveRec', records.loveRec.map(makePrivate)),
  ];
  const missingChildren = children.filter(isMissing);
  const missingFriends = records.friend.map(toFriendCreation).filter(isMissing);

  const referencedFriendIds = new Set(
    missingChildren.map(({ fields }) => fields.friendId),
  );
  // A friend who was deleted and then restored is in the file twice, and both entries resolve to one id.
  for (const { id } of missingFriends) {
    referencedFriendIds.delete(id);
  }
  const archivedFriends = records.deletedFriend
    .map(friend => toFriendCreation(createArchivedFriend(friend, exportedAt)))
    .filter(
      creation => referencedFriendIds.has(creation.id) && isMissing(creation),
    );

  const creations = [...missingFriends, ...archivedFriends, ...missingChildren];
  checkLimits(creations, account);
  return {
    creations,
    existingCount:
      records.friend.length -
      missingFriends.length +
      children.length -
      missingChildren.length,
    proposalCount: records.borrowing.length - ownBorrowings.length,
    archivedFriendCount: archivedFriends.length,
  };
}
