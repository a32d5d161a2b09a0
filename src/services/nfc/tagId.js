import {normalizeIdentifier} from '@trapline/domain';

const ANDROID_ISO_15693_TECH = 'android.nfc.tech.NfcV';

/**
 * Returns a tag's UID as upper-case hex, or null when it has none. Android
 * reports an ISO 15693 UID least significant byte first; iOS and printed labels
 * use the opposite order.
 *
 * @param {{id?: string, techTypes?: string[]} | null} tag
 */
export function getTagId(tag) {
  const hexBytes = normalizeIdentifier(tag?.id ?? '').match(/../g);
  if (hexBytes === null) {
    return null;
  }
  const isReversed = tag.techTypes?.includes(ANDROID_ISO_15693_TECH);
  return (isReversed ? hexBytes.reverse() : hexBytes).join('');
}
