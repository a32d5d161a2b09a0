import {
  exceedsVolume,
  parseLitres,
  PHOTO_KINDS,
  sumLitres,
  TRAP_CONDITIONS,
} from '@trapline/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {Row} from '../../components/Layout';
import {LitresField} from '../../components/LitresField';
import {PhotoField} from '../../components/PhotoField';
import {SelectField} from '../../components/SelectField';
import {TextField} from '../../components/TextField';
import {TrapFillGauge} from '../../components/TrapFillGauge';
import {selectLoadJobs, selectTanker} from '../../store/selectors/jobs';
import {selectTankVolume} from '../../store/selectors/tickets';
import {formatLitres} from '../../utils/format';

function TankerOverfillBanner({jobId, volumeL}) {
  const {t} = useTranslation();
  const tanker = useSelector(selectTanker);
  const tankVolumeL = useSelector(selectTankVolume);
  const isSaved = useSelector(selectLoadJobs).some(job => job.id === jobId);
  if (!tanker || isSaved) {
    return null;
  }
  const freeL = Math.max(0, sumLitres([tanker.capacityL, -tankVolumeL]));
  return (
    exceedsVolume(volumeL, freeL) && (
      <Banner
        tone="warning"
        title={t('cleaning.overfillTitle')}
        message={t('cleaning.overfillMessage', {volume: formatLitres(freeL)})}
      />
    )
  );
}

export function CleaningFields({draft, trap, errors, onChange}) {
  const {t} = useTranslation();
  const {volumeText, condition, ackName, notes} = draft.values;
  const typedL = parseLitres(volumeText).litres ?? 0;
  return (
    <>
      <Card>
        <LitresField
          label={t('cleaning.volume')}
          textVariant="display"
          unit={t('units.litresWord')}
          value={volumeText}
          onChangeText={text => onChange({volumeText: text})}
          error={errors.volume}
        />
        <TrapFillGauge volumeL={typedL} capacityL={trap.capacityL} />
        <TankerOverfillBanner jobId={draft.id} volumeL={typedL} />
      </Card>
      <Row isTopAligned>
        {PHOTO_KINDS.map(kind => (
          <PhotoField
            key={kind}
            draft={draft}
            kind={kind}
            subject={trap.label}
            label={t(`photos.kinds.${kind}`)}
            error={errors[kind]}
            style={styles.photoField}
          />
        ))}
      </Row>
      <SelectField
        label={t('cleaning.condition')}
        options={TRAP_CONDITIONS.map(value => ({
          value,
          label: t(`conditions.${value}`),
        }))}
        value={condition}
        onChange={value => onChange({condition: value})}
      />
      <TextField
        label={t('cleaning.customerName')}
        placeholder={t('cleaning.customerNamePlaceholder')}
        value={ackName}
        onChangeText={text => onChange({ackName: text})}
        error={errors.ackName}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <TextField
        multiline
        label={t('cleaning.notes')}
        placeholder={t('cleaning.notesPlaceholder')}
        value={notes}
        onChangeText={text => onChange({notes: text})}
      />
    </>
  );
}

const styles = StyleSheet.create({
  photoField: {flex: 1},
});
