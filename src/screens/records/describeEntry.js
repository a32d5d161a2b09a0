import {i18n} from '../../languages/i18n';
import {getEntryError} from '../../store/selectors/queue';
import {describeError} from '../../utils/describeError';
import {formatLitres, formatRecentTime, joinDetails} from '../../utils/format';

/** @param {import('../../store/slices/queue').QueueEntry} entry */
export function describeEntry({type, body, context}, now) {
  if (type === 'inspection') {
    return joinDetails(
      i18n.t('inspection.title'),
      i18n.t(`statuses.${body.result}`),
      formatRecentTime(body.inspectedAt, now),
    );
  }
  const outcome =
    body.status === 'cleaned'
      ? formatLitres(body.volumeL)
      : i18n.t('statuses.skipped');
  return joinDetails(
    context.trapLabel,
    outcome,
    formatRecentTime(body.cleanedAt, now),
  );
}

function getAdviceKey(entry, error) {
  if (entry.status === 'sent') {
    return 'recordReceived';
  }
  if (entry.status === 'waiting') {
    return 'stillTrying';
  }
  if (error.code === 'trap_already_recorded') {
    return 'duplicate';
  }
  // The server keeps a copy of every well-formed job that it refuses.
  return entry.type === 'trapJob' && [404, 409, 422].includes(error.status)
    ? 'officeHasCopy'
    : 'keptOnPhone';
}

/** Returns the cause of an entry's failure and what to do about it. */
export function describeEntryFailure(entry) {
  const error = getEntryError(entry);
  return {
    cause: describeError(error).message,
    advice: i18n.t(`sync.advice.${getAdviceKey(entry, error)}`),
  };
}
