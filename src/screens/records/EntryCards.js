import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {Gauge} from '../../components/Gauge';
import {
  ClockIcon,
  CloudUploadIcon,
  TriangleAlertIcon,
} from '../../components/icons';
import {IconTile} from '../../components/IconTile';
import {Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {useNow} from '../../hooks/useNow';
import {describeEntry, describeEntryFailure} from './describeEntry';
import {RetryEntryButton} from './RetryEntryButton';

function useOpenEntry(entry) {
  const navigation = useNavigation();
  return () => navigation.navigate('UnsyncedRecord', {entryId: entry.id});
}

function EntryCard({entry, icon, tone, ...rowProps}) {
  const now = useNow();
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={entry.context.entityName}
        subtitle={describeEntry(entry, now)}
        {...rowProps}
      />
    </ListCard>
  );
}

export function FailedEntryCard({entry}) {
  const openEntry = useOpenEntry(entry);
  const {t} = useTranslation();
  const {cause, advice} = describeEntryFailure(entry);
  return (
    <EntryCard entry={entry} icon={TriangleAlertIcon} tone="danger">
      <AppText>{`${cause} ${advice}`}</AppText>
      <Row>
        <Button
          variant="neutral"
          isCompact
          isFlexible
          label={t('sync.viewRecord')}
          onPress={openEntry}
        />
        <RetryEntryButton
          key={entry.id}
          entry={entry}
          variant="secondary"
          isCompact
        />
      </Row>
    </EntryCard>
  );
}

export function SendingEntryCard({entry}) {
  const openEntry = useOpenEntry(entry);
  const {t} = useTranslation();
  const parts = [entry, ...entry.photos];
  const sentCount = parts.filter(part => part.status === 'sent').length;
  const total = entry.photos.length;
  const isSendingPhotos = entry.status === 'sent' && total > 0;
  return (
    <EntryCard
      entry={entry}
      icon={CloudUploadIcon}
      tone="info"
      hasChevron
      onPress={openEntry}>
      <Gauge tone="info" values={[sentCount]} maximum={parts.length} />
      <AppText variant="caption" tone="neutral">
        {isSendingPhotos
          ? t('sync.sendingPhoto', {
              position: Math.min(sentCount, total),
              total,
            })
          : t('sync.sendingRecord')}
      </AppText>
    </EntryCard>
  );
}

export function WaitingEntryCard({entry}) {
  const openEntry = useOpenEntry(entry);
  return (
    <EntryCard entry={entry} icon={ClockIcon} hasChevron onPress={openEntry} />
  );
}
