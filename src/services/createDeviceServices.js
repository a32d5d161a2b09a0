import {CameraView} from './camera/CameraView';
import {CodeScannerView} from './camera/CodeScannerView';
import {readBuildConfig} from './config/configService';
import {galleryService} from './galleryService';
import {createKeyValueStorage} from './keyValueStorage';
import {linkService} from './links/linkService';
import {localeService} from './localeService';
import {createLocationService} from './location/locationService';
import {ClusterMap} from './maps/ClusterMap';
import {PinMap} from './maps/PinMap';
import {createNetworkService} from './networkService';
import {createNfcService} from './nfc/nfcService';
import {createNotificationService} from './notifications/notificationService';
import {permissionService} from './permissions/permissionService';
import {photoFileService} from './files/photoFileService';
import {createPushService} from './pushService';
import {sharingService} from './files/sharingService';
import {splashService} from './splashService';
import {tokenStorage} from './tokenStorage';

/**
 * Configures the native libraries. Call it once, before the app renders.
 *
 * @param {{isDebugBuild: boolean}} options
 * @returns {import('./types').Services}
 */
export function createDeviceServices({isDebugBuild}) {
  const {apiUrl, appVersion, isMapAvailable} = readBuildConfig({isDebugBuild});

  return {
    config: {apiUrl, appVersion},
    storage: createKeyValueStorage(),
    tokenStorage,
    network: createNetworkService(),
    permissions: permissionService,
    location: createLocationService(),
    nfc: createNfcService(),
    camera: {CameraView, CodeScannerView},
    gallery: galleryService,
    photoFiles: photoFileService,
    maps: {isAvailable: isMapAvailable, PinMap, ClusterMap},
    notifications: createNotificationService(),
    createPushService,
    sharing: sharingService,
    links: linkService,
    locale: localeService,
    splash: splashService,
  };
}
