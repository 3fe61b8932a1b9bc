import type { ReactElement } from 'react';

import {
  formatDueStatus,
  type DueState,
  type DueStatus,
} from '../../domain/dueDates';
import type { ColorRole } from '../../theme/colors';
import AppText from '../common/AppText';

const COLOR_BY_STATUS: Record<DueStatus, ColorRole> = {
  overdue: 'danger',
  dueToday: 'accentText',
  upcoming: 'textSecondary',
  paused: 'textSecondary',
  datesOnly: 'textSecondary',
  archived: 'textSecondary',
};

interface DueStatusTextProps {
  dueState: DueState;
}

/** Can be nested in another text, such as a row's subtitle. */
export default function DueStatusText({
  dueState,
}: DueStatusTextProps): ReactElement {
  return (
    <AppText variant="footnote" color={COLOR_BY_STATUS[dueState.status]}>
      {formatDueStatus(dueState)}
    </AppText>
  );
}
