import { Component } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../styles/tokens';
import { EmptyState } from './EmptyState';

/**
 * Catches a render error, calls `onError` and remounts its children on request. The store lives
 * above it.
 */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View style={styles.container}>
        <EmptyState
          icon="construct-outline"
          title="Something went wrong"
          message="Your scans and messages are still saved on this device."
          actionLabel="Reopen Waybill"
          onAction={() => this.setState({ hasError: false })}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
});
