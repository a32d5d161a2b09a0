import {createEmitter} from './emitter';

export function createFakeNotifications({activityLog, isGranted}) {
  const presses = createEmitter();
  let launchNotificationId = null;

  return {
    notifications: {
      async showNotification(notification) {
        if (isGranted('notifications')) {
          activityLog.addEntry('notification', notification);
        }
      },
      onNotificationPress(listener) {
        if (launchNotificationId !== null) {
          Promise.resolve(launchNotificationId).then(listener);
          launchNotificationId = null;
        }
        return presses.subscribe(listener);
      },
    },
    controls: {
      getShownNotifications: () => activityLog.getEntries('notification'),
      /** With no subscriber, this is the press that launches the app. */
      pressNotification(id) {
        if (presses.hasListeners()) {
          presses.emit(id);
        } else {
          launchNotificationId = id;
        }
      },
    },
  };
}
