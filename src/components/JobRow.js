import {useNavigation} from '@react-navigation/native';
import {PHOTO_KINDS} from '@trapline/domain';
import {StyleSheet} from 'react-native';
import {useNow} from '../hooks/useNow';
import {radii, sizes, spacing} from '../theme';
import {formatLitres, formatRecentTime, joinDetails} from '../utils/format';
import {getJobAlbum} from '../utils/photos';
import {AppText} from './AppText';
import {JobEvidence} from './JobEvidence';
import {Column, Row} from './Layout';
import {PhotoThumbnail} from './PhotoThumbnail';
import {StatusChip} from './StatusChip';
import {TitleRow} from './TitleRow';
import {Touchable} from './Touchable';

/**
 * A job for review: its first before and after photos, volume and evidence.
 *
 * @param {{job: import('../api/types').TrapJob, title: string, detail: string}} props
 */
export function JobRow({job, title, detail}) {
  const navigation = useNavigation();
  const now = useNow();
  const firstPhotos = PHOTO_KINDS.map(kind =>
    job.photos.find(photo => photo.kind === kind),
  ).filter(Boolean);
  const album = getJobAlbum(job);
  const outcome =
    job.status === 'cleaned' ? (
      <AppText variant="rowTitle">{formatLitres(job.volumeL)}</AppText>
    ) : (
      <StatusChip status="skipped" />
    );
  return (
    <Column gap="sm" style={styles.container}>
      <Row gap="xs">
        {firstPhotos.map(photo => (
          <PhotoThumbnail key={photo.id} photo={photo} album={album} isSmall />
        ))}
        <Touchable
          onPress={() => navigation.navigate('Job', {job})}
          style={[styles.summary, firstPhotos.length > 0 && styles.indented]}>
          <TitleRow
            title={title}
            subtitle={joinDetails(detail, formatRecentTime(job.cleanedAt, now))}
            trailing={outcome}
          />
        </Touchable>
      </Row>
      <JobEvidence job={job} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  summary: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.plate,
  },
  indented: {paddingStart: spacing.sm},
});
