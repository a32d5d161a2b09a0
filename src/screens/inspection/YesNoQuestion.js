import {COMPLIANT_ANSWERS} from '@trapline/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Column, Row} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import {colors, getTint, radii, sizes, toneColors} from '../../theme';

export function YesNoQuestion({question, value, onChange}) {
  const {t} = useTranslation();
  const label = t(`inspection.questions.${question}`);
  const tone = value === COMPLIANT_ANSWERS[question] ? 'primary' : 'danger';
  return (
    <Row gap="sm" role="radiogroup">
      <Column isFlexible>
        <AppText variant="field">{label}</AppText>
      </Column>
      {[true, false].map(answer => {
        const answerLabel = answer ? t('common.yes') : t('common.no');
        const isSelected = answer === value;
        return (
          <Touchable
            key={answerLabel}
            role="radio"
            aria-label={`${label}: ${answerLabel}`}
            aria-checked={isSelected}
            onPress={() => onChange(answer)}
            style={[
              styles.answer,
              isSelected && {backgroundColor: getTint(toneColors[tone])},
            ]}>
            <AppText
              variant="bodyStrong"
              tone={isSelected ? tone : 'neutral'}
              isCentered>
              {answerLabel}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  answer: {
    minWidth: 60,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
  },
});
