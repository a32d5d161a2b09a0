import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {CacheGate} from '../../components/CacheGate';
import {EmptyState} from '../../components/EmptyState';
import {GroupedList} from '../../components/GroupedList';
import {
  ClipboardCheckIcon,
  DropletsIcon,
  InboxIcon,
} from '../../components/icons';
import {useToday} from '../../hooks/useNow';
import {selectRequestsByTab} from '../../store/selectors/requests';
import {groupBy} from '../../utils/collections';
import {toCalendarDate} from '../../utils/dates';
import {formatDay} from '../../utils/format';
import {RequestCard} from './RequestCard';

const EMPTY_ICONS = {
  assigned: InboxIcon,
  inProgress: DropletsIcon,
  doneToday: ClipboardCheckIcon,
};

/** One of the three request tabs, grouped by scheduled day. */
export function RequestList({route: {name: tabName}}) {
  const {t} = useTranslation();
  const today = useToday();
  const requests = useSelector(
    state => selectRequestsByTab(state, today)[tabName],
  );
  const sections = [
    ...groupBy(requests, request => toCalendarDate(request.scheduledAt)),
  ].map(([date, items]) => ({
    key: date,
    title: formatDay(date, today),
    items,
    renderItem: request => <RequestCard request={request} />,
  }));

  return (
    <GroupedList
      sections={sections}
      placeholder={
        <CacheGate>
          <EmptyState
            icon={EMPTY_ICONS[tabName]}
            title={t(`requests.empty.${tabName}.title`)}
            message={t(`requests.empty.${tabName}.message`)}
          />
        </CacheGate>
      }
    />
  );
}
