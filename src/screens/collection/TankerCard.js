import {exceedsVolume, sumLitres} from '@trapline/domain';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Gauge} from '../../components/Gauge';
import {TruckIcon} from '../../components/icons';
import {IconTile} from '../../components/IconTile';
import {Column, Row} from '../../components/Layout';
import {PlateBadge} from '../../components/PlateBadge';
import {Quantity} from '../../components/Quantity';
import {Skeleton} from '../../components/Skeleton';
import {formatNumber} from '../../languages/i18n';
import {selectTanker} from '../../store/selectors/jobs';
import {selectTankVolume} from '../../store/selectors/tickets';
import {selectIsCacheLoaded} from '../../store/slices/cache';
import {selectRefreshError} from '../../store/slices/connection';
import {formatLitres} from '../../utils/format';

export function TankerCard() {
  const {t} = useTranslation();
  const tanker = useSelector(selectTanker);
  const volumeL = useSelector(selectTankVolume);
  const isLoaded = useSelector(selectIsCacheLoaded);
  const refreshError = useSelector(selectRefreshError);
  if (!tanker) {
    return null;
  }
  if (!isLoaded) {
    return !refreshError && <Skeleton cardCount={1} />;
  }

  const isOverfull = exceedsVolume(volumeL, tanker.capacityL);
  const tone = isOverfull ? 'danger' : 'primary';
  const difference = formatLitres(
    Math.abs(sumLitres([tanker.capacityL, -volumeL])),
  );
  return (
    <Card accessible>
      <Row gap="sm">
        <IconTile icon={TruckIcon} tone={tone} />
        <Column isFlexible>
          <Quantity
            value={formatNumber(volumeL)}
            unit={t('requests.ofCapacity', {
              capacity: formatLitres(tanker.capacityL),
            })}
          />
          <AppText variant="caption" tone={isOverfull ? 'danger' : 'neutral'}>
            {isOverfull
              ? t('requests.overCapacity', {volume: difference})
              : t('requests.freeVolume', {volume: difference})}
          </AppText>
        </Column>
        <PlateBadge plate={tanker.plate} />
      </Row>
      <Gauge values={[volumeL]} maximum={tanker.capacityL} tone={tone} />
    </Card>
  );
}
