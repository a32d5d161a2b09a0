import notifee, {
  AndroidImportance,
  AndroidStyle,
  EventType,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import {colors} from '../../theme';
import {formatNotificationText} from './notificationText';
import {createPressEmitter} from './pressEmitter';

const CHANNEL_ID = 'tickets';

/** @returns {import('../types').NotificationService} */
export function createNotificationService() {
  const {emitPress, addListener} = createPressEmitter();
  // iOS reports the press that launched the app as a foreground event.
  let shouldReadLaunchPress = Platform.OS === 'android';

  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) {
      emitPress(detail.notification.id);
    }
  }

  async function emitLaunchPress() {
    const launch = await notifee.getInitialNotification();
    if (launch) {
      emitPress(launch.notification.id);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    showNotification,

    onNotificationPress(listener) {
      if (shouldReadLaunchPress) {
        shouldReadLaunchPress = false;
        emitLaunchPress();
      }
      return addListener(listener);
    },
  };
}

async function showNotification({id, title, body, channelName}) {
  const bodyText = formatNotificationText(Platform.OS, body);

  // On iOS, createChannel does nothing and resolves with an empty id.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: formatNotificationText(Platform.OS, title),
    body: bodyText,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: colors.primary,
      pressAction: {id: 'default'},
      style: {type: AndroidStyle.BIGTEXT, text: bodyText},
    },
    ios: {sound: 'default'},
  });
}
