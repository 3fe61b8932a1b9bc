import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import EmptyState from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => unknown;
}

export default function ErrorState({
  title = 'That didn’t load',
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
