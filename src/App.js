import {useMemo, useState} from 'react';
import {I18nextProvider, useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {ErrorBoundary} from './components/ErrorBoundary';
import {PaperIcon} from './components/PaperIcon';
import {ToastHost} from './components/ToastHost';
import {ClockProvider} from './hooks/useNow';
import {i18n} from './languages/i18n';
import {LaunchGate} from './navigation/LaunchGate';
import {RootNavigator} from './navigation/RootNavigator';
import {ServicesContext} from './services/useServices';
import {createStore} from './store/createStore';
import {colors} from './theme';
import {createPaperTheme} from './theme/paperTheme';

const PAPER_SETTINGS = {icon: iconProps => <PaperIcon {...iconProps} />};

/**
 * @param {object} props
 * @param {import('./services/types').Services} props.services
 * @param {import('react-native-safe-area-context').Metrics} [props.safeAreaMetrics]
 */
export function App({services, safeAreaMetrics}) {
  const [store] = useState(() => createStore(services));
  const {language} = useTranslation().i18n;
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => createPaperTheme({language, isMotionReduced}),
    [language, isMotionReduced],
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={safeAreaMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <I18nextProvider i18n={i18n}>
              <ClockProvider>
                <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
                  <LaunchGate>
                    <ErrorBoundary>
                      <RootNavigator />
                    </ErrorBoundary>
                  </LaunchGate>
                  <ToastHost />
                </PaperProvider>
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
