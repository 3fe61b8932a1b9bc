import {
  getEventTarget,
  isIncomingEvent,
  type ReceivedEvent,
} from '../../src/domain/receivedEvents';
import { describeEvent } from '../../src/domain/receivedEventText';
import type { BorrowingTerms, InboxNotification } from '../../src/types/api';
import {
  buildBorrowing,
  buildGesture,
  buildInboxNotification,
  buildItemBorrowing,
  buildLinkRequest,
  US_SEPARATORS,
} from '../support/builders';

const NOW = new Date('2027-01-11T12:00:00Z');
const CONTEXT = {
  getFriendName: (friendId: string) =>
    friendId === 'friend-1' ? 'Sam Ortiz' : undefined,
  separators: US_SEPARATORS,
  today: '2027-01-11',
};

function buildInboxEvent(overrides: Partial<InboxNotification>): ReceivedEvent {
  return {
    entity: 'inboxNotification',
    record: buildInboxNotification(overrides),
  };
}

describe('describeEvent', () => {
  test('a link request has the name and number of its sender', () => {
    expect(
      describeEvent(
        { entity: 'linkRequest', record: buildLinkRequest() },
        CONTEXT,
      ),
    ).toEqual({ title: 'Noor Haddad wants to link', body: '+1 202 555 0147' });
  });

  test.each([
    ['hug', 'Sam sent you a hug'],
    ['love_surge', 'Sam sent a love surge'],
    ['thinking_of_you', 'Sam is thinking of you'],
  ] as const)('a %s gesture is %s', (kind, expected) => {
    expect(
      describeEvent(
        { entity: 'gesture', record: buildGesture({ kind }) },
        CONTEXT,
      ).title,
    ).toBe(expected);
  });

  test('a title that starts with a right-to-left name stays left-to-right', () => {
    const record = buildLinkRequest({ fromDisplayName: 'ليلى' });

    expect(
      describeEvent({ entity: 'linkRequest', record }, CONTEXT).title,
    ).toBe('\u200eليلى wants to link');
  });

  test('an unknown sender is "A friend"', () => {
    expect(
      describeEvent(
        { entity: 'gesture', record: buildGesture({ friendId: 'unknown' }) },
        CONTEXT,
      ).title,
    ).toBe('A friend sent you a hug');
  });

  test.each([
    ['borrowed', 'Sam lent you “Catan”'],
    ['lent', 'Sam borrowed “Catan” from you'],
  ] as const)('a %s proposal is %s', (direction, title) => {
    const record = buildItemBorrowing({
      direction,
      dueDate: '2027-02-07',
      note: 'Private',
    });

    expect(describeEvent({ entity: 'borrowing', record }, CONTEXT)).toEqual({
      title,
      body: '10 Jan · due back 7 Feb',
    });
  });

  test.each([
    ['link_accepted', 'Sam is now linked with you'],
    ['love_rec_shared', 'Sam shared “Piranesi”'],
    ['borrowing_confirmed', 'Sam confirmed €42.00'],
    ['borrowing_declined', 'Sam declined €42.00'],
    ['borrowing_edited', 'Sam changed €42.00'],
    ['borrowing_returned', 'Sam marked €42.00 returned'],
    ['borrowing_reopened', 'Sam reopened €42.00'],
    ['borrowing_deleted', 'Sam removed €42.00'],
  ] as const)('%s is %s', (kind, expected) => {
    expect(
      describeEvent(
        buildInboxEvent({ kind, title: 'Piranesi', terms: buildBorrowing() }),
        CONTEXT,
      ).title,
    ).toBe(expected);
  });

  test.each<[Partial<BorrowingTerms>, string]>([
    [
      { amountMinor: 4500, dueDate: '2027-02-07' },
      'Amount: €42.00 → €45.00 · Due back: none → 7 Feb',
    ],
    [
      { kind: 'item', amountMinor: null, currency: null, itemName: 'Catan' },
      'Item: €42.00 → “Catan”',
    ],
    [{ direction: 'borrowed' }, 'Direction: you lent → you borrowed'],
    [{ date: '2027-01-09' }, 'Date: 10 Jan → 9 Jan'],
    [{ status: 'returned' }, 'Status: open → returned'],
    [{ note: 'Private' }, 'Note updated'],
  ])('the edit %j is %s', (changes, expected) => {
    const event = buildInboxEvent({
      kind: 'borrowing_edited',
      previousTerms: buildBorrowing(),
      terms: buildBorrowing(changes),
    });

    expect(describeEvent(event, CONTEXT).body).toBe(expected);
  });
});

describe('isIncomingEvent', () => {
  test.each([
    [{}, true],
    [{ toUserId: 'user-2' }, false],
    [{ status: 'accepted' }, false],
    [{ expiresAt: NOW.toISOString() }, false],
  ] as const)('a link request with %j is %s', (overrides, expected) => {
    expect(
      isIncomingEvent(
        { entity: 'linkRequest', record: buildLinkRequest(overrides) },
        'user-1',
        NOW,
      ),
    ).toBe(expected);
  });

  test.each([
    [true, 'proposed', true],
    [false, 'proposed', false],
    [true, 'confirmed', false],
  ] as const)(
    'a borrowing with isIncoming %s and syncState %s is %s',
    (isIncoming, syncState, expected) => {
      expect(
        isIncomingEvent(
          {
            entity: 'borrowing',
            record: buildBorrowing({ isIncoming, syncState }),
          },
          'user-1',
          NOW,
        ),
      ).toBe(expected);
    },
  );
});

describe('getEventTarget', () => {
  test('a change of a borrowing opens that borrowing', () => {
    const event = buildInboxEvent({
      kind: 'borrowing_returned',
      recordId: 'borrowing-1',
      terms: buildBorrowing(),
    });

    expect(getEventTarget(event)).toEqual({
      screen: 'BorrowingEdit',
      borrowingId: 'borrowing-1',
    });
  });

  test('a shared recommendation opens the friend', () => {
    expect(
      getEventTarget(
        buildInboxEvent({ kind: 'love_rec_shared', recordId: 'rec-1' }),
      ),
    ).toEqual({ screen: 'Friend', friendId: 'friend-1' });
  });
});
