import {exceedsVolume} from '@trapline/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {DiscardDraftButton} from '../../components/DiscardDraftButton';
import {ErrorBanner} from '../../components/ErrorBanner';
import {StackHeader} from '../../components/Headers';
import {NfcIcon} from '../../components/icons';
import {Row} from '../../components/Layout';
import {LocationBanner} from '../../components/LocationBanner';
import {ReasonDialog} from '../../components/ReasonDialog';
import {Screen} from '../../components/Screen';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDraft} from '../../hooks/useDraft';
import {useFormErrors} from '../../hooks/useFormErrors';
import {usePosition} from '../../hooks/usePosition';
import {useScreenExit} from '../../hooks/useScreenExit';
import {selectRequest} from '../../store/selectors/requests';
import {saveCleaning, skipTrap} from '../../store/thunks/collection';
import {formatLitres} from '../../utils/format';
import {showSuccessToast} from '../../utils/toasts';
import {CleaningFields} from './CleaningFields';
import {createCleaningDraft, validateCleaningDraft} from './cleaningForm';
import {CrewSetupBanner} from './CrewSetupBanner';
import {findTrapJob} from './trapSelection';
import {WithdrawnRequestBanner} from './WithdrawnRequestBanner';

const SKIP_REASONS = ['noAccess', 'closed', 'refused', 'tankerFull'];

export function TrapCleaningScreen({route: {params}}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {goBack, popToTop} = useScreenExit();
  const request =
    useSelector(state => selectRequest(state, params.request.id)) ??
    params.request;
  const trap = [...request.traps, ...params.request.traps].find(
    ({id}) => id === params.trapId,
  );
  const {draft, isStored, setValues, storageError} = useDraft(() =>
    createCleaningDraft(params),
  );
  const {position, permission} = usePosition({shouldPrompt: true});
  const {volumeL, errors} = validateCleaningDraft(draft, trap);
  const {visibleErrors, submitCount, validateForm} = useFormErrors(errors);
  const [openDialog, setOpenDialog] = useState(null);

  // One tag read counts, whether it began the draft or reopened it.
  const selectionMethod =
    params.selectionMethod === 'nfc' ? 'nfc' : draft.values.selectionMethod;
  const evidence = {selectionMethod, gpsPosition: position ?? undefined};
  const earlierJob = findTrapJob(request, trap.id);

  function closeForm(message) {
    showSuccessToast(message);
    if (
      request.traps.every(({id}) => id === trap.id || findTrapJob(request, id))
    ) {
      popToTop();
    } else {
      goBack();
    }
  }

  async function saveAndClose() {
    await dispatch(saveCleaning(draft, {volumeL, evidence}));
    closeForm(t('cleaning.saved'));
  }

  async function skipAndClose(skipReason) {
    await dispatch(skipTrap(draft, {skipReason, evidence}));
    closeForm(t('cleaning.skipped'));
  }

  const submission = useAsyncAction(async () => {
    if (!validateForm()) {
      return;
    }
    if (exceedsVolume(volumeL, trap.capacityL)) {
      setOpenDialog('overCapacity');
    } else {
      await saveAndClose();
    }
  });

  const tagChip = selectionMethod === 'nfc' && (
    <Chip tone="primary" icon={NfcIcon} label={t('evidence.tagRead')} />
  );
  const footer = (
    <>
      <ErrorBanner error={submission.error ?? storageError} />
      <Row>
        {earlierJob?.status !== 'skipped' && (
          <Button
            variant="neutral"
            label={t('cleaning.skip')}
            onPress={() => setOpenDialog('skip')}
          />
        )}
        <Button
          isFlexible
          label={t('cleaning.save')}
          isLoading={submission.isRunning}
          onPress={submission.runAction}
        />
      </Row>
    </>
  );

  return (
    <Screen
      header={
        <StackHeader
          title={trap.label}
          subtitle={request.entity.name}
          trailing={tagChip}
        />
      }
      footer={footer}
      submitCount={submitCount}>
      <CrewSetupBanner />
      <WithdrawnRequestBanner request={request} />
      {earlierJob?.status === 'cleaned' && earlierJob.id !== draft.id && (
        <Banner
          tone="warning"
          title={t('errors.trap_already_recorded', {
            performedByName: earlierJob.performedByName,
          })}
        />
      )}
      <CleaningFields
        draft={draft}
        trap={trap}
        errors={visibleErrors}
        onChange={setValues}
      />
      <LocationBanner
        permission={permission}
        reason={t('location.cleaningReason')}
      />
      {isStored && <DiscardDraftButton draftKey={draft.key} />}

      {openDialog === 'overCapacity' && (
        <ConfirmDialog
          title={t('cleaning.overCapacityTitle')}
          message={t('cleaning.overCapacityMessage', {
            volume: formatLitres(volumeL),
            capacity: formatLitres(trap.capacityL),
          })}
          confirmLabel={t('cleaning.saveVolume', {
            volume: formatLitres(volumeL),
          })}
          onConfirm={saveAndClose}
          onDismiss={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'skip' && (
        <ReasonDialog
          title={t('cleaning.skipTitle')}
          message={isStored && t('cleaning.skipDiscardsDraft')}
          presets={SKIP_REASONS.map(reason =>
            t(`cleaning.skipReasons.${reason}`),
          )}
          confirmLabel={t('cleaning.confirmSkip')}
          onConfirm={skipAndClose}
          onDismiss={() => setOpenDialog(null)}
        />
      )}
    </Screen>
  );
}
