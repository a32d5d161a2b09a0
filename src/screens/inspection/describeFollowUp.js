import {i18n} from '../../languages/i18n';
import {formatShortDate} from '../../utils/format';

/** Describes an open follow-up. Both dates are YYYY-MM-DD. */
export function describeFollowUp(followUpDate, today) {
  if (followUpDate === today) {
    return i18n.t('reports.followUpToday');
  }
  const date = formatShortDate(followUpDate, today);
  return followUpDate < today
    ? i18n.t('reports.followUpWasDue', {date})
    : i18n.t('reports.followUpOn', {date});
}
