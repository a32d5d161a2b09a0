import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {CheckIcon, CloudUploadIcon, PencilIcon} from '../../components/icons';
import {Column, Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {useNow} from '../../hooks/useNow';
import {colors, sizes, spacing} from '../../theme';
import {formatLitres, formatRecentTime, joinDetails} from '../../utils/format';

export function LoadJobRow({job, isSelected, onToggle, onCorrect}) {
  const {t} = useTranslation();
  const now = useNow();
  const checkbox = (
    <View style={[styles.checkbox, isSelected && styles.checked]}>
      {isSelected && <CheckIcon size={18} color={colors.onPrimary} />}
    </View>
  );
  return (
    <Row gap="xs">
      <Column isFlexible style={styles.selectionArea}>
        <ListRow
          role="checkbox"
          aria-checked={isSelected}
          leading={checkbox}
          title={job.entityName}
          subtitle={joinDetails(
            job.trapLabel,
            formatRecentTime(job.cleanedAt, now),
          )}
          trailing={
            <AppText variant="rowTitle">{formatLitres(job.volumeL)}</AppText>
          }
          onPress={onToggle}
        />
      </Column>
      {job.isUnsynced ? (
        <View
          accessible
          role="img"
          aria-label={t('statuses.unsynced')}
          style={styles.unsyncedIcon}>
          <CloudUploadIcon size={20} color={colors.warning} />
        </View>
      ) : (
        <IconButton
          variant="plain"
          icon={PencilIcon}
          label={t('discharge.correctJob', {
            name: joinDetails(job.entityName, job.trapLabel),
          })}
          onPress={onCorrect}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  selectionArea: {marginEnd: -spacing.lg},
  checkbox: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.textMuted,
    borderRadius: spacing.sm,
  },
  checked: {borderColor: colors.primary, backgroundColor: colors.primary},
  unsyncedIcon: {width: sizes.touchTarget, alignItems: 'center'},
});
