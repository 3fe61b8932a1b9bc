import { memo, type ReactElement } from 'react';

import { CONTACT_TYPE_LABELS } from '../../domain/contacts';
import { formatDay, formatDayWithoutYear } from '../../domain/dateText';
import { cleanLine } from '../../domain/text';
import { selectToday } from '../../store/device/deviceSelectors';
import { useAppSelector } from '../../store/hooks';
import type { Tone } from '../../theme/colors';
import type { Connect } from '../../types/api';
import Icon from '../common/Icon';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import { CONTACT_TYPE_ICONS, MOOD_OPTIONS } from '../contacts/contactOptions';
import type { ContactTarget } from '../contacts/useContactForm';

const TONE_BY_TYPE: Record<Connect['type'], Tone> = {
  call: 'accent',
  message: 'warning',
  meet: 'success',
  other: 'neutral',
};
const MIN_POSITIVE_MOOD = 4;

interface ContactRowProps {
  connect: Connect;
  noteLineCount: number;
  isYearHidden?: boolean;
  onPress: (target: ContactTarget) => void;
}

export default memo(function ContactRow({
  connect,
  noteLineCount,
  isYearHidden = false,
  onPress,
}: ContactRowProps): ReactElement {
  const today = useAppSelector(selectToday);

  const formatDate = isYearHidden ? formatDayWithoutYear : formatDay;
  const title = `${CONTACT_TYPE_LABELS[connect.type]} · ${formatDate(connect.localDate, today)}`;
  const note = cleanLine(connect.note);
  const mood = MOOD_OPTIONS.find(option => option.value === connect.mood);
  const moodText = mood && `Felt ${mood.label.toLowerCase()}`;

  return (
    <ListRow
      title={title}
      subtitle={note || moodText}
      subtitleLineCount={noteLineCount}
      leading={
        <IconTile
          icon={CONTACT_TYPE_ICONS[connect.type]}
          tone={TONE_BY_TYPE[connect.type]}
        />
      }
      trailing={
        mood?.icon && (
          <Icon
            icon={mood.icon}
            size={22}
            color={
              mood.value >= MIN_POSITIVE_MOOD ? 'success' : 'textSecondary'
            }
          />
        )
      }
      accessibilityLabel={[title, moodText, note].filter(Boolean).join(', ')}
      onPress={() => onPress({ friendId: connect.friendId, connect })}
    />
  );
});
