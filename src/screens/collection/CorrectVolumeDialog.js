import {exceedsVolume, getMaxTrapVolume, isBlank} from '@trapline/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Banner} from '../../components/Banner';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {LitresField} from '../../components/LitresField';
import {OfflineBanner} from '../../components/OfflineBanner';
import {TextField} from '../../components/TextField';
import {useFormErrors} from '../../hooks/useFormErrors';
import {correctJobVolume} from '../../store/thunks/collection';
import {formatLitres, joinDetails} from '../../utils/format';
import {readLitresInput} from '../../utils/litresInput';
import {showSuccessToast} from '../../utils/toasts';

export function CorrectVolumeDialog({job, onDismiss}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [volumeText, setVolumeText] = useState('');
  const [reason, setReason] = useState('');
  const {litres: volumeL, error: volumeError} = readLitresInput(
    volumeText,
    getMaxTrapVolume(job.trapCapacityL),
  );
  const {visibleErrors, submitCount, validateForm} = useFormErrors({
    volume: volumeError,
    reason: isBlank(reason) && t('errors.reason_required'),
  });
  const isOverCapacity =
    !volumeError && exceedsVolume(volumeL, job.trapCapacityL);

  async function saveCorrection() {
    await dispatch(
      correctJobVolume({jobId: job.id, volumeL, reason: reason.trim()}),
    );
    showSuccessToast(t('discharge.corrected'));
  }

  return (
    <ConfirmDialog
      hasTypedText={volumeText !== '' || reason !== ''}
      title={t('discharge.correctTitle')}
      message={joinDetails(
        job.entityName,
        job.trapLabel,
        formatLitres(job.volumeL),
      )}
      confirmLabel={
        isOverCapacity
          ? t('cleaning.saveVolume', {volume: formatLitres(volumeL)})
          : t('common.saveCorrection')
      }
      submitCount={submitCount}
      validateForm={validateForm}
      onConfirm={saveCorrection}
      onDismiss={onDismiss}>
      <OfflineBanner />
      <LitresField
        label={t('discharge.correctVolume')}

        onChangeText={setVolumeText}
        error={visibleErrors.volume}
      />
      {isOverCapacity && (
        <Banner
          tone="warning"
          title={t('cleaning.overCapacityTitle')}
          message={t('cleaning.overCapacityMessage', {
            volume: formatLitres(volumeL),
            capacity: formatLitres(job.trapCapacityL),
          })}
        />
      )}
      <TextField
        multiline
        label={t('common.reason')}
        placeholder={t('discharge.correctionPlaceholder')}

        onChangeText={setReason}
        error={visibleErrors.reason}
      />
    </ConfirmDialog>
  );
}
