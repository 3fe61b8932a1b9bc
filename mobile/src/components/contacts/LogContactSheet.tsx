import { useState, type ReactElement } from 'react';

import Sheet from '../common/Sheet';
import ContactForm from './ContactForm';
import type { ContactTarget } from './useContactForm';

interface LogContactSheetProps extends ContactTarget {
  isVisible: boolean;
  onClose: () => void;
}

export default function LogContactSheet({
  isVisible,
  onClose,
  ...target
}: LogContactSheetProps): ReactElement {
  const [isDirty, setIsDirty] = useState(false);

  return (
    <Sheet
      isVisible={isVisible}
      isDirty={isDirty && isVisible}
      onClose={onClose}
    >
      <ContactForm
        initialTarget={target}
        onDirtyChange={setIsDirty}
        onDone={onClose}
      />
    </Sheet>
  );
}
