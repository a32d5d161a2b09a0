import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Portal} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {ClockProvider} from './components/ClockProvider';
import {ErrorBoundary} from './components/ErrorBoundary';
import {ThemeProvider} from './components/ThemeProvider';
import {ToastHost} from './components/ToastHost';
import {i18n} from './languages/i18n';
import {LaunchGate} from './navigation/LaunchGate';
import {RootNavigator} from './navigation/RootNavigator';
import {ServicesContext} from './services/useServices';
import {createStore} from './store/createStore';
import {colors} from './theme';

/**
 * @param {object} props
 * @param {import('./services/types').Services} props.services
 * @param {import('react-native-safe-area-context').Metrics} [props.safeAreaMetrics]
 */
export function App({services, safeAreaMetrics}) {
  const [store] = useState(() => createStore(services));
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={safeAreaMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <I18nextProvider i18n={i18n}>
              <ClockProvider>
                <ThemeProvider>
                  <LaunchGate>
                    <ErrorBoundary>
                      <Portal.Host>
                        <RootNavigator />
                      </Portal.Host>
                    </ErrorBoundary>
                  </LaunchGate>
                  <ToastHost />
                </ThemeProvider>
              </ClockProvider>
            </I18nextProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
