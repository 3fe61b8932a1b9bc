import { getFirstName } from '../../domain/names';
import { formatCount } from '../../domain/text';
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
  const lastCount = counts.pop();
  if (!lastCount) {
    return 'This can’t be undone.';
  }
  const list =
    counts.length > 0 ? `${counts.join(', ')} and ${lastCount}` : lastCount;
  return `This also deletes ${list}, and can’t be undone.`;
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
