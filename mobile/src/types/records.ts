import type {
  Borrowing,
  Connect,
  ErrorBody,
  Friend,
  Gesture,
  InboxNotification,
  LinkRequest,
  LoveRec,
  SpecialDate,
  Tombstone,
  User,
} from './api';

export interface RecordByEntity {
  user: User;
  friend: Friend;
  connect: Connect;
  specialDate: SpecialDate;
  borrowing: Borrowing;
  loveRec: LoveRec;
  linkRequest: LinkRequest;
  gesture: Gesture;
  inboxNotification: InboxNotification;
}

export type Entity = keyof RecordByEntity;
export type WritableEntity =
  'friend' | 'connect' | 'specialDate' | 'borrowing' | 'loveRec';
export type WritableRecord = RecordByEntity[WritableEntity];

export type RecordsByEntity = { [Name in Entity]: RecordByEntity[Name][] };

export type LiveChange<Names extends Entity = Entity> = {
  [Name in Names]: { entity: Name; record: RecordByEntity[Name] };
}[Names];

export interface DeletionChange<Names extends Entity = Entity> {
  entity: Names;
  record: Tombstone;
}

/** The new state of one record. */
export type RecordChange<Names extends Entity = Entity> =
  LiveChange<Names> | DeletionChange<Names>;

export function isLiveChange<Change extends RecordChange>(
  change: Change,
): change is Exclude<Change, DeletionChange> {
  return change.record.deletedAt === null;
}

type GeneratedField =
  | 'id'
  | 'updatedAt'
  | 'deletedAt'
  | 'phoneHash'
  | 'linkedUserId'
  | 'linkedBirthday'
  | 'sharedId'
  | 'isIncoming'
  | 'syncState';

/** The fields that the member writes. */
export type RecordFields<Name extends WritableEntity> = Omit<
  RecordByEntity[Name],
  GeneratedField
>;

export type RecordEdit<Names extends WritableEntity = WritableEntity> = {
  [Name in Names]:
    | { type: 'create'; entity: Name; id: string; fields: RecordFields<Name> }
    | {
        type: 'update';
        entity: Name;
        id: string;
        patch: Partial<RecordFields<Name>>;
      }
    | { type: 'delete'; entity: Name; id: string };
}[Names];

export type LatestContact = Pick<
  Connect,
  'friendId' | 'localDate' | 'at' | 'type'
>;

/** An edit that the server did not apply, or applied only in part. */
export interface FailedChange {
  id: number;
  outcome: 'superseded' | 'rejected';
  /** The record as the member saved it; a tombstone for a deletion. */
  change: RecordChange<WritableEntity>;
  /** The fields of `change.record` that the server did not store. */
  unsavedFields: string[];
  /** The server's version, or null when it has none or has deleted it. */
  storedRecord: WritableRecord | null;
  /** The friend's name when the change failed; the friend may since be deleted. */
  friendName: string | null;
  error: ErrorBody | null;
  editedAtMs: number;
}
