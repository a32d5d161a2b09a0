import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {StackHeader} from '../../components/Headers';
import {IconButton} from '../../components/IconButton';
import {
  ClipboardCheckIcon,
  NavigationIcon,
  PhoneIcon,
} from '../../components/icons';
import {Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {PlaceholderScreen} from '../../components/PlaceholderScreen';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {StatusChip} from '../../components/StatusChip';
import {useLastSyncText} from '../../hooks/useLastSyncText';
import {useLinks} from '../../hooks/useLinks';
import {useNow} from '../../hooks/useNow';
import {selectInspectionDraftContexts} from '../../store/selectors/drafts';
import {
  getEntityStatus,
  selectEntityItem,
} from '../../store/selectors/entities';
import {sortByNumber} from '../../utils/collections';
import {NOT_FOUND_ERROR} from '../../utils/errors';
import {joinDetails} from '../../utils/format';
import {EntityHistory} from './EntityHistory';
import {getTrapSchedule} from './trapSchedule';
import {TrapStatusRow} from './TrapStatusRow';

function AddressCard({entity}) {
  const {t} = useTranslation();
  const {canOpenDirections, openDirections, openDialer} = useLinks(entity);
  const buttons = (
    <Row gap="sm">
      {Boolean(entity.phone) && (
        <IconButton
          variant="secondary"
          icon={PhoneIcon}
          label={t('entity.call')}
          onPress={openDialer}
        />
      )}
      {canOpenDirections && (
        <IconButton
          variant="secondary"
          icon={NavigationIcon}
          label={t('entity.navigate')}
          onPress={openDirections}
        />
      )}
    </Row>
  );
  return (
    <ListCard>
      <ListRow
        title={entity.address ?? t('entity.noAddress')}
        subtitle={joinDetails(entity.area, entity.contactRole)}
        trailing={buttons}
      />
    </ListCard>
  );
}

export function EntityDetailScreen({navigation, route}) {
  const {entityId} = route.params;
  const {t} = useTranslation();
  const now = useNow();
  const lastSyncText = useLastSyncText();
  const item = useSelector(state => selectEntityItem(state, entityId));
  const hasDraft = useSelector(selectInspectionDraftContexts).some(
    context => context.entity.id === entityId,
  );
  if (!item) {
    return (
      <PlaceholderScreen title={t('entities.title')} error={NOT_FOUND_ERROR} />
    );
  }

  const {entity} = item;
  const traps = sortByNumber(
    item.traps,
    trap => getTrapSchedule(trap, now).dueAt,
  );
  return (
    <Screen
      isRefreshable
      header={
        <StackHeader
          title={entity.name}
          subtitle={t('entity.licence', {number: entity.licenceNo})}
          trailing={<StatusChip status={getEntityStatus(item, now)} />}
        />
      }
      footer={
        <Button
          icon={ClipboardCheckIcon}
          label={
            hasDraft
              ? t('entity.continueInspection')
              : t('entity.startInspection')
          }
          onPress={() => navigation.navigate('InspectionForm', {entity, traps})}
        />
      }>
      <AddressCard entity={entity} />
      <SectionHeader title={t('common.traps')} detail={lastSyncText} />
      {traps.length === 0 ? (
        <Banner
          tone="neutral"
          title={t('entity.noTraps')}
          message={t('entity.noTrapsMessage')}
        />
      ) : (
        <ListCard>
          {traps.map(trap => (
            <TrapStatusRow key={trap.id} trap={trap} />
          ))}
        </ListCard>
      )}
      <EntityHistory entity={entity} />
    </Screen>
  );
}
