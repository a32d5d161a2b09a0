import {MS_PER_DAY} from '@trapline/domain';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/Chip';
import {Gauge} from '../../components/Gauge';
import {ListRow} from '../../components/ListRow';
import {STATUS_STYLES, StatusChip} from '../../components/StatusChip';
import {useNow} from '../../hooks/useNow';
import {formatShortDate, joinDetails} from '../../utils/format';
import {describeDueTime} from './trapDescriptions';
import {getTrapSchedule} from './trapSchedule';

/** @param {{trap: import('../../store/slices/registry').CachedTrap}} props */
export function TrapStatusRow({trap}) {
  const {label, lastCleanedAt, cleaningIntervalDays} = trap;
  const {t} = useTranslation();
  const now = useNow();
  const {dueAt, status} = getTrapSchedule(trap, now);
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
