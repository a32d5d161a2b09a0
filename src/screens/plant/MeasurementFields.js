import {exceedsVolume, WASTE_GRADES} from '@trapline/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTariffsQuery} from '../../api/plant';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {FormField} from '../../components/FormField';
import {Row} from '../../components/Layout';
import {Litres} from '../../components/Litres';
import {LitresField} from '../../components/LitresField';
import {SelectField} from '../../components/SelectField';
import {TextField} from '../../components/TextField';
import {sizes} from '../../theme';
import {formatLitres, formatRate, joinDetails} from '../../utils/format';
import {describeDiscrepancy} from './discrepancy';

/** @param {{ticket: import('../../api/types').Ticket, form: ReturnType<import('./useMeasurementForm').useMeasurementForm>}} props */
export function MeasurementFields({ticket, form}) {
  const {t} = useTranslation();
  const {data: tariffs} = useTariffsQuery(ticket.createdAt);
  const {values, visibleErrors, isFlagged, changeValues} = form;
  const {measuredL} = form.body;

  const gradeOptions = WASTE_GRADES.map(grade => {
    const tariff = tariffs?.find(candidate => candidate.grade === grade);
    return {
      value: grade,
      label: joinDetails(
        t('ticket.grade', {grade}),
        tariff && formatRate(tariff.ratePerM3, tariff.currency),
      ),
    };
  });

  return (
    <Card>
      <Row isTopAligned isWrapping>
        <FormField label={t('ticket.declared')} style={styles.declaredField}>
          <View style={styles.declared}>
            <Litres value={ticket.declaredL} variant="title" />
          </View>
        </FormField>
        <View style={styles.measuredField}>
          <LitresField
            label={t('review.measured')}
            value={values.measuredText}
            onChangeText={measuredText => changeValues({measuredText})}
            error={visibleErrors.measured}
          />
        </View>
      </Row>
      {isFlagged && (
        <Banner
          tone="warning"
          title={describeDiscrepancy({declaredL: ticket.declaredL, measuredL})}
          message={t('review.noteNeeded')}
        />
      )}
      {measuredL !== undefined &&
        exceedsVolume(measuredL, ticket.tanker.capacityL) && (
          <Banner
            tone="warning"
            title={t('review.overTankerCapacity', {
              capacity: formatLitres(ticket.tanker.capacityL),
            })}
          />
        )}
      <SelectField
        label={t('review.grade')}
        placeholder={t('review.chooseGrade')}
        options={gradeOptions}
        value={values.grade}
        onChange={grade => changeValues({grade})}
        error={visibleErrors.grade}
      />
      {(isFlagged || values.note !== '') && (
        <TextField
          multiline
          label={t('review.note')}
          placeholder={t('review.notePlaceholder')}
          value={values.note}
          onChangeText={note => changeValues({note})}
          error={visibleErrors.note}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  declaredField: {flexGrow: 1, flexBasis: 120},
  measuredField: {flexGrow: 1, flexBasis: 150},
  declared: {minHeight: sizes.control, justifyContent: 'center'},
});
