import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {
  useInspectionsQuery,
  useRequestsQuery,
} from '../../api/inspectorHistory';
import {AppText} from '../../components/AppText';
import {ListCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ClipboardCheckIcon, DropletsIcon} from '../../components/icons';
import {JobRow} from '../../components/JobRow';
import {ListRow} from '../../components/ListRow';
import {LoadPlaceholder} from '../../components/LoadPlaceholder';
import {SegmentedControl} from '../../components/SegmentedControl';
import {ShareButton} from '../../components/ShareButton';
import {StatusChip} from '../../components/StatusChip';
import {useToday} from '../../hooks/useNow';
import {selectOwnInspections} from '../../store/selectors/inspections';
import {spacing} from '../../theme';
import {sortByLatest, uniqueById} from '../../utils/collections';
import {formatDate, joinDetails} from '../../utils/format';
import {describeFollowUp} from './describeFollowUp';
import {InspectionRow} from './InspectionRow';

const MAX_REQUEST_COUNT = 30;

// The latest inspection and the user's own are on the phone; the rest need a connection.
function InspectionHistory({entity}) {
  const {t} = useTranslation();
  const today = useToday();
  const {currentData: fetched, error} = useInspectionsQuery({
    entityId: entity.id,
  });
  const own = useSelector(selectOwnInspections).filter(
    inspection => inspection.entityId === entity.id,
  );
  const known = [...own, ...(fetched ?? []), entity.latestInspection].filter(
    Boolean,
  );
  const inspections = sortByLatest(
    uniqueById(known),
    inspection => inspection.inspectedAt,
  );

  if (inspections.length === 0) {
    return (
      <EmptyState
        isCompact
        icon={ClipboardCheckIcon}
        tone="neutral"
        title={t('entity.noInspections')}
      />
    );
  }
  return (
    <>
      <ListCard>
        {inspections.map((inspection, index) => (
          <InspectionRow
            key={inspection.id}
            inspection={inspection}
            title={formatDate(inspection.inspectedAt)}
            subtitle={
              index === 0 && inspection.followUpDate
                ? describeFollowUp(inspection.followUpDate, today)
                : inspection.inspectorName
            }
          />
        ))}
      </ListCard>
      {error && !fetched && (
        <AppText variant="caption" tone="neutral" isCentered>
          {t('entity.connectForHistory')}
        </AppText>
      )}
    </>
  );
}

function CleaningHistory({entity}) {
  const {t} = useTranslation();
  const {currentData: requests, error} = useRequestsQuery({
    entityId: entity.id,
    limit: MAX_REQUEST_COUNT,
  });
  if (!requests) {
    return <LoadPlaceholder error={error} isCompact />;
  }
  if (requests.length === 0) {
    return (
      <EmptyState
        isCompact
        icon={DropletsIcon}
        tone="neutral"
        title={t('entity.noCleanings')}
      />
    );
  }
  return requests.map(request => (
    <ListCard key={request.id}>
      <ListRow
        title={formatDate(request.collectedAt ?? request.scheduledAt)}
        subtitle={joinDetails(
          request.externalReference,
          t('common.trapCount', {count: request.traps.length}),
        )}
        trailing={<StatusChip status={request.status} />}
      />
      {request.jobs.map(job => (
        <JobRow
          key={job.id}
          job={job}
          title={job.trapLabel}
          detail={job.skipReason ?? job.performedByName}
        />
      ))}
      {request.collectedAt && (
        <View style={styles.shareRow}>
          <ShareButton
            variant="text"
            isCompact
            documentType="serviceRecord"
            recordId={request.id}
            fileName={`service-record-${request.externalReference}`}
          />
        </View>
      )}
    </ListCard>
  ));
}

export function EntityHistory({entity}) {
  const {t} = useTranslation();
  const [tabName, setTabName] = useState('inspections');
  const options = [
    {value: 'inspections', label: t('entity.inspections')},
    {value: 'cleanings', label: t('entity.cleanings')},
  ];
  return (
    <>
      <SegmentedControl
        options={options}
        value={tabName}
        onChange={setTabName}
      />
      {tabName === 'inspections' ? (
        <InspectionHistory entity={entity} />
      ) : (
        <CleaningHistory entity={entity} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shareRow: {padding: spacing.xs},
});
