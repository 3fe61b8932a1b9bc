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
  const sendRequest = <Body>(method: string, url: string, data?: object) =>
    httpClient.sendRequest<Body>({ method, url, data });

  return {
    requestCode: body => sendRequest('post', '/auth/code', body),
    verifyCode: body => sendRequest('post', '/auth/verify', body),
    logOut: () => sendRequest('post', '/auth/logout'),
    updateAccount: body => sendRequest('patch', '/account', body),
    setPushToken: body => sendRequest('put', '/account/push-token', body),
    changePhone: body => sendRequest('put', '/account/phone', body),
    listSessions: () => sendRequest('get', '/account/sessions'),
    revokeSession: id => sendRequest('delete', `/account/sessions/${id}`),
    deleteAccount: body => sendRequest('delete', '/account', body),
    pushChanges: changes => sendRequest('post', '/sync/push', { changes }),
    pullChanges: params =>
      httpClient.sendRequest({ url: '/sync/pull', params }),
    getDiscoverySalt: () => sendRequest('get', '/discovery/salt'),
    matchPhoneHashes: body => sendRequest('post', '/discovery/match', body),
    createLinkRequest: body => sendRequest('post', '/links', body),
    cancelLinkRequest: id => sendRequest('delete', `/links/${id}`),
    acceptLinkRequest: (id, body) =>
      sendRequest('post', `/links/${id}/accept`, body),
    declineLinkRequest: id => sendRequest('post', `/links/${id}/decline`),
    unlinkFriend: id => sendRequest('delete', `/friends/${id}/link`),
    listBlocks: () => sendRequest('get', '/blocks'),
    blockMember: body => sendRequest('post', '/blocks', body),
    unblockMember: id => sendRequest('delete', `/blocks/${id}`),
    sendGesture: body => sendRequest('post', '/gestures', body),
    confirmBorrowing: (id, body) =>
      sendRequest('post', `/borrowings/${id}/confirm`, body),
    declineBorrowing: id => sendRequest('post', `/borrowings/${id}/decline`),
  };
}
