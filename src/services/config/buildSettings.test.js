import {canMountMap, resolveApiUrl} from './buildSettings';

test.each([
  ['http://localhost:8081/index.bundle?platform=ios', 'http://localhost:3000'],
  ['http://10.0.2.2:8081/index.bundle', 'http://10.0.2.2:3000'],
  ['http://192.168.1.20:8081/index.bundle', 'http://192.168.1.20:3000'],
  ['file:///Trapline.app/main.jsbundle', 'http://localhost:3000'],
])(
  'points an unconfigured debug build loaded from %s at %s',
  (bundleUrl, expected) => {
    expect(resolveApiUrl({bundleUrl, isDebugBuild: true})).toBe(expected);
  },
);

test('accepts a configured HTTP URL in a debug build', () => {
  const configuredUrl = 'http://192.168.1.20:4000';

  expect(resolveApiUrl({configuredUrl, isDebugBuild: true})).toBe(
    configuredUrl,
  );
});

test('removes outer spaces and the trailing slash from API_URL', () => {
  const configuredUrl = ' https://example.com/api/ ';

  expect(resolveApiUrl({configuredUrl, isDebugBuild: false})).toBe(
    'https://example.com/api',
  );
});

test.each([
  [undefined, 'expected a base URL'],
  ['api.example.com', 'expected a base URL'],
  ['https://', 'expected a base URL'],
  ['https://example.com?tenant=1', 'expected a base URL'],
  ['http://api.example.com', 'a release build requires HTTPS'],
])(
  'refuses API_URL %p in a release build',
  (configuredUrl, expectedMessage) => {
    expect(() => resolveApiUrl({configuredUrl, isDebugBuild: false})).toThrow(
      expectedMessage,
    );
  },
);

test.each([
  ['ios', undefined, true],
  ['android', undefined, false],
  ['android', 'AIza...', false],
  ['android', `AIza${'x'.repeat(35)}`, true],
])(
  'reports a map on %s with key %p as mountable: %p',
  (platform, key, expected) => {
    expect(canMountMap(platform, key)).toBe(expected);
  },
);
