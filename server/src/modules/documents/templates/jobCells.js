import {formatLitres} from '../layout/format.js';

export function getTrapCell(label, capacityL) {
  return {text: label, captions: [`Capacity ${formatLitres(capacityL)}`]};
}

export function getVolumeCell({volumeL, originalVolumeL}) {
  const isCorrected = originalVolumeL !== null && originalVolumeL !== volumeL;
  return {
    text: formatLitres(volumeL),
    className: 'strong',
    captions: isCorrected
      ? [`Corrected from ${formatLitres(originalVolumeL)}`]
      : [],
  };
}
