const EARTH_RADIUS_M = 6371000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_ON_SITE_DISTANCE_M = 250;

/** Returns the haversine distance in metres between two `{lat, lng}` points. */
export function calculateDistance(from, to) {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const latCosines =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + latCosines * lngSine * lngSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns true when no point within `accuracyM` of the position is on site. */
export function isOffSite({distanceM, accuracyM}) {
  return distanceM - accuracyM > MAX_ON_SITE_DISTANCE_M;
}
