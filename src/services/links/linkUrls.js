import {normalizeDigits} from '@trapline/domain';

const PHONE_NUMBER = /(\+\s*)?\d[\d\s().\u2010-\u2015-]*/;
const TRUNK_PREFIX_AFTER_COUNTRY_CODE = /^(\+[\d\s]+)\(0\)/;

/** Uses the coordinates when present, then the address, then the name. */
export function buildDirectionsUrl(platform, {name, lat, lng, address}) {
  const hasCoordinates = Number.isFinite(lat) && Number.isFinite(lng);
  const query = hasCoordinates
    ? `${lat},${lng}`
    : encodeQueryValue(address || name);

  if (platform === 'ios') {
    return `https://maps.apple.com/?daddr=${query}&dirflg=d`;
  }
  const label = hasCoordinates ? `(${encodeQueryValue(name)})` : '';
  return `geo:0,0?q=${query}${label}`;
}

/** Dials the first number in `phone`, without its extension. */
export function buildDialerUrl(phone) {
  const match = PHONE_NUMBER.exec(normalizeDigits(phone));
  if (match === null) {
    throw new Error(`phone "${phone}" contains no digit`);
  }
  const digits = match[0]
    .replace(TRUNK_PREFIX_AFTER_COUNTRY_CODE, '$1')
    .replace(/[^\d+]/g, '');
  return `tel:${digits}`;
}

// encodeURIComponent keeps parentheses, which delimit the label of a geo: URL.
function encodeQueryValue(text) {
  return encodeURIComponent(text).replace(/\(/g, '%28').replace(/\)/g, '%29');
}
