import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import type { ReactElement } from 'react';

import { formatPhone } from '../../domain/phone';
import { LIMITS } from '../../types/api';
import IconTile from '../common/IconTile';
import ScreenHeading from '../common/ScreenHeading';

interface CodeHeadingProps {
  phone: string;
}

export default function CodeHeading({ phone }: CodeHeadingProps): ReactElement {
  return (
    <ScreenHeading
      illustration={<IconTile icon={MessageSquareMore} size={64} />}
      title="Check your texts"
      message={`We sent a ${LIMITS.codeLength}-digit code to\n${formatPhone(phone)}`}
    />
  );
}
