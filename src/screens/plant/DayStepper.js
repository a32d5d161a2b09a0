import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {CalendarSheet} from '../../components/CalendarSheet';
import {BackChevron, ForwardChevron} from '../../components/Chevrons';
import {IconButton} from '../../components/IconButton';
import {CalendarIcon} from '../../components/icons';
import {Row} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import {colors, radii, sizes, spacing} from '../../theme';
import {addDays} from '../../utils/dates';
import {formatDayWithDate} from '../../utils/format';

/** Chooses a day up to `today`. All dates are YYYY-MM-DD. */
export function DayStepper({date, today, onChange}) {
  const {t} = useTranslation();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  return (
    <Row gap="xs">
      <IconButton
        icon={BackChevron}
        label={t('invoices.previousDay')}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Touchable
        accessibilityHint={t('invoices.chooseDay')}
        onPress={() => setIsCalendarOpen(true)}
        style={styles.day}>
        <CalendarIcon size={18} color={colors.text} />
        <AppText variant="rowTitle" isCentered style={styles.label}>
          {formatDayWithDate(date, today)}
        </AppText>
      </Touchable>
      <IconButton
        icon={ForwardChevron}
        label={t('invoices.nextDay')}
        isDisabled={date >= today}
        onPress={() => onChange(addDays(date, 1))}
      />
      {isCalendarOpen && (
        <CalendarSheet
          title={t('invoices.chooseDay')}
          date={date}
          maxDate={today}
          onSelect={onChange}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.full,
  },
  label: {flexShrink: 1},
});
