import type { ComponentProps, ReactElement } from 'react';
import { OFFLINE_MESSAGE } from '../../api/errorMessages';
import { selectIsOnline } from '../../store/device/deviceSelectors';
import { useAppSelector } from '../../store/hooks';
import Button from './Button';
import { showErrorToast } from './showToast';

/** A button that needs the server. Offline it looks disabled, and a press says why. */
export default function OnlineButton(
  props: ComponentProps<typeof Button>,
): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);

  if (isOnline) {
    return <Button {...props} />;
  }

  return (
    <Button
      {...props}
      variant="muted"
      onPress={() => showErrorToast(OFFLINE_MESSAGE)}
    />
  );
}
