import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorState } from './components/ui/ErrorState';
import { useTheme } from './hooks/useTheme';

interface BoundaryState {
  error: Error | null;
}

function ErrorScreen({ error, onRetry }: { error: Error; onRetry(): void }): ReactElement {
  return (
    <View style={{ flex: 1, backgroundColor: useTheme().colors.background }}>
      <ErrorState error={error} onRetry={onRetry} />
    </View>
  );
}

/** In a release build, an uncaught rendering error ends the process, and with it the spoken alerts of a trip. */
export class AppErrorBoundary extends Component<PropsWithChildren, BoundaryState> {
  override state: BoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): BoundaryState {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    return error ? <ErrorScreen error={error} onRetry={() => this.setState({ error: null })} /> : this.props.children;
  }
}
