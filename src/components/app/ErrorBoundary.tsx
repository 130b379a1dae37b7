import { Component, type ReactNode } from 'react';

import { ErrorPage } from './ErrorPage';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that throws during rendering with an error page. React logs the error itself. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorPage cause="render" onRetry={() => this.setState({ hasError: false })} />;
  }
}
