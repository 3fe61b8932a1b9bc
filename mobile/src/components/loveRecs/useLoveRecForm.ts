import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { useAppDispatch, useAppStore } from '../../store/hooks';
import {
  saveLoveRec,
  type LoveRecValues,
} from '../../store/loveRecs/loveRecThunks';
import type { LoveRec } from '../../types/api';
import {
  LOVE_REC_CATEGORIES,
  LOVE_REC_DIRECTIONS,
  LOVE_REC_STATUSES,
  LOVE_REC_TYPES,
} from '../../types/enumValues';
import {
  createFriendIdSchema,
  noteSchema,
  shortTextSchema,
} from '../records/fieldSchemas';
import { useRecordForm, type RecordForm } from '../records/useRecordForm';

const contentSchema = z.object({
  type: z.enum(LOVE_REC_TYPES),
  direction: z.enum(LOVE_REC_DIRECTIONS),
  title: shortTextSchema.min(1, 'Enter a title'),
  category: z.enum(LOVE_REC_CATEGORIES),
  note: noteSchema,
  status: z.enum(LOVE_REC_STATUSES),
  isShared: z.boolean(),
});

const DEFAULT_CONTENT: z.infer<typeof contentSchema> = {
  type: 'rec',
  direction: 'given',
  title: '',
  category: 'book',
  note: '',
  status: 'new',
  isShared: false,
};

function toLoveRecValues(loveRec: LoveRec): LoveRecValues {
  const { friendId, type, direction, title, category, note, status } = loveRec;
  const isShared = loveRec.sharedWithUserId !== null;
  return { friendId, type, direction, title, category, note, status, isShared };
}

export function useLoveRecForm(
  loveRec: LoveRec | undefined,
  initialFriendId = '',
): RecordForm<LoveRecValues> {
  const dispatch = useAppDispatch();
  const { getState } = useAppStore();

  return useRecordForm({
    resolver: zodResolver(
      contentSchema.extend({
        friendId: createFriendIdSchema(getState, loveRec?.friendId),
      }),
    ),
    values: loveRec
      ? toLoveRecValues(loveRec)
      : { ...DEFAULT_CONTENT, friendId: initialFriendId },
    saveValues: values => dispatch(saveLoveRec(values, loveRec?.id)),
  });
}
