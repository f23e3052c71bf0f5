import { Component, type PropsWithChildren } from 'react';
import { colors } from '../../theme';
import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon="construct-outline"
        color={colors.error}
        title="Something went wrong"
        message="Your activities and results are safe."
        action={{ label: 'Try again', icon: 'refresh', onPress: () => this.setState({ hasError: false }) }}
      />
    );
  }
}
