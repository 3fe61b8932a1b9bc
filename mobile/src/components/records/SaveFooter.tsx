import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import Banner from '../common/Banner';
import Button from '../common/Button';
import FieldError from '../common/FieldError';

interface SaveFooterProps {
  /** The record's name on screen, such as "date". */
  noun: string;
  isDeleted: boolean;
  error: string | undefined;
  onSave: () => Promise<void>;
}

export default function SaveFooter({
  noun,
  isDeleted,
  error,
  onSave,
}: SaveFooterProps): ReactElement {
  if (isDeleted) {
    return (
      <Banner
        icon={Trash2}
        tone="danger"
        title={`This ${noun} was deleted`}
        message="That happened on another device, so it can’t be saved."
      />
    );
  }

  return (
    <>
      <FieldError message={error} isCentered />
      <Button label="Save" onPress={onSave} />
    </>
  );
}
