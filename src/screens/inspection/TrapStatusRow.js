import {getTrapDueTime, getTrapStatus, MS_PER_DAY} from '@trapline/domain';
import {useTranslation} from 'react-i18next';
import {Gauge} from '../../components/Gauge';
import {ListRow} from '../../components/ListRow';
import {STATUS_STYLES, StatusChip} from '../../components/StatusChip';
import {Chip} from '../../components/Chip';
import {useNow} from '../../hooks/useNow';
import {formatShortDate, joinDetails} from '../../utils/format';
import {describeDueTime} from './trapDescriptions';

/** @param {{trap: import('../../store/slices/registry').CachedTrap}} props */
export function TrapStatusRow({
  trap: {label, lastCleanedAt, cleaningIntervalDays},
}) {
  const {t} = useTranslation();
  const now = useNow();
  const dueAt = getTrapDueTime(lastCleanedAt, cleaningIntervalDays);
  const status = getTrapStatus(dueAt, now);
  const {tone} = STATUS_STYLES[status];
  const elapsedDays =
    lastCleanedAt === null
      ? cleaningIntervalDays
      : (now - lastCleanedAt) / MS_PER_DAY;
  return (
    <ListRow
      accessible
      title={label}
      subtitle={joinDetails(
        lastCleanedAt &&
          t('trap.cleaned', {date: formatShortDate(lastCleanedAt, now)}),
        t('trap.interval', {count: cleaningIntervalDays}),
      )}
      trailing={
        status === 'ok' ? (
          <StatusChip status="ok" />
        ) : (
          <Chip tone={tone} label={describeDueTime(dueAt, now)} />
        )
      }>
      <Gauge
        isThin
        values={[elapsedDays]}
        maximum={cleaningIntervalDays}
        tone={tone}
      />
    </ListRow>
  );
}
