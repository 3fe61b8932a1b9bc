import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { User } from '../../types/api';
import SwitchRow from '../common/SwitchRow';
import { useAccountUpdate } from './useAccountUpdate';

interface AccountSwitchRowProps {
  user: User;
  field: 'shareBirthday' | 'isDiscoverable';
  icon: LucideIcon;
  label: string;
  description: string;
}

/** Shows the new value while it is being saved, and the stored value after a failure. */
export default function AccountSwitchRow({
  user,
  field,
  ...rowProps
}: AccountSwitchRowProps): ReactElement {
  const { pendingUpdate, saveUpdate } = useAccountUpdate();

  return (
    <SwitchRow
      {...rowProps}
      value={pendingUpdate?.[field] ?? user[field]}
      isBusy={pendingUpdate !== null}
      onChange={value => saveUpdate({ [field]: value })}
    />
  );
}
