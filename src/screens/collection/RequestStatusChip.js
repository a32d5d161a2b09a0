import {StatusChip} from '../../components/StatusChip';
import {useNow} from '../../hooks/useNow';
import {isRequestLate} from '../../utils/dates';

export function RequestStatusChip({request}) {
  const now = useNow();
  return (
    <StatusChip
      status={isRequestLate(request, now) ? 'late' : request.status}
    />
  );
}
