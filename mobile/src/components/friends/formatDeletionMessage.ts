import { getFirstName } from '../../domain/names';
import { formatCount, formatList } from '../../domain/text';
import type { DeletionSummary } from '../../store/friends/friendThunks';
import type { Friend } from '../../types/api';

const COUNTED_ENTITIES = [
  { entity: 'connect', singular: 'logged contact', plural: 'logged contacts' },
  { entity: 'specialDate', singular: 'date', plural: 'dates' },
  { entity: 'borrowing', singular: 'borrowing', plural: 'borrowings' },
  { entity: 'loveRec', singular: 'love or rec', plural: 'loves and recs' },
] as const;

function formatDeletedRecords({
  deletedCountByEntity,
}: DeletionSummary): string {
  const counts = COUNTED_ENTITIES.flatMap(({ entity, singular, plural }) => {
    const count = deletedCountByEntity[entity];
    return count ? [formatCount(count, singular, plural)] : [];
  });
  return counts.length === 0
    ? 'This can’t be undone.'
    : `This also deletes ${formatList(counts)}, and can’t be undone.`;
}

export function formatDeletionMessage(
  friend: Friend,
  summary: DeletionSummary,
): string {
  const sharingText = [
    friend.linkedUserId !== null &&
      `Your link with ${getFirstName(friend.name)} ends.`,
    summary.unlinkedCount > 0 &&
      `You keep ${formatCount(summary.unlinkedCount, 'shared item')}.`,
  ]
    .filter(Boolean)
    .join(' ');
  return `${formatDeletedRecords(summary)}\n\n${sharingText}`.trim();
}
