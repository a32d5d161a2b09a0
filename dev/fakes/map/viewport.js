import {
  METRES_PER_LAT_DEGREE,
  METRES_PER_LNG_DEGREE,
} from '../../demoData/town.mjs';

/**
 * `lat` and `lng` are the centre. `width` and `height` are in pixels.
 *
 * @typedef {{lat: number, lng: number, metresPerPixel: number, width: number, height: number}} Viewport
 */

export const TILE_SIZE = 256;
export const MAX_ZOOM = 19;
const MIN_ZOOM = 3;
const METRES_PER_PIXEL_AT_ZOOM_0 = (360 * METRES_PER_LNG_DEGREE) / TILE_SIZE;

export function getZoom({metresPerPixel}) {
  return Math.log2(METRES_PER_PIXEL_AT_ZOOM_0 / metresPerPixel);
}

/** Returns the scale at `zoom`, limited to the map's zoom range. */
export function getMetresPerPixel(zoom) {
  const clampedZoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
  return METRES_PER_PIXEL_AT_ZOOM_0 / 2 ** clampedZoom;
}

/** Returns the closest viewport of the given size that shows all of `region`. */
export function fitRegion(region, {width, height}) {
  const metresPerPixel = Math.max(
    (region.latitudeDelta * METRES_PER_LAT_DEGREE) / height,
    (region.longitudeDelta * METRES_PER_LNG_DEGREE) / width,
  );
  return {
    lat: region.latitude,
    lng: region.longitude,
    metresPerPixel: getMetresPerPixel(getZoom({metresPerPixel})),
    width,
    height,
  };
}

export function getVisibleRegion({lat, lng, metresPerPixel, width, height}) {
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: (height * metresPerPixel) / METRES_PER_LAT_DEGREE,
    longitudeDelta: (width * metresPerPixel) / METRES_PER_LNG_DEGREE,
  };
}

/** Returns the pixel position of `point`, from the viewport's top left corner. */
export function projectPoint(viewport, point) {
  const eastM = (point.lng - viewport.lng) * METRES_PER_LNG_DEGREE;
  const southM = (viewport.lat - point.lat) * METRES_PER_LAT_DEGREE;
  return {
    x: viewport.width / 2 + eastM / viewport.metresPerPixel,
    y: viewport.height / 2 + southM / viewport.metresPerPixel,
  };
}

/** Moves the map's content right by `dx` and down by `dy` pixels. */
export function panViewport(viewport, {dx, dy}) {
  return {
    ...viewport,
    lat: viewport.lat + (dy * viewport.metresPerPixel) / METRES_PER_LAT_DEGREE,
    lng: viewport.lng - (dx * viewport.metresPerPixel) / METRES_PER_LNG_DEGREE,
  };
}

/** Zooms around the pixel that is `dx` right of and `dy` below the centre. */
export function zoomViewport(viewport, zoomDelta, {dx, dy}) {
  const centeredViewport = panViewport(viewport, {dx: -dx, dy: -dy});
  const metresPerPixel = getMetresPerPixel(getZoom(viewport) + zoomDelta);
  return panViewport({...centeredViewport, metresPerPixel}, {dx, dy});
}
