import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {useTagReader} from '../hooks/useTagReader';
import {useServices} from '../services/useServices';
import {getTint, radii, spacing, toneColors} from '../theme';
import {AppText} from './AppText';
import {Banner} from './Banner';
import {Button} from './Button';
import {NfcIcon} from './icons';
import {IconTile} from './IconTile';
import {Column} from './Layout';
import {Sheet} from './Sheet';

const PROBLEM_STATUSES = ['timeout', 'unreadable', 'disabled', 'unsupported'];
const RESTARTABLE_STATUSES = ['read', 'cancelled', 'timeout', 'unreadable'];

/**
 * Reads an NFC tag, and explains when NFC is missing or off.
 *
 * @param {object} props
 * @param {(tagId: string) => {title: string, message: string} | undefined} props.onTagRead
 * Returns the reason when it refuses the tag.
 * @param {string} props.alternativeLabel Names the way to continue without a tag.
 */
export function TagScanSheet({
  hint,
  alternativeLabel,
  onTagRead,
  onClose,
  onAlternative = onClose,
}) {
  const {t} = useTranslation();
  const {nfc} = useServices();
  const [refusal, setRefusal] = useState();
  const {status, restartReading} = useTagReader({
    prompt: t('nfc.prompt'),
    onTagRead: handleTagRead,
  });

  function handleTagRead(tagId) {
    const tagRefusal = onTagRead(tagId);
    setRefusal(tagRefusal);
    // On iOS a new read would cover the message with the system sheet.
    if (tagRefusal && Platform.OS !== 'ios') {
      restartReading();
    }
  }

  const hasProblem = PROBLEM_STATUSES.includes(status);
  const tone = hasProblem ? 'warning' : 'primary';
  return (
    <Sheet onClose={onClose}>
      <View style={[styles.halo, {backgroundColor: getTint(toneColors[tone])}]}>
        <IconTile icon={NfcIcon} tone={tone} size={96} isRound />
      </View>
      <Column gap="sm" aria-live="polite">
        <AppText role="heading" variant="heading" isCentered>
          {hasProblem ? t(`nfc.problems.${status}.title`) : t('nfc.prompt')}
        </AppText>
        <AppText tone="neutral" isCentered>
          {hasProblem ? t(`nfc.problems.${status}.message`) : hint}
        </AppText>
      </Column>
      {refusal && !hasProblem && <Banner tone="danger" {...refusal} />}
      <Column gap="md">
        {status === 'disabled' && (
          <Button label={t('common.openSettings')} onPress={nfc.openSettings} />
        )}
        {RESTARTABLE_STATUSES.includes(status) && (
          <Button
            label={t('nfc.scanAgain')}
            icon={NfcIcon}
            onPress={restartReading}
          />
        )}
        <Button
          variant="secondary"
          label={alternativeLabel}
          onPress={onAlternative}
        />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  halo: {
    alignSelf: 'center',
    marginTop: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.full,
  },
});
