import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CalendarSheet} from '../../components/CalendarSheet';
import {ChoiceChip} from '../../components/ChoiceChip';
import {FieldButton} from '../../components/FieldButton';
import {FormField} from '../../components/FormField';
import {CalendarIcon} from '../../components/icons';
import {Row} from '../../components/Layout';
import {useToday} from '../../hooks/useNow';
import {addDays} from '../../utils/dates';
import {formatDayWithDate} from '../../utils/format';

const PRESET_DAY_COUNTS = [7, 14, 30];

export function FollowUpField({date, error, onChange}) {
  const {t} = useTranslation();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const label = t('inspection.followUpDate');
  return (
    <>
      <FormField label={label} error={error}>
        <FieldButton
          label={label}
          icon={CalendarIcon}
          placeholder={t('inspection.noFollowUp')}
          valueText={date ? formatDayWithDate(date, today) : undefined}
          hasError={Boolean(error)}
          onPress={() => setIsCalendarOpen(true)}
        />
      </FormField>
      <Row gap="sm" isWrapping role="radiogroup">
        {PRESET_DAY_COUNTS.map(count => {
          const presetDate = addDays(today, count);
          return (
            <ChoiceChip
              key={count}
              label={t('units.days', {count})}
              isSelected={date === presetDate}
              onPress={() => onChange(presetDate)}
            />
          );
        })}
        {date && (
          <ChoiceChip
            label={t('inspection.none')}
            isSelected={false}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {isCalendarOpen && (
        <CalendarSheet
          title={label}
          date={date}
          minDate={today}
          onSelect={onChange}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
