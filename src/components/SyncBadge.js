import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {
  selectNeedsAttention,
  selectUnsyncedCount,
} from '../store/selectors/queue';
import {selectIsOnline} from '../store/slices/connection';
import {radii, sizes} from '../theme';
import {Chip} from './Chip';
import {
  CloudCheckIcon,
  CloudUploadIcon,
  TriangleAlertIcon,
  WifiOffIcon,
} from './icons';
import {Touchable} from './Touchable';

function useBadgeProps() {
  const {t} = useTranslation();
  const count = useSelector(selectUnsyncedCount);
  const needsAttention = useSelector(selectNeedsAttention);
  const isOnline = useSelector(selectIsOnline);
  if (count === 0) {
    return isOnline
      ? {label: t('sync.synced'), icon: CloudCheckIcon}
      : {label: t('sync.offline'), icon: WifiOffIcon};
  }
  const label = t('sync.unsyncedCount', {count});
  return needsAttention
    ? {label, icon: TriangleAlertIcon, tone: 'danger'}
    : {label, icon: CloudUploadIcon, tone: 'warning'};
}

/** Shows the number of unsynced records and opens their list. */
export function SyncBadge() {
  const navigation = useNavigation();
  const badgeProps = useBadgeProps();
  return (
    <Touchable
      onPress={() => navigation.navigate('UnsyncedRecords')}
      style={styles.target}>
      <Chip {...badgeProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
