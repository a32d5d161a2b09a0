import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {
  selectNeedsAttention,
  selectUnsyncedCount,
} from '../store/selectors/queue';
import {selectIsCacheLoaded} from '../store/slices/cache';
import {selectIsOnline, selectRefreshError} from '../store/slices/connection';
import {radii, sizes} from '../theme';
import {Chip} from './Chip';
import {
  CloudCheckIcon,
  CloudUploadIcon,
  RefreshIcon,
  TriangleAlertIcon,
  WifiOffIcon,
} from './icons';
import {Touchable} from './Touchable';

function useChipProps() {
  const {t} = useTranslation();
  const count = useSelector(selectUnsyncedCount);
  const needsAttention = useSelector(selectNeedsAttention);
  const isOnline = useSelector(selectIsOnline);
  const refreshError = useSelector(selectRefreshError);
  const isCacheLoaded = useSelector(selectIsCacheLoaded);

  if (count > 0) {
    const label = t('sync.unsyncedCount', {count});
    return needsAttention
      ? {label, icon: TriangleAlertIcon, tone: 'danger'}
      : {label, icon: CloudUploadIcon, tone: 'warning'};
  }
  if (!isOnline) {
    return {label: t('sync.offline'), icon: WifiOffIcon, tone: 'warning'};
  }
  if (refreshError) {
    return {label: t('sync.refreshFailed'), icon: RefreshIcon, tone: 'warning'};
  }
  return isCacheLoaded ? {label: t('sync.synced'), icon: CloudCheckIcon} : null;
}

/** Shows the sync state, with the number of unsynced records, and opens their list. */
export function SyncBadge() {
  const navigation = useNavigation();
  const chipProps = useChipProps();
  return (
    chipProps && (
      <Touchable
        onPress={() => navigation.navigate('UnsyncedRecords')}
        style={styles.target}>
        <Chip {...chipProps} />
      </Touchable>
    )
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
