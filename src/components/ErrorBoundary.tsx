import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants';
import { discardSheet } from '../stores/sheetStore';
import { EmptyState } from './EmptyState';
import { Screen, ScrollContent } from './Screen';

interface ErrorBoundaryProps extends PropsWithChildren {
  /** Rendered above the error message. */
  header?: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces children that throw while rendering with a message and a button that mounts them again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(): void {
    discardSheet();
    void hideSplashScreen();
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        {this.props.header}
        <ScrollContent contentContainerStyle={styles.content}>
          <EmptyState
            icon="alert-circle-outline"
            tone="error"
            title="Something went wrong"
            message="Pilcrow couldn’t show this screen."
            action={{ label: 'Try again', icon: 'refresh', onPress: () => this.setState({ hasError: false }) }}
          />
        </ScrollContent>
      </Screen>
    );
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
});
