import { describe, expect, test } from 'vitest';

import {
  createChangeBuilders,
  expectTombstone,
  pushChanges,
} from '../support/changes.js';
import { useTestServer } from '../support/server.js';
import {
  confirmProposal,
  createSharingFixtures,
  expectAgreement,
  pullCopies,
  type Share,
  unlinkUsers,
} from '../support/sharing.js';

const server = useTestServer();
const { buildEdit, buildDeletion } = createChangeBuilders(server);
const { createProposal } = createSharingFixtures(server);

type Action = () => Promise<unknown>;

const ORDERS: [string, (confirm: Action, other: Action) => Promise<unknown>][] =
  [
    ['first', (confirm, other) => confirm().then(other)],
    ['last', (confirm, other) => other().then(confirm)],
    ['simultaneously', (confirm, other) => Promise.all([confirm(), other()])],
  ];

describe.each(ORDERS)('a confirm that arrives %s', (_name, runActions) => {
  async function raceConfirm(share: Share, otherAction: Action) {
    let status = 0;
    await runActions(async () => {
      ({ status } = await confirmProposal(share.recipient, share.incoming));
    }, otherAction);
    return status;
  }

  test('against an edit leaves both copies with the edit, in one state', async () => {
    const share = await createProposal();
    const edit = buildEdit(share.original, { note: 'Edited' });

    const status = await raceConfirm(share, () =>
      pushChanges(share.sender, edit),
    );

    const syncState = { 200: 'confirmed', 409: 'proposed' }[status];
    await expectAgreement(share, { note: 'Edited', syncState });
  });

  test('against a deletion leaves the recipient a copy only if it succeeded', async () => {
    const share = await createProposal();
    const deletion = buildDeletion(share.original);

    const status = await raceConfirm(share, () =>
      pushChanges(share.sender, deletion),
    );

    const { senderCopy, recipientCopy } = await pullCopies(share);
    expectTombstone(senderCopy);
    expect([
      [200, 'unlinked'],
      [404, undefined],
    ]).toContainEqual([status, recipientCopy?.syncState]);
  });

  test('against an unlink leaves two unlinked copies, or one local copy', async () => {
    const share = await createProposal();

    const status = await raceConfirm(share, () => unlinkUsers(share));

    const { senderCopy, recipientCopy } = await pullCopies(share);
    expect([
      [200, 'unlinked', 'unlinked'],
      [404, 'local', undefined],
    ]).toContainEqual([
      status,
      senderCopy?.syncState,
      recipientCopy?.syncState,
    ]);
  });
});
