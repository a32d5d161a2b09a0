import {exceedsVolume, getMaxTrapVolume} from '@trapline/domain';
import {useTranslation} from 'react-i18next';
import {formatLitres} from '../utils/format';
import {Gauge} from './Gauge';

function getFillTone(volumeL, capacityL) {
  if (exceedsVolume(volumeL, getMaxTrapVolume(capacityL))) {
    return 'danger';
  }
  return exceedsVolume(volumeL, capacityL) ? 'warning' : 'primary';
}

export function TrapFillGauge({volumeL, capacityL}) {
  const {t} = useTranslation();
  return (
    <Gauge
      values={[volumeL]}
      maximum={capacityL}
      tone={getFillTone(volumeL, capacityL)}
      startCaption={t('cleaning.percentOfTrap', {
        percent: Math.round((volumeL / capacityL) * 100),
      })}
      endCaption={t('common.capacity', {capacity: formatLitres(capacityL)})}
    />
  );
}
