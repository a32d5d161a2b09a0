import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectRefreshedAt} from '../store/slices/cache';
import {formatRecentTime} from '../utils/format';
import {useNow} from './useNow';

/** Says how old the cached data is. */
export function useLastSyncText() {
  const {t} = useTranslation();
  const now = useNow();
  const refreshedAt = useSelector(selectRefreshedAt);
  return refreshedAt === null
    ? t('sync.neverSynced')
    : t('sync.lastSynced', {time: formatRecentTime(refreshedAt, now)});
}
