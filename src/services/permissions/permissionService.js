import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import {mergePermissionStatuses} from './permissionStatus';

const PERMISSIONS_BY_NAME = Platform.select({
  android: {
    camera: [PERMISSIONS.ANDROID.CAMERA],
    location: [
      PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
      PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    ],
  },
  ios: {
    camera: [PERMISSIONS.IOS.CAMERA],
    location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  },
});

/** @type {import('../types').PermissionService} */
export const permissionService = {
  checkPermission: name =>
    name === 'notifications'
      ? checkNotifications().then(({status}) => status)
      : checkMultiple(PERMISSIONS_BY_NAME[name]).then(mergePermissionStatuses),

  requestPermission: name =>
    name === 'notifications'
      ? requestNotifications(['alert', 'sound']).then(({status}) => status)
      : requestMultiple(PERMISSIONS_BY_NAME[name]).then(
          mergePermissionStatuses,
        ),

  openSettings: () => openSettings('application'),
};
