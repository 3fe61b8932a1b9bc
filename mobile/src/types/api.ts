import type { components } from './generated/openapi';

export { LIMITS } from './generated/limits';

export type Schemas = components['schemas'];

// A field with a default is optional in a push, but the server always sends it.
export type User = Required<Schemas['User']>;
export type Friend = Required<Schemas['Friend']>;
export type Connect = Required<Schemas['Connect']>;
export type SpecialDate = Required<Schemas['SpecialDate']>;
export type Borrowing = Required<Schemas['Borrowing']>;
export type LoveRec = Required<Schemas['LoveRec']>;
export type LinkRequest = Required<Schemas['LinkRequest']>;
export type Gesture = Required<Schemas['Gesture']>;
export type InboxNotification = Required<Schemas['InboxNotification']>;

export type Tombstone = Schemas['Tombstone'];
export type BorrowingTerms = Schemas['BorrowingTerms'];
export type GestureKind = Schemas['GestureKind'];
export type LeadDays = SpecialDate['leadDays'];
export type SyncState = Schemas['SyncState'];
export type ErrorCode = Schemas['ErrorCode'];
export type ErrorBody = Schemas['ErrorBody'];
export type PushPayload = Schemas['PushPayload'];
export type PushResult = Schemas['PushResult'];
export type AccountUpdate = Schemas['AccountUpdate'];
export type Session = Schemas['Session'];
export type Block = Schemas['Block'];
