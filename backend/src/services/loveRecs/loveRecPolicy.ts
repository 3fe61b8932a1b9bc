import type { LiveRecord } from '../../db/records.js';
import { addCopyNotification } from '../sharing/inbox.js';
import type { SharingPolicy } from '../sharing/policy.js';

export const loveRecPolicy: SharingPolicy<LiveRecord<'loveRec'>> = {
  entity: 'loveRec',
  needsConfirmation: false,
  recipientFields: ['status', 'sharedWithUserId'],

  getMirroredFields: ({ type, title, category, note, about, direction }) => ({
    type,
    title,
    category,
    note,
    about: about === 'me' ? 'friend' : 'me',
    direction: direction === 'given' ? 'received' : 'given',
  }),
  getPrivateFields: earlierCopy => ({ status: earlierCopy?.status ?? 'new' }),

  notifyShared(write, copy) {
    const { ownerId, id, title } = copy;
    addCopyNotification(write, copy, { kind: 'love_rec_shared', title });
    write.addEvent({ userId: ownerId, type: 'loveRec:shared', id });
  },
};
