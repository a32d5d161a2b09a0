import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ar,
  Calendar,
  en,
  es,
  registerTranslation,
} from 'react-native-paper-dates';
import {toCalendarDate} from '../utils/dates';
import {AppText} from './AppText';
import {Button} from './Button';
import {Sheet} from './Sheet';

registerTranslation('ar', ar);
registerTranslation('en', en);
registerTranslation('es', es);

// The library scrolls to a month by its offset from the left, so in a
// right-to-left layout Android shows an empty page.
const LEFT_TO_RIGHT = {direction: 'ltr'};

// The calendar library works in local Date objects. Both conversions are local,
// so the day cannot shift.
function toLocalDate(calendarDate) {
  return calendarDate ? moment(calendarDate).toDate() : undefined;
}

/** Lets the user pick a day. All dates are YYYY-MM-DD. */
export function CalendarSheet({
  title,
  date,
  minDate,
  maxDate,
  onSelect,
  onClose,
}) {
  const {t, i18n} = useTranslation();

  function handleChange(selection) {
    onSelect(toCalendarDate(selection.date));
    onClose();
  }

  return (
    <Sheet onClose={onClose} enableContentPanningGesture={false}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <View style={[styles.calendar, LEFT_TO_RIGHT]}>
        <Calendar
          mode="single"
          locale={i18n.language}
          startWeekOnMonday
          date={toLocalDate(date)}
          validRange={{
            startDate: toLocalDate(minDate),
            endDate: toLocalDate(maxDate),
          }}
          onChange={handleChange}
        />
      </View>
      <Button variant="neutral" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Fits a month that spans six weeks.
  calendar: {height: 440},
});
