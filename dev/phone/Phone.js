import {StyleSheet, View} from 'react-native';
import {NotificationBanner} from './NotificationBanner';
import {StatusBar} from './StatusBar';

/** Draws the operating system's parts over the app. */
export function Phone({controls, network, direction, children}) {
  return (
    <>
      <View dir={direction} style={styles.app}>
        {children}
      </View>
      <StatusBar network={network} />
      <NotificationBanner controls={controls} />
      <div className="home-indicator" />
    </>
  );
}

const styles = StyleSheet.create({
  app: {flex: 1},
});
