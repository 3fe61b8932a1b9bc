import countBy from 'es-toolkit/compat/countBy';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import BookHeart from 'lucide-react-native/icons/book-heart';
import Cake from 'lucide-react-native/icons/cake';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RestorePlan } from '../../domain/backup/planRestore';
import { formatCount, formatNumber } from '../../domain/text';
import type { WritableEntity } from '../../types/records';
import GroupRow from '../common/GroupRow';
import Hint from '../common/Hint';
import RowGroup from '../common/RowGroup';

const ROWS: { entity: WritableEntity; label: string; icon: LucideIcon }[] = [
  { entity: 'friend', label: 'Friends', icon: UsersRound },
  { entity: 'connect', label: 'Catch-ups', icon: MessageCircle },
  { entity: 'specialDate', label: 'Special dates', icon: Cake },
  { entity: 'borrowing', label: 'Borrowings', icon: ArrowRightLeft },
  { entity: 'loveRec', label: 'Loves & recs', icon: BookHeart },
];

interface RestoreSummaryProps {
  plan: RestorePlan;
}

export default function RestoreSummary({
  plan,
}: RestoreSummaryProps): ReactElement {
  const { creations, existingCount, proposalCount, archivedFriendCount } = plan;
  const countByEntity = countBy(creations, creation => creation.entity);

  return (
    <View>
      <RowGroup>
        {ROWS.filter(({ entity }) => entity in countByEntity).map(
          ({ entity, label, icon }) => (
            <GroupRow
              key={entity}
              icon={icon}
              label={label}
              value={formatNumber(countByEntity[entity] ?? 0)}
            />
          ),
        )}
      </RowGroup>
      <Hint icon={Lock} text="All private: nothing is shared with anyone." />
      {existingCount > 0 && (
        <Hint
          icon={Check}
          text={`Left out: ${formatCount(existingCount, 'item')} you already have.`}
        />
      )}
      {proposalCount > 0 && (
        <Hint
          icon={Clock}
          text={`Left out: ${formatCount(proposalCount, 'borrowing')} you hadn’t confirmed.`}
        />
      )}
      {archivedFriendCount > 0 && (
        <Hint
          icon={Archive}
          text={`Archived: ${formatCount(archivedFriendCount, 'friend')} you had deleted, to hold what you shared.`}
        />
      )}
    </View>
  );
}
