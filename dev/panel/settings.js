import {DEFAULT_POSITION, TOWN_CENTER} from '../demoData/index.mjs';

const AT_RESTART = {needsRestart: true};

const FAILURES = {
  Normal: null,
  'Error 500': {type: 'serverError'},
  'Error 503': {type: 'serverError', status: 503, code: 'service_unavailable'},
  'Conflict 409': {type: 'conflict'},
  'Lost response': {type: 'lostResponse'},
  'Captive portal': {type: 'captivePortal'},
  'No answer': {type: 'noResponse'},
};

const DELAYS = {
  None: null,
  '1 second': {type: 'delay', delayMs: 1000},
  '5 seconds': {type: 'delay', delayMs: 5000},
  '60 seconds': {type: 'delay', delayMs: 60_000},
};

const PERMISSION_STATES = {
  Granted: {status: 'granted'},
  'Ask, then allow': {status: 'denied', promptAnswer: 'granted'},
  'Ask, then deny': {status: 'denied'},
  Blocked: {status: 'blocked'},
  Unavailable: {status: 'unavailable'},
};

/** A switch starts off. */
function createSwitch(label, apply, {needsRestart} = {}) {
  return {label, apply, needsRestart};
}

/** A select starts at the first key of `options`. */
function createSelect(label, options, applyOption, {needsRestart} = {}) {
  return {
    label,
    needsRestart,
    optionLabels: Object.keys(options),
    apply: (controls, optionLabel) =>
      applyOption(controls, options[optionLabel]),
  };
}

function createFaultSelect(label, options, requestFilter) {
  let removeFault = null;
  return createSelect(label, options, ({network}, fault) => {
    removeFault?.();
    removeFault = fault && network.addFault({...fault, ...requestFilter});
  });
}

function createPermissionSelect(label, name) {
  return createSelect(
    label,
    PERMISSION_STATES,
    ({permissions}, {status, promptAnswer}) =>
      permissions.setStatus(name, status, {promptAnswer}),
  );
}

export const SETTINGS = {
  network: [
    createSwitch('Offline', ({network}, isOn) => network.setOffline(isOn)),
    createFaultSelect('Delay', DELAYS),
    createFaultSelect('All calls', FAILURES),
    createFaultSelect('POST calls', FAILURES, {method: 'POST'}),
    createFaultSelect('Photo uploads', FAILURES, {url: '/photos'}),
  ],
  nfc: [
    createSelect(
      'NFC',
      {On: 'available', Off: 'disabled', 'Not fitted': 'unsupported'},
      ({nfc}, availability) => nfc.setAvailability(availability),
    ),
  ],
  push: [
    createSwitch('Push disabled', ({push}, isOn) => push.setEnabled(!isOn)),
  ],
  permissions: [
    createPermissionSelect('Camera', 'camera'),
    createPermissionSelect('Location', 'location'),
    createPermissionSelect('Notifications', 'notifications'),
  ],
  device: [
    createSelect(
      'Position',
      {
        'On the route': DEFAULT_POSITION,
        'Town centre': TOWN_CENTER,
        None: null,
      },
      ({location}, position) => location.setPosition(position),
    ),
    createSelect(
      'Locale',
      {English: 'en-GB', Arabic: 'ar-AE', Spanish: 'es-ES'},
      ({locale}, languageTag) => locale.setLanguageTag(languageTag),
      AT_RESTART,
    ),
    createSwitch('Map tiles fail', ({maps}, isOn) =>
      maps.setTilesFailing(isOn),
    ),
    createSwitch(
      'No map key',
      ({maps}, isOn) => maps.setAvailable(!isOn),
      AT_RESTART,
    ),
  ],
  storage: [
    createSwitch('Disk full', ({storage, photoFiles}, isOn) => {
      storage.setWritesFailing(isOn);
      photoFiles.setDiskFull(isOn);
    }),
    createSwitch(
      'Reads take 6 s',
      ({storage}, isOn) => storage.setReadDelay(isOn ? 6000 : 0),
      AT_RESTART,
    ),
    createSwitch(
      'Reads fail',
      ({storage}, isOn) => storage.setReadsFailing(isOn),
      AT_RESTART,
    ),
    createSwitch(
      'Keychain locked',
      ({keychain}, isOn) => keychain.setLocked(isOn),
      AT_RESTART,
    ),
  ],
};
