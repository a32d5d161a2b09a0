import Geolocation from '@react-native-community/geolocation';

import {permissionService} from '../permissions/permissionService';
import {readPosition} from './readPosition';

/** @returns {import('../types').LocationService} */
export function createLocationService() {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  return {
    async getPosition() {
      const status = await permissionService
        .checkPermission('location')
        .catch(() => 'unavailable');
      return status === 'granted' ? readPosition(Geolocation) : null;
    },
  };
}
