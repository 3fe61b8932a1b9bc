import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { NotificationCategory } from '../../platform/notifications';
import { useAppSelector } from '../../store/hooks';
import { selectNotificationToggles } from '../../store/preferences/preferenceSelectors';
import { setNotificationToggle } from '../../store/preferences/preferenceThunks';
import SwitchRow from '../common/SwitchRow';
import { useSaveEdit } from '../records/useSaveEdit';

interface NotificationSwitchRowProps {
  category: NotificationCategory;
  icon: LucideIcon;
  label: string;
  description: string;
}

export default function NotificationSwitchRow({
  category,
  ...rowProps
}: NotificationSwitchRowProps): ReactElement {
  const saveEdit = useSaveEdit('setNotificationToggle');
  const toggles = useAppSelector(selectNotificationToggles);

  return (
    <SwitchRow
      {...rowProps}
      value={toggles[category]}
      onChange={isEnabled =>
        saveEdit(setNotificationToggle(category, isEnabled))
      }
    />
  );
}
