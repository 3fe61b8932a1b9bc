import type { ReactElement } from 'react';

import type { LoveRec } from '../../types/api';
import OptionTiles from '../common/OptionTiles';
import { STATUS_OPTIONS } from './loveRecOptions';

interface StatusFieldProps {
  value: LoveRec['status'];
  onChange: (status: LoveRec['status']) => void;
}

export default function StatusField(props: StatusFieldProps): ReactElement {
  return (
    <OptionTiles
      label="Your status, just for you"
      options={STATUS_OPTIONS}
      {...props}
    />
  );
}
