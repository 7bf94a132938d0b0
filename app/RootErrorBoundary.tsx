import { Component, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

interface RootErrorBoundaryState {
  hasError: boolean;
}

/** Catches render errors. It is mounted below the store, so recovery keeps unsent changes. */
export class RootErrorBoundary extends Component<{ children: ReactNode }, RootErrorBoundaryState> {
  state: RootErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): RootErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon="alert-triangle"
            tone="warning"
            title="Something went wrong"
            message="Sitwell couldn’t show this screen. Your plans and saved changes are still here."
            action={{ label: 'Back to Sitwell', onPress: () => this.setState({ hasError: false }) }}
          />
        </ScrollView>
      </Screen>
    );
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 32 },
});
