import {PHOTO_KINDS} from '@trapline/domain';
import {useTranslation} from 'react-i18next';
import {useNow} from '../hooks/useNow';
import {formatDayAndTime} from '../utils/format';
import {filterPhotosByKind, getJobAlbum} from '../utils/photos';
import {AppText} from './AppText';
import {Card} from './Card';
import {DetailList} from './DetailList';
import {JobEvidence} from './JobEvidence';
import {Column, Row} from './Layout';
import {Litres} from './Litres';
import {PhotoGrid} from './PhotoGrid';
import {TrapFillGauge} from './TrapFillGauge';

/** @param {{job: import('../api/types').TrapJob}} props */
export function JobDetails({job}) {
  const {t} = useTranslation();
  const now = useNow();
  const album = getJobAlbum(job);
  return (
    <>
      {job.status === 'cleaned' && (
        <Card>
          <Column>
            <AppText variant="caption" tone="neutral">
              {t('cleaning.volume')}
            </AppText>
            <Litres value={job.volumeL} variant="display" />
          </Column>
          <TrapFillGauge volumeL={job.volumeL} capacityL={job.trapCapacityL} />
          <JobEvidence job={job} />
        </Card>
      )}
      <DetailList
        rows={[
          [t('job.skipReason'), job.skipReason],
          [t('job.recordedAt'), formatDayAndTime(job.cleanedAt, now)],
          [t('job.recordedBy'), job.performedByName],
          [
            t('cleaning.condition'),
            job.condition && t(`conditions.${job.condition}`),
          ],
          [t('cleaning.customerName'), job.ackName],
          [t('job.notes'), job.notes],
          [t('job.correctionReason'), job.correctionReason],
        ]}
      />
      <Row isTopAligned>
        {PHOTO_KINDS.map(kind => (
          <PhotoGrid
            key={kind}
            isFlexible
            title={t(`photos.kinds.${kind}`)}
            photos={filterPhotosByKind(job.photos, kind)}
            album={album}
          />
        ))}
      </Row>
    </>
  );
}
