import { DAY_MS } from '../core/clock.js';
import type { Dependencies } from '../core/dependencies.js';
import { createFieldError } from '../core/errors.js';
import type { GestureCreation } from '../schemas/gestures.js';
import { LIMITS } from '../schemas/limits.js';
import {
  createLinkScope,
  findLinkedFriend,
  readFriend,
} from './links/linkedFriends.js';
import { consumeRateLimit } from './rateLimits.js';
import { runWrite } from './runWrite.js';

export function sendGesture(
  dependencies: Dependencies,
  fromUserId: string,
  { id, friendId, kind }: GestureCreation,
): Promise<void> {
  const friendKey = { ownerId: fromUserId, id: friendId };
  return runWrite(dependencies, createLinkScope(friendKey), async write => {
    const { linkedUserId } = await readFriend(write, friendKey);
    const recipientFriend =
      linkedUserId && (await findLinkedFriend(write, linkedUserId, fromUserId));
    if (!recipientFriend) {
      throw createFieldError(
        'not_linked',
        'friendId',
        'the friend is not linked',
      );
    }
    const toUserId = recipientFriend.ownerId;
    const key = { ownerId: toUserId, id };
    const isRetry = (await write.readRecord('gesture', key)) !== undefined;
    if (isRetry) {
      return;
    }

    await consumeRateLimit(dependencies, write.transaction, {
      name: 'gestures to one friend in 24 hours',
      subject: `${fromUserId}:${toUserId}`,
      maxCount: LIMITS.gesturesPerDay,
      windowMs: DAY_MS,
      errorCode: 'gesture_limit_reached',
    });
    write.saveRecord('gesture', {
      ...key,
      updatedAt: write.now,
      deletedAt: null,
      fromUserId,
      toUserId,
      friendId: recipientFriend.id,
      kind,
      sentAt: write.now,
    });
    write.addEvent({ userId: toUserId, type: 'gesture:new', id });
  });
}
