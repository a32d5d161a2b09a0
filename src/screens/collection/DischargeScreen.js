import {exceedsVolume} from '@trapline/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {CacheGate} from '../../components/CacheGate';
import {ListCard} from '../../components/Card';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {FormField} from '../../components/FormField';
import {TabHeader} from '../../components/Headers';
import {Litres} from '../../components/Litres';
import {OnlineButton} from '../../components/OnlineButton';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {SelectField} from '../../components/SelectField';
import {SyncBadge} from '../../components/SyncBadge';
import {TitleRow} from '../../components/TitleRow';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useFormErrors} from '../../hooks/useFormErrors';
import {useRecordId} from '../../hooks/useRecordId';
import {
  selectLoadJobs,
  selectRefusedCleanings,
  selectTanker,
  sumJobLitres,
} from '../../store/selectors/jobs';
import {selectOpenTickets} from '../../store/selectors/tickets';
import {selectPlants} from '../../store/slices/cache';
import {submitTicket} from '../../store/thunks/collection';
import {showErrorToast} from '../../utils/toasts';
import {CorrectVolumeDialog} from './CorrectVolumeDialog';
import {DischargeBanners, UnfinishedRequestBanners} from './DischargeBanners';
import {EmptyLoad} from './EmptyLoad';
import {LoadCard} from './LoadCard';
import {LoadJobRow} from './LoadJobRow';
import {TicketListSection} from './TicketListSection';

function getSelectionError(t, selectedJobs, tanker) {
  if (selectedJobs.length === 0) {
    return t('discharge.selectionRequired');
  }
  return (
    exceedsVolume(sumJobLitres(selectedJobs), tanker.capacityL) &&
    t('errors.tanker_capacity_exceeded', {capacityL: tanker.capacityL})
  );
}

export function DischargeScreen({navigation}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const tanker = useSelector(selectTanker);
  const jobs = useSelector(selectLoadJobs);
  const plants = useSelector(selectPlants);
  const openTickets = useSelector(selectOpenTickets);
  const refusedJobs = useSelector(selectRefusedCleanings);
  const {assignId, releaseId} = useRecordId();
  // Deselection is stored, so that a job which arrives later starts selected.
  const [deselectedIds, setDeselectedIds] = useState([]);
  const [chosenPlantId, setChosenPlantId] = useState(null);
  const [jobToCorrect, setJobToCorrect] = useState(null);
  const [isConfirmingOmission, setIsConfirmingOmission] = useState(false);

  const selectedJobs = jobs.filter(job => !deselectedIds.includes(job.id));
  const plant =
    plants.length === 1
      ? plants[0]
      : plants.find(({id}) => id === chosenPlantId);
  const {visibleErrors, submitCount, validateForm} = useFormErrors({
    jobs: getSelectionError(t, selectedJobs, tanker),
    plant:
      !plant &&
      (plants.length === 0
        ? t('discharge.noPlants')
        : t('discharge.plantRequired')),
  });

  function toggleJob({id}) {
    setDeselectedIds(
      deselectedIds.includes(id)
        ? deselectedIds.filter(other => other !== id)
        : [...deselectedIds, id],
    );
  }

  async function createTicket() {
    const ticket = await dispatch(
      submitTicket(
        assignId({jobIds: selectedJobs.map(job => job.id), plantId: plant.id}),
      ),
    );
    releaseId();
    setDeselectedIds([]);
    navigation.navigate('Ticket', {ticketId: ticket.id});
  }

  const submission = useAsyncAction(
    async () => {
      if (!validateForm()) {
        return;
      }
      if (refusedJobs.length > 0) {
        setIsConfirmingOmission(true);
      } else {
        await createTicket();
      }
    },
    {onError: showErrorToast},
  );

  return (
    <Screen
      isRefreshable
      submitCount={submitCount}
      header={
        <TabHeader
          title={t('discharge.title')}
          subtitle={plant?.name}
          trailing={<SyncBadge />}
        />
      }
      footer={
        jobs.length > 0 && (
          <OnlineButton
            label={t('discharge.submit')}
            isLoading={submission.isRunning}
            onPress={submission.runAction}
          />
        )
      }>
      <CacheGate>
        <DischargeBanners />
        <TicketListSection
          title={t('discharge.openTickets')}
          tickets={openTickets}
        />
        {jobs.length === 0 ? (
          <EmptyLoad openTicket={openTickets[0]} />
        ) : (
          <>
            <FormField error={visibleErrors.jobs}>
              <LoadCard
                label={
                  selectedJobs.length === jobs.length
                    ? t('discharge.onTanker')
                    : t('discharge.selectedVolume')
                }
                tanker={tanker}
                jobs={selectedJobs}
              />
            </FormField>
            {plants.length !== 1 && (
              <SelectField
                label={t('common.plant')}
                placeholder={t('discharge.choosePlant')}
                options={plants.map(({id, name}) => ({value: id, label: name}))}
                value={chosenPlantId}
                onChange={setChosenPlantId}
                error={visibleErrors.plant}
              />
            )}
            <UnfinishedRequestBanners />
            <SectionHeader
              title={t('discharge.jobs')}
              detail={t('discharge.selectedCount', {
                count: selectedJobs.length,
              })}
            />
            <ListCard>
              {jobs.map(job => (
                <LoadJobRow
                  key={job.id}
                  job={job}
                  isSelected={selectedJobs.includes(job)}
                  onToggle={() => toggleJob(job)}
                  onCorrect={() => setJobToCorrect(job)}
                />
              ))}
            </ListCard>
          </>
        )}
      </CacheGate>

      {jobToCorrect && (
        <CorrectVolumeDialog
          job={jobToCorrect}
          onDismiss={() => setJobToCorrect(null)}
        />
      )}
      {isConfirmingOmission && (
        <ConfirmDialog
          title={t('discharge.refusedTitle', {count: refusedJobs.length})}
          message={t('discharge.refusedMessage')}
          confirmLabel={t('discharge.submitAnyway')}
          onConfirm={createTicket}
          onDismiss={() => setIsConfirmingOmission(false)}>
          {refusedJobs.map(job => (
            <TitleRow
              key={job.id}
              title={job.entityName}
              subtitle={job.trapLabel}
              trailing={<Litres value={job.volumeL} />}
            />
          ))}
        </ConfirmDialog>
      )}
    </Screen>
  );
}
