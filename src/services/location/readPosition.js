const MAX_POSITION_AGE_MS = 30_000;
const HIGH_ACCURACY = {enableHighAccuracy: true, timeout: 8_000};
const LOW_ACCURACY = {enableHighAccuracy: false, timeout: 5_000};

/**
 * Resolves with the current position, or null. GPS times out indoors, so a
 * failed high-accuracy request is followed by a low-accuracy one.
 *
 * @param {Pick<import('@react-native-community/geolocation').default, 'getCurrentPosition'>} geolocation
 */
export async function readPosition(geolocation) {
  return (
    (await requestPosition(geolocation, HIGH_ACCURACY)) ??
    requestPosition(geolocation, LOW_ACCURACY)
  );
}

async function requestPosition(geolocation, options) {
  let timer;
  const coords = await new Promise(resolve => {
    // Android calls neither callback after a SecurityException.
    timer = setTimeout(() => resolve(null), options.timeout);
    geolocation.getCurrentPosition(
      position => resolve(position.coords),
      () => resolve(null),
      {...options, maximumAge: MAX_POSITION_AGE_MS},
    );
  });
  clearTimeout(timer);

  if (coords === null) {
    return null;
  }
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
  };
}
