import type { AccountUpdate, LinkRequest, Schemas, User } from '../types/api';
import type { RecordChange, WritableEntity } from '../types/records';
import type { HttpClient } from './httpClient';

export type PushChange = RecordChange<WritableEntity> & {
  changedFields?: string[];
};

export type PullResponse = Omit<Schemas['PullResponse'], 'changes'> & {
  changes: RecordChange[];
};

export interface Api {
  getHealth(): Promise<void>;
  requestCode(body: Schemas['CodeRequest']): Promise<Schemas['CodeResponse']>;
  verifyCode(
    body: Schemas['VerifyRequest'],
  ): Promise<{ sessionToken: string; user: User }>;
  logOut(): Promise<void>;
  updateAccount(body: AccountUpdate): Promise<User>;
  setPushToken(body: Schemas['PushTokenRequest']): Promise<void>;
  changePhone(body: Schemas['PhoneChangeRequest']): Promise<User>;
  listSessions(): Promise<Schemas['SessionList']>;
  revokeSession(sessionId: string): Promise<void>;
  deleteAccount(body: Schemas['AccountDeletionRequest']): Promise<void>;
  pushChanges(changes: PushChange[]): Promise<Schemas['PushResponse']>;
  pullChanges(query: { since?: string; limit: number }): Promise<PullResponse>;
  getDiscoverySalt(): Promise<Schemas['SaltResponse']>;
  matchPhoneHashes(
    body: Schemas['MatchRequest'],
  ): Promise<Schemas['MatchResponse']>;
  createLinkRequest(body: Schemas['LinkCreation']): Promise<LinkRequest>;
  cancelLinkRequest(linkRequestId: string): Promise<void>;
  acceptLinkRequest(
    linkRequestId: string,
    body: Schemas['LinkAcceptance'],
  ): Promise<void>;
  declineLinkRequest(linkRequestId: string): Promise<void>;
  unlinkFriend(friendId: string): Promise<void>;
  listBlocks(): Promise<Schemas['BlockList']>;
  blockMember(body: Schemas['BlockCreation']): Promise<void>;
  unblockMember(userId: string): Promise<void>;
  sendGesture(body: Schemas['GestureCreation']): Promise<void>;
  confirmBorrowing(
    borrowingId: string,
    body: Schemas['BorrowingConfirmation'],
  ): Promise<void>;
  declineBorrowing(borrowingId: string): Promise<void>;
}

export function createApi(httpClient: HttpClient): Api {
  const send = <Body>(method: string, url: string, data?: object) =>
    httpClient.sendRequest<Body>({ method, url, data });

  return {
    getHealth: () => send('get', '/health'),
    requestCode: body => send('post', '/auth/code', body),
    verifyCode: body => send('post', '/auth/verify', body),
    logOut: () => send('post', '/auth/logout'),
    updateAccount: body => send('patch', '/account', body),
    setPushToken: body => send('put', '/account/push-token', body),
    changePhone: body => send('put', '/account/phone', body),
    listSessions: () => send('get', '/account/sessions'),
    revokeSession: id => send('delete', `/account/sessions/${id}`),
    deleteAccount: body => send('delete', '/account', body),
    pushChanges: changes => send('post', '/sync/push', { changes }),
    pullChanges: params =>
      httpClient.sendRequest({ url: '/sync/pull', params }),
    getDiscoverySalt: () => send('get', '/discovery/salt'),
    matchPhoneHashes: body => send('post', '/discovery/match', body),
    createLinkRequest: body => send('post', '/links', body),
    cancelLinkRequest: id => send('delete', `/links/${id}`),
    acceptLinkRequest: (id, body) => send('post', `/links/${id}/accept`, body),
    declineLinkRequest: id => send('post', `/links/${id}/decline`),
    unlinkFriend: id => send('delete', `/friends/${id}/link`),
    listBlocks: () => send('get', '/blocks'),
    blockMember: body => send('post', '/blocks', body),
    unblockMember: id => send('delete', `/blocks/${id}`),
    sendGesture: body => send('post', '/gestures', body),
    confirmBorrowing: (id, body) =>
      send('post', `/borrowings/${id}/confirm`, body),
    declineBorrowing: id => send('post', `/borrowings/${id}/decline`),
  };
}
