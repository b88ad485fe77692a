import { Component, type ReactNode } from 'react';

import { ErrorState } from './EmptyState';
import { Column } from './Layout';

type State = { hasFailed: boolean };

/** Replaces content that failed to render with a message and a retry. React logs the error. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Column grow justify="center">
        <ErrorState
          message="Something went wrong. Your saved changes are safe."
          onRetry={() => this.setState({ hasFailed: false })}
        />
      </Column>
    );
  }
}
