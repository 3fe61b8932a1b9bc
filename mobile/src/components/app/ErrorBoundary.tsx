import HeartCrack from 'lucide-react-native/icons/heart-crack';
import { Component, type ReactNode } from 'react';

import type { CrashReporter } from '../../platform/device';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Reports a render error. Its button remounts `children`, which resets the navigation state. */
export default class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error, 'render');
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }

    return (
      <Screen>
        <EmptyState
          icon={HeartCrack}
          tone="danger"
          title="Something went wrong"
          message="That’s on us. Everything you saved is still here."
          action={{
            label: 'Back to Fondly',
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
