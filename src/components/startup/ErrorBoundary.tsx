import { Component, type ReactNode } from "react";

import { FailureScreen } from "./FailureScreen";

type State = { hasError: boolean };

export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Your progress, favourites and notes are safe."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
