import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ErrorBanner} from '../../components/ErrorBanner';
import {GroupedList} from '../../components/GroupedList';
import {StackHeader} from '../../components/Headers';
import {CloudCheckIcon, RefreshIcon, WifiOffIcon} from '../../components/icons';
import {Screen} from '../../components/Screen';
import {useLastSyncText} from '../../hooks/useLastSyncText';
import {useSyncNow} from '../../hooks/useSyncNow';
import {
  getEntryError,
  selectUnsyncedEntries,
} from '../../store/selectors/queue';
import {
  selectIsOnline,
  selectRefreshError,
  selectSendingEntryId,
} from '../../store/slices/connection';
import {
  FailedEntryCard,
  SendingEntryCard,
  WaitingEntryCard,
} from './EntryCards';

const CARDS_BY_SECTION = {
  needsAttention: FailedEntryCard,
  sending: SendingEntryCard,
  waiting: WaitingEntryCard,
};

export function UnsyncedRecordsScreen() {
  const {t} = useTranslation();
  const entries = useSelector(selectUnsyncedEntries);
  const sendingEntryId = useSelector(selectSendingEntryId);
  const isOnline = useSelector(selectIsOnline);
  const refreshError = useSelector(selectRefreshError);
  const lastSyncText = useLastSyncText();
  const sync = useSyncNow();

  function getSectionKey(entry) {
    if (getEntryError(entry)) {
      return 'needsAttention';
    }
    return isOnline && (entry.status === 'sent' || entry.id === sendingEntryId)
      ? 'sending'
      : 'waiting';
  }

  const sections = Object.entries(CARDS_BY_SECTION).map(([key, EntryCard]) => ({
    key,
    title: t(`sync.sections.${key}`),
    items: entries.filter(entry => getSectionKey(entry) === key),
    renderItem: entry => <EntryCard entry={entry} />,
  }));

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('sync.title')} subtitle={lastSyncText} />}
      footer={
        <Button
          icon={RefreshIcon}
          label={t('sync.syncNow')}
          isLoading={sync.isRunning}
          onPress={sync.runAction}
        />
      }>
      <GroupedList
        sections={sections}
        header={
          isOnline ? (
            refreshError && <ErrorBanner error={refreshError} />
          ) : (
            <Banner
              tone="warning"
              icon={WifiOffIcon}
              title={t('sync.offlineTitle')}
              message={t('sync.offlineMessage')}
            />
          )
        }
        placeholder={
          <EmptyState
            icon={CloudCheckIcon}
            title={t('sync.emptyTitle')}
            message={t('sync.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
