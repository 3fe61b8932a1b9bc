import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import {
  formatLoveRecSource,
  getLoveRecSharing,
  type LoveRecSharing,
} from '../../domain/loveRecs';
import { useFirstName } from '../../hooks/useFirstName';
import type { LoveRec } from '../../types/api';
import Badge from '../common/Badge';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import { CATEGORY_ICONS, STATUS_ICONS } from './loveRecOptions';

const SHARING_LABELS: Record<LoveRecSharing, string | null> = {
  private: null,
  unsent: 'not sent yet',
  sent: 'shared',
  received: 'shared',
  unlinked: 'unlinked',
};

interface LoveRecRowProps {
  loveRec: LoveRec;
  /** True in a list of several friends, where every row must name its friend. */
  isInMixedList?: boolean;
}

export default memo(function LoveRecRow({
  loveRec,
  isInMixedList,
}: LoveRecRowProps): ReactElement {
  const navigation = useNavigation();
  const firstName = useFirstName(loveRec.friendId);

  const { id, title, category, status } = loveRec;
  const isOwnLove = loveRec.type === 'love' && loveRec.direction === 'given';
  const subtitle = [
    formatLoveRecSource(loveRec, firstName),
    isInMixedList && isOwnLove && `for ${firstName}`,
    SHARING_LABELS[getLoveRecSharing(loveRec)],
  ]
    .filter(Boolean)
    .join(' · ');
  // The default status means little on the member's own love or recommendation.
  const hasBadge = status !== 'new' || loveRec.direction === 'received';

  return (
    <ListRow
      title={title}
      titleLineCount={2}
      subtitle={subtitle}
      subtitleLineCount={2}
      accessibilityLabel={`${title}, ${category}, ${subtitle}, ${status}`}
      leading={<IconTile {...CATEGORY_ICONS[category]} />}
      trailing={hasBadge && <Badge label={status} {...STATUS_ICONS[status]} />}
      onPress={() => navigation.navigate('LoveRecEdit', { loveRecId: id })}
    />
  );
});
