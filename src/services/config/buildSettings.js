const LOCAL_API_PORT = 3000;
const BASE_URL = /^https?:\/\/[^\s/?#]+[^\s?#]*$/;
const HTTP_HOST = /^https?:\/\/([^:/]+)/;
const GOOGLE_API_KEY = /^AIza[\w-]{35}$/;

/**
 * Returns the API's base URL, without a trailing slash. A debug build with no
 * `configuredUrl` uses the host that served `bundleUrl`.
 */
export function resolveApiUrl({configuredUrl = '', bundleUrl, isDebugBuild}) {
  const apiUrl = configuredUrl.trim().replace(/\/+$/, '');
  if (isDebugBuild && apiUrl === '') {
    const host = HTTP_HOST.exec(bundleUrl)?.[1] ?? 'localhost';
    return `http://${host}:${LOCAL_API_PORT}`;
  }
  if (!BASE_URL.test(apiUrl)) {
    throw new Error(
      `API_URL is "${configuredUrl}"; expected a base URL such as https://api.example.com`,
    );
  }
  if (!isDebugBuild && !apiUrl.startsWith('https://')) {
    throw new Error(
      `API_URL is "${configuredUrl}"; a release build requires HTTPS`,
    );
  }
  return apiUrl;
}

/** Google Maps crashes the Android process without a key. Apple Maps needs none. */
export function canMountMap(platform, googleMapsApiKey = '') {
  return platform === 'ios' || GOOGLE_API_KEY.test(googleMapsApiKey);
}
