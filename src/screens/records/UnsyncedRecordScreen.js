import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Headers';
import {CloudCheckIcon} from '../../components/icons';
import {InspectionDetails} from '../../components/InspectionDetails';
import {JobDetails} from '../../components/JobDetails';
import {Row} from '../../components/Layout';
import {Screen} from '../../components/Screen';
import {StatusChip} from '../../components/StatusChip';
import {
  getEntryError,
  selectQueueEntry,
  toLocalRecord,
} from '../../store/selectors/queue';
import {discardEntry} from '../../store/thunks/queue';
import {describeEntryFailure} from './describeEntry';
import {RetryEntryButton} from './RetryEntryButton';

export function UnsyncedRecordScreen({navigation, route}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const entry = useSelector(state =>
    selectQueueEntry(state, route.params.entryId),
  );
  const [isDiscarding, setIsDiscarding] = useState(false);
  const [isDiscarded, setIsDiscarded] = useState(false);

  if (!entry) {
    return (
      <Screen header={<StackHeader title={t('sync.title')} />}>
        {!isDiscarded && (
          <EmptyState
            icon={CloudCheckIcon}
            title={t('sync.recordSentTitle')}
            message={t('sync.recordSentMessage')}
          />
        )}
      </Screen>
    );
  }

  function handleDiscard() {
    setIsDiscarded(true);
    navigation.goBack();
    return dispatch(discardEntry(entry));
  }

  const record = toLocalRecord(entry);
  const failure = getEntryError(entry) && describeEntryFailure(entry);
  const discardScope = entry.status === 'sent' ? 'photos' : 'record';
  const footer = failure && (
    <Row>
      <Button
        variant="danger"
        label={t('common.discard')}
        onPress={() => setIsDiscarding(true)}
      />
      <RetryEntryButton entry={entry} />
    </Row>
  );

  return (
    <Screen
      footer={footer}
      header={
        <StackHeader
          title={record.trapLabel ?? t('inspection.title')}
          subtitle={record.entityName}
          trailing={<StatusChip status="unsynced" />}
        />
      }>
      {failure && (
        <Banner tone="danger" title={failure.cause} message={failure.advice} />
      )}
      {entry.type === 'trapJob' ? (
        <JobDetails job={record} />
      ) : (
        <InspectionDetails inspection={record} />
      )}
      {isDiscarding && (
        <ConfirmDialog
          isDestructive
          title={t(`sync.discard.${discardScope}.title`)}
          message={t(`sync.discard.${discardScope}.message`)}
          confirmLabel={t(`sync.discard.${discardScope}.confirm`)}
          onConfirm={handleDiscard}
          onDismiss={() => setIsDiscarding(false)}
        />
      )}
    </Screen>
  );
}
