import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Column} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {StatusChip} from '../../components/StatusChip';
import {getEntryError, selectQueueEntry} from '../../store/selectors/queue';

/** A submitted or queued inspection. It opens the finished report. */
export function InspectionRow({inspection, title, subtitle}) {
  const navigation = useNavigation();
  const entry = useSelector(state => selectQueueEntry(state, inspection.id));
  const needsAttention = entry && getEntryError(entry);
  const chips = (
    <Column gap="xs" style={styles.chips}>
      <StatusChip status={inspection.result} />
      {entry && (
        <StatusChip status={needsAttention ? 'needs_attention' : 'unsynced'} />
      )}
    </Column>
  );

  function openReport() {
    if (needsAttention) {
      navigation.navigate('UnsyncedRecord', {entryId: entry.id});
    } else {
      navigation.navigate('InspectionReport', {inspectionId: inspection.id});
    }
  }

  return (
    <ListRow
      hasChevron
      title={title}
      subtitle={subtitle}
      trailing={chips}
      onPress={openReport}
    />
  );
}

const styles = StyleSheet.create({
  chips: {alignItems: 'flex-end'},
});
