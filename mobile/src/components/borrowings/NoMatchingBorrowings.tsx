import CircleCheck from 'lucide-react-native/icons/circle-check';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import type { BorrowingFilter } from '../../domain/borrowingList';
import EmptyState from '../common/EmptyState';

const OPEN_MESSAGES = {
  all: 'Everything is back where it belongs.',
  lent: 'Nobody has anything of yours right now.',
  borrowed: 'You have nothing to give back right now.',
};

const SETTLED_MESSAGES = {
  all: 'Borrowings move here once they’re returned.',
  lent: 'What you lent moves here once it’s returned.',
  borrowed: 'What you borrowed moves here once it’s returned.',
};

interface NoMatchingBorrowingsProps {
  filter: BorrowingFilter;
  onAdd: () => void;
  onShowOpen: () => void;
}

export default function NoMatchingBorrowings({
  filter,
  onAdd,
  onShowOpen,
}: NoMatchingBorrowingsProps): ReactElement {
  return filter.status === 'open' ? (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title="All square"
      message={OPEN_MESSAGES[filter.direction]}
      action={{ label: 'Add a borrowing', onPress: onAdd }}
    />
  ) : (
    <EmptyState
      icon={History}
      title="Nothing settled yet"
      message={SETTLED_MESSAGES[filter.direction]}
      action={{ label: 'Show open ones', onPress: onShowOpen }}
    />
  );
}
