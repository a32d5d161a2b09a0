import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  CheckIcon,
  DropletsIcon,
  SkipForwardIcon,
  TriangleAlertIcon,
} from '../../components/icons';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {StatusChip} from '../../components/StatusChip';
import {useNow} from '../../hooks/useNow';
import {selectRefusedJobs} from '../../store/selectors/jobs';
import {selectQueueEntry} from '../../store/selectors/queue';
import {
  formatLitres,
  formatRecentTime,
  formatTrapSummary,
  joinDetails,
} from '../../utils/format';
import {canRecordTrap, findTrapJob} from './trapSelection';

function CleanedTrapRow({job}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const isQueued = useSelector(state =>
    Boolean(selectQueueEntry(state, job.id)),
  );
  return (
    <ListRow
      leading={<IconTile icon={CheckIcon} tone="primary" />}
      title={job.trapLabel}
      subtitle={joinDetails(
        t('request.collectedVolume', {volume: formatLitres(job.volumeL)}),
        formatRecentTime(job.cleanedAt, now),
      )}
      trailing={<StatusChip status="cleaned" />}
      onPress={() =>
        isQueued
          ? navigation.navigate('UnsyncedRecord', {entryId: job.id})
          : navigation.navigate('Job', {job})
      }
    />
  );
}

function RefusedTrapRow({job}) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={TriangleAlertIcon} tone="danger" />}
      title={job.trapLabel}
      trailing={<StatusChip status="needs_attention" />}
      onPress={() => navigation.navigate('UnsyncedRecord', {entryId: job.id})}
    />
  );
}

export function TrapRow({request, trap, onSelect}) {
  const now = useNow();
  const refusedJob = useSelector(selectRefusedJobs).find(
    ({requestId, trapId}) => requestId === request.id && trapId === trap.id,
  );
  const job = findTrapJob(request, trap.id);
  const hasDraft = request.draftTrapIds.includes(trap.id);
  const selectionProps = canRecordTrap(request, trap.id) && {
    hasChevron: true,
    onPress: onSelect,
  };

  if (refusedJob && !hasDraft) {
    return <RefusedTrapRow job={refusedJob} />;
  }
  if (job?.status === 'cleaned' && !hasDraft) {
    return <CleanedTrapRow job={job} />;
  }
  if (job && !hasDraft) {
    return (
      <ListRow
        leading={<IconTile icon={SkipForwardIcon} />}
        title={trap.label}
        subtitle={job.skipReason}
        trailing={<StatusChip status="skipped" />}
        {...selectionProps}
      />
    );
  }
  return (
    <ListRow
      leading={
        <IconTile icon={DropletsIcon} tone={hasDraft ? 'info' : 'neutral'} />
      }
      title={trap.label}
      subtitle={formatTrapSummary(trap, now)}
      trailing={hasDraft && <StatusChip status="draft" />}
      {...selectionProps}
    />
  );
}
