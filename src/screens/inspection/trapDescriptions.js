import {MS_PER_DAY} from '@trapline/domain';
import {i18n} from '../../languages/i18n';
import {getEntityStatus} from '../../store/selectors/entities';
import {formatShortDate} from '../../utils/format';
import {getTrapSchedule} from './trapSchedule';

/** For example "12 days overdue" or "Due in 4 days". */
export function describeDueTime(dueAt, now) {
  if (dueAt === -Infinity) {
    return i18n.t('trap.neverCleaned');
  }
  const count = Math.max(1, Math.round(Math.abs(dueAt - now) / MS_PER_DAY));
  return now > dueAt
    ? i18n.t('trap.daysOverdue', {count})
    : i18n.t('trap.dueInDays', {count});
}

/** @param {import('../../store/selectors/entities').EntityItem} item */
export function describeEntityTraps(item, now) {
  const {traps, dueAt} = item;
  const status = getEntityStatus(item, now);
  if (status === 'no_traps') {
    return i18n.t('entity.noTraps');
  }
  if (status === 'ok') {
    return i18n.t('trap.lastCleaned', {
      date: formatShortDate(
        Math.max(...traps.map(trap => trap.lastCleanedAt)),
        now,
      ),
    });
  }
  if (status === 'overdue' && traps.length > 1) {
    const overdueTraps = traps.filter(
      trap => getTrapSchedule(trap, now).status === 'overdue',
    );
    return i18n.t('entities.trapsOverdue', {
      overdue: overdueTraps.length,
      total: traps.length,
    });
  }
  return describeDueTime(dueAt, now);
}
