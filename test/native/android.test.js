import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';

import {DOMParser} from '@xmldom/xmldom';

import {name as appName} from '../../app.json';
import {resolveProjectPath} from '../../scripts/paths';
import {colors, fontFamilies} from '../../src/theme';
import {readProjectFile} from './readProjectFile';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST = 'AndroidManifest.xml';
const buildScript = readProjectFile('android/app/build.gradle');
const resourceFiles = readdirSync(resolveProjectPath(MAIN_DIRECTORY, 'res'), {
  recursive: true,
})
  .filter(file => path.extname(file) !== '')
  .map(file => path.join('res', file));

function findElements(file, tagName) {
  const xml = new DOMParser().parseFromString(
    readProjectFile(MAIN_DIRECTORY, file),
    'text/xml',
  );
  return Array.from(xml.getElementsByTagName(tagName));
}

function getAndroidName(element) {
  return element.getAttribute('android:name');
}

/** Returns each resource in reference form, such as `@color/primary`. */
function listResources() {
  return resourceFiles.flatMap(file => {
    const [type] = path.basename(path.dirname(file)).split('-');
    return type === 'values'
      ? findElements(file, '*').map(
          element => `@${element.tagName}/${element.getAttribute('name')}`,
        )
      : `@${type}/${path.parse(file).name}`;
  });
}

test('requests only the permissions that the app uses', () => {
  const permissions = findElements(MANIFEST, 'uses-permission')
    .filter(element => element.getAttribute('tools:node') !== 'remove')
    .map(getAndroidName);

  expect(permissions).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.NFC',
    'android.permission.POST_NOTIFICATIONS',
  ]);
});

test.each(['camera', 'camera.autofocus', 'location', 'nfc'])(
  'declares %s as optional hardware',
  feature => {
    const optionalFeatures = findElements(MANIFEST, 'uses-feature')
      .filter(element => element.getAttribute('android:required') === 'false')
      .map(getAndroidName);

    expect(optionalFeatures).toContain(`android.hardware.${feature}`);
  },
);

test.each([
  ['application', 'allowBackup', 'false'],
  ['application', 'dataExtractionRules', '@xml/data_extraction_rules'],
  ['application', 'supportsRtl', 'true'],
  ['activity', 'screenOrientation', 'portrait'],
])('sets %s %s to %s', (tagName, attribute, expected) => {
  const [element] = findElements(MANIFEST, tagName);

  expect(element.getAttribute(`android:${attribute}`)).toBe(expected);
});

test.each(['cloud-backup', 'device-transfer'])(
  'excludes the token, records and photos from %s',
  tagName => {
    const [rules] = findElements('res/xml/data_extraction_rules.xml', tagName);

    const domains = Array.from(rules.getElementsByTagName('exclude'), rule =>
      rule.getAttribute('domain'),
    );

    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref']);
  },
);

test('defines every resource that its XML files refer to', () => {
  const references = [MANIFEST, ...resourceFiles]
    .filter(file => file.endsWith('.xml'))
    .map(file => readProjectFile(MAIN_DIRECTORY, file))
    .join('')
    // AppCompat defines the abc_ resources.
    .match(/@\w+\/(?!abc_)\w+/g);

  expect(listResources()).toEqual(expect.arrayContaining(references));
});

test('defines the small icon that notifications use', () => {
  const [, iconName] = readProjectFile(
    'src/services/notifications/notificationService.js',
  ).match(/smallIcon: '(\w+)'/);

  expect(listResources()).toContain(`@drawable/${iconName}`);
});

test('uses the colours of the app theme', () => {
  const nativeColors = findElements('res/values/colors.xml', 'color').map(
    element => [element.getAttribute('name'), element.textContent],
  );

  expect(Object.fromEntries(nativeColors)).toEqual({
    background: colors.background,
    surface: colors.surface,
    primary: colors.primary,
  });
});

test('declares English, Spanish and Arabic', () => {
  const locales = findElements('res/xml/locales_config.xml', 'locale');

  expect(locales.map(getAndroidName)).toEqual(['en', 'es', 'ar']);
});

test.each(Object.values(fontFamilies))(
  'packages font %s as an asset',
  family => {
    const [, assetDirectory] = buildScript.match(/assets\.srcDir\("(.+)"\)/);

    expect(
      existsSync(
        resolveProjectPath(
          'android/app',
          assetDirectory,
          `fonts/${family}.ttf`,
        ),
      ),
    ).toBe(true);
  },
);

test('assigns only the upload key as a signing configuration', () => {
  expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual([
    'signingConfigs.release',
  ]);
});

test('starts the component that index.js registers', () => {
  expect(
    readProjectFile(MAIN_DIRECTORY, 'java/com/trapline/app/MainActivity.kt'),
  ).toContain(`getMainComponentName(): String = "${appName}"`);
});
