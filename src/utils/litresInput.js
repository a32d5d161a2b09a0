import {exceedsVolume, MAX_VOLUME_L, parseLitres} from '@trapline/domain';
import {i18n} from '../languages/i18n';
import {formatLitres} from './format';

/** @returns {{litres?: number, error?: string}} The typed volume, or the message for its field. */
export function readLitresInput(text, maxL = MAX_VOLUME_L) {
  const {litres, error} = parseLitres(text);
  const errorCode = error ?? (exceedsVolume(litres, maxL) ? 'too_large' : null);
  return errorCode
    ? {
        error: i18n.t(`litresErrors.${errorCode}`, {
          maximum: formatLitres(maxL),
        }),
      }
    : {litres};
}
