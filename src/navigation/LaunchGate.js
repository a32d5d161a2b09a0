import {useEffect, useEffectEvent, useState} from 'react';
import {useStore} from 'react-redux';
import {RecoveryView} from '../components/RecoveryView';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useIsForeground} from '../hooks/useIsForeground';
import {applyLanguage} from '../languages/applyLanguage';
import {useServices} from '../services/useServices';
import {selectLanguage} from '../store/slices/settings';
import {
  handleConnectionChange,
  launchApp,
  shutDownApp,
} from '../store/thunks/lifecycle';

/** Renders its children once the stored state is restored. Until then the native splash screen shows. */
export function LaunchGate({children}) {
  const store = useStore();
  const {locale, network, splash} = useServices();
  const isForeground = useIsForeground();
  const [isLaunched, setIsLaunched] = useState(false);

  const launch = useAsyncAction(async () => {
    try {
      await store.dispatch(launchApp(store));
      await applyLanguage(selectLanguage(store.getState()), locale);
      setIsLaunched(true);
    } finally {
      splash.hideSplash();
    }
  });

  // The keychain can be unreadable while the phone is locked, so a failed
  // launch is repeated on each return to the foreground.
  const attemptLaunch = useEffectEvent(launch.runAction);
  useEffect(() => {
    if (isForeground && !isLaunched) {
      attemptLaunch();
    }
  }, [isForeground, isLaunched]);

  useEffect(() => {
    const unsubscribe = network.onConnectionChange(isConnected =>
      store.dispatch(handleConnectionChange(isConnected)),
    );
    return () => {
      unsubscribe();
      store.dispatch(shutDownApp());
    };
  }, [network, store]);

  if (isLaunched) {
    return children;
  }
  return (
    launch.error && <RecoveryView cause="storage" onRetry={launch.runAction} />
  );
}
