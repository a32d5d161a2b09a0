import {version} from '../../package.json';
import {DEFAULT_POSITION} from '../demoData/town.mjs';
import {createActivityLog} from './activityLog';
import {createFakeCamera} from './camera';
import {createFakeExternalApps} from './externalApps';
import {createFakeLocale} from './locale';
import {createFakeLocation} from './location';
import {createFakeMaps} from './map';
import {createFakeNetwork} from './network';
import {createFakeNfc} from './nfc';
import {createFakeNotifications} from './notifications';
import {createFakePermissions} from './permissions';
import {createFakePhotoFiles} from './photoFiles';
import {createFakePush} from './push';
import {createFakeStorage} from './storage';
import {createFakeTokenStorage} from './tokenStorage';

/**
 * Creates the services of one simulated phone, and the controls that drive them.
 *
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {string} [options.languageTag]
 * @param {import('../../src/services/types').Point | null} [options.position]
 * @param {(name: string) => Map} [options.getStore] Supplies the phone's permanent storage.
 * @returns {{services: import('../../src/services/types').Services, controls: object}}
 */
export function createFakeServices({
  apiUrl,
  languageTag = 'en-GB',
  position = DEFAULT_POSITION,
  getStore = () => new Map(),
} = {}) {
  const activityLog = createActivityLog();
  const permissionFakes = createFakePermissions({activityLog});
  const {isGranted} = permissionFakes.controls;

  const fakesByName = {
    camera: createFakeCamera(),
    externalApps: createFakeExternalApps({activityLog}),
    keychain: createFakeTokenStorage({store: getStore('keychain')}),
    locale: createFakeLocale({
      store: getStore('locale'),
      initialLanguageTag: languageTag,
    }),
    location: createFakeLocation({initialPosition: position, isGranted}),
    maps: createFakeMaps(),
    network: createFakeNetwork({activityLog}),
    nfc: createFakeNfc({activityLog}),
    notifications: createFakeNotifications({
      activityLog,
      isGranted,
    }),
    permissions: permissionFakes,
    photoFiles: createFakePhotoFiles({store: getStore('photoFiles')}),
    push: createFakePush(),
    storage: createFakeStorage({store: getStore('storage')}),
  };

  const services = {
    config: {apiUrl, appVersion: version},
    splash: {hideSplash: async () => {}},
  };
  const controls = {onActivity: activityLog.subscribe};
  for (const [name, fake] of Object.entries(fakesByName)) {
    const {controls: fakeControls, ...fakeServices} = fake;
    controls[name] = fakeControls;
    Object.assign(services, fakeServices);
  }
  return {services, controls};
}
