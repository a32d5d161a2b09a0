import {exceedsVolume} from '@trapline/domain';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Gauge} from '../../components/Gauge';
import {Column, Row} from '../../components/Layout';
import {Litres} from '../../components/Litres';
import {PlateBadge} from '../../components/PlateBadge';
import {sumJobLitres} from '../../store/selectors/jobs';
import {formatLitres} from '../../utils/format';

export function LoadCard({label, tanker, jobs}) {
  const {t} = useTranslation();
  const totalL = sumJobLitres(jobs);
  return (
    <Card accessible>
      <Row isTopAligned>
        <Column isFlexible>
          <AppText variant="caption" tone="neutral">
            {label}
          </AppText>
          <Litres value={totalL} variant="display" />
        </Column>
        <PlateBadge plate={tanker.plate} />
      </Row>
      <Gauge
        values={jobs.map(job => job.volumeL)}
        maximum={tanker.capacityL}
        tone={exceedsVolume(totalL, tanker.capacityL) ? 'danger' : 'primary'}
        startCaption={t('discharge.percentFull', {
          percent: Math.round((totalL / tanker.capacityL) * 100),
        })}
        endCaption={t('common.capacity', {
          capacity: formatLitres(tanker.capacityL),
        })}
      />
    </Card>
  );
}
