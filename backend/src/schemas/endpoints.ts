import { z } from 'zod';

import {
  accountDeletionRequestSchema,
  accountUpdateSchema,
  phoneChangeRequestSchema,
  pushTokenRequestSchema,
  sessionListSchema,
} from './account.js';
import {
  codeRequestSchema,
  codeResponseSchema,
  verifyRequestSchema,
  verifyResponseSchema,
} from './auth.js';
import { borrowingConfirmationSchema } from './borrowings.js';
import {
  matchRequestSchema,
  matchResponseSchema,
  saltResponseSchema,
} from './discovery.js';
import { gestureCreationSchema } from './gestures.js';
import {
  blockCreationSchema,
  blockListSchema,
  linkAcceptanceSchema,
  linkCreationSchema,
} from './links.js';
import { idParamsSchema } from './primitives.js';
import { linkRequestSchema } from './records/linkRequest.js';
import { userSchema } from './records/user.js';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from './sync.js';

export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  isPublic?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Omitted when the response body is an empty object. */
  response?: z.ZodType;
}

/** Every endpoint, by OpenAPI operationId. Each succeeds with status 200. */
export const ENDPOINTS = {
  getHealth: {
    method: 'get',
    path: '/health',
    summary: 'Report whether the database is reachable',
    isPublic: true,
    response: z.object({ status: z.literal('ok') }),
  },
  requestCode: {
    method: 'post',
    path: '/auth/code',
    summary:
      'Send a one-time code for sign-in, a phone change or account deletion',
    isPublic: true,
    body: codeRequestSchema,
    response: codeResponseSchema,
  },
  verifyCode: {
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a one-time code for a session token',
    isPublic: true,
    body: verifyRequestSchema,
    response: verifyResponseSchema,
  },
  logOut: {
    method: 'post',
    path: '/auth/logout',
    summary: 'Revoke the current session',
  },
  updateAccount: {
    method: 'patch',
    path: '/account',
    summary: 'Update the profile and account settings',
    body: accountUpdateSchema,
    response: userSchema,
  },
  setPushToken: {
    method: 'put',
    path: '/account/push-token',
    summary: "Set the current session's push token",
    body: pushTokenRequestSchema,
  },
  changePhone: {
    method: 'put',
    path: '/account/phone',
    summary:
      'Move the account to a phone number, with the code sent to that number',
    body: phoneChangeRequestSchema,
    response: userSchema,
  },
  listSessions: {
    method: 'get',
    path: '/account/sessions',
    summary: 'List the signed-in devices',
    response: sessionListSchema,
  },
  revokeSession: {
    method: 'delete',
    path: '/account/sessions/{id}',
    summary: 'Sign a device out',
    params: idParamsSchema,
  },
  deleteAccount: {
    method: 'delete',
    path: '/account',
    summary: 'Delete the account and all its records',
    body: accountDeletionRequestSchema,
  },
  pushChanges: {
    method: 'post',
    path: '/sync/push',
    summary: 'Apply queued changes',
    body: pushRequestSchema,
    response: pushResponseSchema,
  },
  pullChanges: {
    method: 'get',
    path: '/sync/pull',
    summary: 'List the changes after a cursor',
    query: pullQuerySchema,
    response: pullResponseSchema,
  },
  getDiscoverySalt: {
    method: 'get',
    path: '/discovery/salt',
    summary: 'Get the salt for phone hashes',
    response: saltResponseSchema,
  },
  matchPhoneHashes: {
    method: 'post',
    path: '/discovery/match',
    summary: 'Find the hashes that belong to discoverable members',
    body: matchRequestSchema,
    response: matchResponseSchema,
  },
  createLinkRequest: {
    method: 'post',
    path: '/links',
    summary: "Ask the member with a friend's phone number to link",
    body: linkCreationSchema,
    response: linkRequestSchema,
  },
  cancelLinkRequest: {
    method: 'delete',
    path: '/links/{id}',
    summary: 'Cancel a sent link request',
    params: idParamsSchema,
  },
  acceptLinkRequest: {
    method: 'post',
    path: '/links/{id}/accept',
    summary: 'Accept a received link request',
    params: idParamsSchema,
    body: linkAcceptanceSchema,
  },
  declineLinkRequest: {
    method: 'post',
    path: '/links/{id}/decline',
    summary: 'Decline a received link request',
    params: idParamsSchema,
  },
  unlinkFriend: {
    method: 'delete',
    path: '/friends/{id}/link',
    summary: 'End the link with a friend',
    params: idParamsSchema,
  },
  listBlocks: {
    method: 'get',
    path: '/blocks',
    summary: 'List the blocked members',
    response: blockListSchema,
  },
  blockMember: {
    method: 'post',
    path: '/blocks',
    summary: 'Block a member, which ends any link and declines any request',
    body: blockCreationSchema,
  },
  unblockMember: {
    method: 'delete',
    path: '/blocks/{id}',
    summary: 'Unblock the member with this user id',
    params: idParamsSchema,
  },
  sendGesture: {
    method: 'post',
    path: '/gestures',
    summary: 'Send a gesture to a linked friend',
    body: gestureCreationSchema,
  },
  confirmBorrowing: {
    method: 'post',
    path: '/borrowings/{id}/confirm',
    summary: 'Confirm an incoming proposal',
    params: idParamsSchema,
    body: borrowingConfirmationSchema,
  },
  declineBorrowing: {
    method: 'post',
    path: '/borrowings/{id}/decline',
    summary: 'Decline an incoming proposal',
    params: idParamsSchema,
  },
} as const satisfies Record<string, Endpoint>;
