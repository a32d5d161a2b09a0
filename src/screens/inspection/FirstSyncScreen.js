import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Gauge} from '../../components/Gauge';
import {TabHeader} from '../../components/Headers';
import {RefreshIcon, StoreIcon, WifiOffIcon} from '../../components/icons';
import {Column} from '../../components/Layout';
import {Screen} from '../../components/Screen';
import {SyncBadge} from '../../components/SyncBadge';
import {useSyncNow} from '../../hooks/useSyncNow';
import {selectRegistryProgress} from '../../store/selectors/entities';
import {selectRefreshError} from '../../store/slices/connection';
import {describeError} from '../../utils/describeError';

/** Stands in for the entity list and the map until the first download is complete. */
export function FirstSyncScreen({title}) {
  const {t} = useTranslation();
  const percent = Math.round(useSelector(selectRegistryProgress) * 100);
  const error = useSelector(selectRefreshError);
  const sync = useSyncNow();
  const content = error
    ? {
        icon: WifiOffIcon,
        tone: 'warning',
        title: t('entities.downloadPausedTitle'),
        message: `${describeError(error).message} ${t('entities.downloadPausedMessage')}`,
      }
    : {
        icon: StoreIcon,
        tone: 'primary',
        title: t('entities.downloadTitle'),
        message: t('entities.downloadMessage'),
      };

  return (
    <Screen header={<TabHeader title={title} trailing={<SyncBadge />} />}>
      <EmptyState {...content}>
        <Column
          gap="sm"
          accessible
          role="progressbar"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.progress}>
          <Gauge values={[percent]} maximum={100} tone={content.tone} />
          <AppText variant="bodyStrong" isCentered>
            {t('units.percent', {value: percent})}
          </AppText>
        </Column>
        {error && (
          <Button
            icon={RefreshIcon}
            label={t('common.tryAgain')}
            isLoading={sync.isRunning}
            onPress={sync.runAction}
          />
        )}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {alignSelf: 'stretch'},
});
