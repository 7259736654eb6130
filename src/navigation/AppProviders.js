import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { FeedbackProvider } from '../components/FeedbackProvider';
import { Icon } from '../components/Icon';
import { ServicesContext } from '../hooks/useServices';
import { paperTheme } from '../styles/theme';

const PAPER_SETTINGS = { icon: Icon };

export function AppProviders({ services, store, children }) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
                <ErrorBoundary onError={services.splashScreen.hide}>
                  <FeedbackProvider>{children}</FeedbackProvider>
                </ErrorBoundary>
              </PaperProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
