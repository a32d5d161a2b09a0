import {useSelector} from 'react-redux';
import {useReportPagesInfiniteQuery} from '../../api/inspectorHistory';
import {selectOwnInspections} from '../../store/selectors/inspections';
import {selectUserId} from '../../store/slices/session';
import {uniqueById} from '../../utils/collections';

/** The user's reports: the latest from the phone, and older ones from the server, a page at a time. */
export function useOwnReports() {
  const storedReports = useSelector(selectOwnInspections);
  const userId = useSelector(selectUserId);
  const {data, fetchNextPage} = useReportPagesInfiniteQuery(userId);
  const fetchedReports = data?.pages.flatMap(page => page.items) ?? [];
  return {
    reports: uniqueById([...storedReports, ...fetchedReports]),
    fetchOlderReports: fetchNextPage,
  };
}
