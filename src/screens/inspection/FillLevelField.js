import {
  CLEANING_GUIDELINE_FILL_PERCENT,
  isOverFillGuideline,
} from '@trapline/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Gauge} from '../../components/Gauge';
import {IconButton} from '../../components/IconButton';
import {MinusIcon, PlusIcon} from '../../components/icons';
import {Column, Row} from '../../components/Layout';
import {TextField} from '../../components/TextField';
import {formatNumber} from '../../languages/i18n';
import {parseFillPercent} from './inspectionForm';

const STEP_PERCENT = 5;

export function FillLevelField({text = '', onChangeText}) {
  const {t} = useTranslation();
  const percent = parseFillPercent(text) ?? 0;
  const isOverGuideline = isOverFillGuideline(percent);
  const addStep = step =>
    onChangeText(formatNumber(Math.min(100, Math.max(0, percent + step))));
  return (
    <Column gap="sm">
      <Row isSpread isWrapping>
        <AppText variant="field">{t('inspection.fillLevel')}</AppText>
        <Row gap="sm">
          <IconButton
            icon={MinusIcon}
            label={t('inspection.lowerFillLevel')}
            onPress={() => addStep(-STEP_PERCENT)}
          />
          <View style={styles.input}>
            <TextField
              isOutlined
              aria-label={t('inspection.fillLevel')}
              textVariant="heading"
              unit={t('units.percentSymbol')}
              keyboardType="number-pad"
              returnKeyType="done"
              maxLength={3}
              maxFontSizeMultiplier={1}
              value={text}
              onChangeText={onChangeText}
            />
          </View>
          <IconButton
            icon={PlusIcon}
            label={t('inspection.raiseFillLevel')}
            onPress={() => addStep(STEP_PERCENT)}
          />
        </Row>
      </Row>
      <Gauge
        values={[percent]}
        maximum={100}
        tone={isOverGuideline ? 'warning' : 'primary'}
      />
      {isOverGuideline && (
        <AppText variant="caption" tone="warning">
          {t('inspection.findings.fillPct', {
            percent: CLEANING_GUIDELINE_FILL_PERCENT,
          })}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {width: 100},
});
