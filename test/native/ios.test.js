import {existsSync, readFileSync} from 'node:fs';

import plist from 'plist';
import xcode from 'xcode';

import {name as appName} from '../../app.json';
import {version} from '../../package.json';
import {resolveProjectPath} from '../../scripts/paths';
import {fontFamilies} from '../../src/theme';
import {readProjectFile} from './readProjectFile';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;
const USAGE_KEYS = [
  'NFCReaderUsageDescription',
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const infoPlist = readPlist('Info.plist');
const project = xcode
  .project(resolveProjectPath('ios/Trapline.xcodeproj/project.pbxproj'))
  .parseSync();

function readPlist(fileName) {
  return plist.parse(readProjectFile('ios/Trapline', fileName));
}

function readUsageTexts(language) {
  const entries = readProjectFile(
    `ios/Trapline/${language}.lproj/InfoPlist.strings`,
  ).matchAll(/^"(\w+)" = "(.+)";$/gm);
  return Object.fromEntries(
    Array.from(entries, ([, key, text]) => [key, text]),
  );
}

function listFileNames(buildPhase) {
  return buildPhase.files.map(file => file.comment.split(' in ')[0]);
}

test('refers only to files that exist', () => {
  const missingPaths = Object.values(project.pbxFileReferenceSection())
    .filter(file => file.sourceTree === '"<group>"')
    .map(file => file.path.replaceAll('"', ''))
    // `pod install` generates the xcconfig files.
    .filter(filePath => !filePath.endsWith('.xcconfig'))
    .filter(filePath => !existsSync(resolveProjectPath('ios', filePath)));

  expect(missingPaths).toEqual([]);
});

test.each([
  `${infoPlist.UILaunchStoryboardName}.storyboard`,
  'Colors.xcassets',
  'Images.xcassets',
  'InfoPlist.strings',
  'PrivacyInfo.xcprivacy',
  ...infoPlist.UIAppFonts,
])('copies %s into the app', fileName => {
  expect(listFileNames(project.pbxResourcesBuildPhaseObj())).toContain(
    fileName,
  );
});

describe.each(['Debug', 'Release'])('%s configuration', configuration => {
  test.each([
    ['PRODUCT_BUNDLE_IDENTIFIER', '"com.trapline.app"'],
    ['CODE_SIGN_ENTITLEMENTS', 'Trapline/Trapline.entitlements'],
    ['MARKETING_VERSION', version],
  ])('sets %s to %s', (setting, expected) => {
    expect(project.getBuildProperty(setting, configuration)).toBe(expected);
  });
});

test('registers every font of the theme', () => {
  expect(infoPlist.UIAppFonts).toEqual(
    Object.values(fontFamilies).map(family => `${family}.ttf`),
  );
});

test('fixes the interface to dark and portrait', () => {
  expect(infoPlist).toMatchObject({
    UIUserInterfaceStyle: 'Dark',
    UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
  });
});

test('allows plain HTTP only on the local network', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('declares exactly the English usage texts in Info.plist', () => {
  const usageEntries = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(usageEntries)).toEqual(readUsageTexts('en'));
});

test.each(['en', 'es', 'ar'])('localises every usage text in %s', language => {
  expect(infoPlist.CFBundleLocalizations).toContain(language);
  expect(Object.keys(readUsageTexts(language))).toEqual(USAGE_KEYS);
});

test('lists only TAG as an NFC format, because the App Store refuses NDEF', () => {
  expect(readPlist('Trapline.entitlements')).toEqual({
    'com.apple.developer.nfc.readersession.formats': ['TAG'],
  });
});

test('declares the free space check in the privacy manifest', () => {
  expect(
    readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes,
  ).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
    NSPrivacyAccessedAPITypeReasons: ['E174.1'],
  });
});

test('compiles the scene delegate that Info.plist names', () => {
  const [scene] =
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const className = scene.UISceneDelegateClassName.split('.').at(-1);

  expect(listFileNames(project.pbxSourcesBuildPhaseObj())).toContain(
    `${className}.swift`,
  );
});

test('starts the component that index.js registers', () => {
  expect(readProjectFile('ios/Trapline/SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

test('has an app icon with no alpha channel, as the App Store requires', () => {
  const png = readFileSync(
    resolveProjectPath(
      'ios/Trapline/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    ),
  );

  expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});
