import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {CacheGate} from '../../components/CacheGate';
import {EmptyState} from '../../components/EmptyState';
import {GroupedList} from '../../components/GroupedList';
import {TabHeader} from '../../components/Headers';
import {
  CalendarIcon,
  ClipboardCheckIcon,
  FilePenLineIcon,
} from '../../components/icons';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {StatusChip} from '../../components/StatusChip';
import {SyncBadge} from '../../components/SyncBadge';
import {useLastSyncText} from '../../hooks/useLastSyncText';
import {useNow, useToday} from '../../hooks/useNow';
import {selectInspectionDraftContexts} from '../../store/selectors/drafts';
import {selectFollowUps} from '../../store/selectors/inspections';
import {addDays} from '../../utils/dates';
import {formatDayAndTime, joinDetails} from '../../utils/format';
import {describeFollowUp} from './describeFollowUp';
import {InspectionRow} from './InspectionRow';
import {useOwnReports} from './useOwnReports';

const FOLLOW_UP_NOTICE_DAYS = 7;

function getFollowUpTone(followUpDate, today) {
  if (followUpDate === today) {
    return 'warning';
  }
  return followUpDate < today ? 'danger' : 'neutral';
}

function DraftRow({context: {entity}, onPress}) {
  return (
    <ListRow
      hasChevron
      leading={<IconTile icon={FilePenLineIcon} tone="info" />}
      title={entity.name}
      subtitle={joinDetails(entity.area, entity.licenceNo)}
      onPress={onPress}
    />
  );
}

function FollowUpRow({followUp: {entity, inspection}, onPress}) {
  const today = useToday();
  return (
    <ListRow
      hasChevron
      leading={
        <IconTile
          icon={CalendarIcon}
          tone={getFollowUpTone(inspection.followUpDate, today)}
        />
      }
      title={entity.name}
      subtitle={describeFollowUp(inspection.followUpDate, today)}
      trailing={<StatusChip status={inspection.result} />}
      onPress={onPress}
    />
  );
}

export function ReportsScreen({navigation}) {
  const {t} = useTranslation();
  const now = useNow();
  const today = useToday();
  const lastSyncText = useLastSyncText();
  const lastDueDate = addDays(today, FOLLOW_UP_NOTICE_DAYS);
  const draftContexts = useSelector(selectInspectionDraftContexts);
  const followUps = useSelector(selectFollowUps).filter(
    ({inspection}) => inspection.followUpDate <= lastDueDate,
  );
  const {reports, fetchOlderReports} = useOwnReports();

  const sections = [
    {
      key: 'drafts',
      items: draftContexts.map(context => ({id: context.entity.id, context})),
      renderItem: ({context}) => (
        <DraftRow
          context={context}
          onPress={() => navigation.navigate('InspectionForm', context)}
        />
      ),
    },
    {
      key: 'followUps',
      items: followUps.map(followUp => ({id: followUp.entity.id, followUp})),
      renderItem: ({id, followUp}) => (
        <FollowUpRow
          followUp={followUp}
          onPress={() => navigation.navigate('EntityDetail', {entityId: id})}
        />
      ),
    },
    {
      key: 'submitted',
      items: reports,
      renderItem: inspection => (
        <InspectionRow
          inspection={inspection}
          title={inspection.entityName}
          subtitle={formatDayAndTime(inspection.inspectedAt, now)}
        />
      ),
    },
  ].map(section => ({
    ...section,
    isGrouped: true,
    title: t(`reports.sections.${section.key}`),
  }));

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={t('reports.title')}
          subtitle={lastSyncText}
          trailing={<SyncBadge />}
        />
      }>
      <GroupedList
        sections={sections}
        onEndReached={fetchOlderReports}
        placeholder={
          <CacheGate>
            <EmptyState
              icon={ClipboardCheckIcon}
              title={t('reports.emptyTitle')}
              message={t('reports.emptyMessage')}
            />
          </CacheGate>
        }
      />
    </Screen>
  );
}
