import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Headers';
import {
  CloudUploadIcon,
  InboxIcon,
  NfcIcon,
  PlayIcon,
} from '../../components/icons';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {ShareButton} from '../../components/ShareButton';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useNow} from '../../hooks/useNow';
import {selectCleaningDraftContexts} from '../../store/selectors/drafts';
import {selectRequest} from '../../store/selectors/requests';
import {startRequest} from '../../store/thunks/collection';
import {formatDayAndTime} from '../../utils/format';
import {showErrorToast} from '../../utils/toasts';
import {CrewSetupBanner, useCrewSetupProblem} from './CrewSetupBanner';
import {RequestStatusChip} from './RequestStatusChip';
import {SiteCards} from './SiteCards';
import {TrapRow} from './TrapRow';
import {listSelectableTraps} from './trapSelection';
import {useTrapSelection} from './useTrapSelection';
import {WithdrawnRequestBanner} from './WithdrawnRequestBanner';

function StartButton({request}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const start = useAsyncAction(() => dispatch(startRequest(request)), {
    onError: showErrorToast,
  });
  return useCrewSetupProblem() ? (
    <CrewSetupBanner />
  ) : (
    <Button
      icon={PlayIcon}
      label={t('request.start')}
      isLoading={start.isRunning}
      onPress={start.runAction}
    />
  );
}

function ServiceRecordButton({request}) {
  const {t} = useTranslation();
  return request.jobs.some(job => job.isUnsynced) ? (
    <Banner
      tone="warning"
      icon={CloudUploadIcon}
      title={t('sync.savedOnPhone')}
      message={t('request.shareAfterSync')}
    />
  ) : (
    <ShareButton
      documentType="serviceRecord"
      recordId={request.id}
      fileName={`service-record-${request.externalReference}`}
    />
  );
}

export function RequestDetailScreen({navigation, route}) {
  const {t} = useTranslation();
  const now = useNow();
  const request = useSelector(state =>
    selectRequest(state, route.params.requestId),
  );
  const draftContexts = useSelector(selectCleaningDraftContexts);
  const {openTrap, startScan, overlay} = useTrapSelection(request);

  if (!request) {
    return (
      <Screen header={<StackHeader title={t('request.title')} />}>
        <EmptyState
          icon={InboxIcon}
          tone="neutral"
          title={t('request.withdrawn.unassigned')}
          message={t('request.unassignedMessage')}>
          <Button label={t('common.goBack')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  const traps = listSelectableTraps(request, draftContexts);
  const footersByStatus = {
    assigned: <StartButton request={request} />,
    in_progress: (
      <Button icon={NfcIcon} label={t('nfc.scanTrapTag')} onPress={startScan} />
    ),
    collected: <ServiceRecordButton request={request} />,
    discharged: <ServiceRecordButton request={request} />,
  };
  return (
    <Screen
      isRefreshable
      header={
        <StackHeader
          title={request.entity.name}
          subtitle={formatDayAndTime(request.scheduledAt, now)}
          trailing={<RequestStatusChip request={request} />}
        />
      }
      footer={footersByStatus[request.status]}>
      <WithdrawnRequestBanner request={request} />
      <SiteCards entity={request.entity} />
      <SectionHeader
        title={t('common.traps')}
        detail={t('request.progress', {
          done: request.jobs.length,
          total: request.traps.length,
        })}
      />
      <ListCard>
        {traps.map(trap => (
          <TrapRow
            key={trap.id}
            request={request}
            trap={trap}
            onSelect={() =>
              openTrap({
                request: {...request, traps},
                trapId: trap.id,
                selectionMethod: 'list',
              })
            }
          />
        ))}
      </ListCard>
      {overlay}
    </Screen>
  );
}
