import type { ReactElement } from 'react';

import { getNoteExcerpt } from '../../domain/noteExcerpt';
import AppText from '../common/AppText';

interface NoteExcerptTextProps {
  note: string;
  query: string;
}

export default function NoteExcerptText({
  note,
  query,
}: NoteExcerptTextProps): ReactElement {
  const { prefix, match, suffix } = getNoteExcerpt(note, query);

  return (
    <AppText variant="footnote" color="textSecondary">
      “{prefix}
      <AppText variant="label">{match}</AppText>
      {suffix}”
    </AppText>
  );
}
