import { Component, type ReactNode } from 'react';

import { ProblemScreen } from '../screens/Problem/ProblemScreen';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ProblemScreen
        icon="construct"
        title="Something went wrong"
        message="This screen could not be shown. Your saved tests and plan are still on this phone."
        primaryAction={{ label: 'Back to Home', onPress: () => this.setState({ hasError: false }) }}
      />
    );
  }
}
