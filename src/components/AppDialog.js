import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {Dialog, Portal} from 'react-native-paper';
import {colors, radii, spacing} from '../theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {ErrorBanner} from './ErrorBanner';
import {FormScrollView} from './FormScrollView';
import {Column, Row} from './Layout';

/**
 * A dialog that is open while it is mounted and stays above the keyboard.
 * Text inputs in it must be uncontrolled, because Portal delivers a `value` one render late.
 *
 * @param {object} props
 * @param {object} [props.confirmButton] Props of the main Button.
 * @param {boolean} [props.hasTypedText] Ignores Back and taps outside the dialog, which would lose the text.
 */
export function AppDialog({
  title,
  message,
  error,
  confirmButton,
  dismissLabel,
  hasTypedText,
  submitCount,
  onDismiss,
  children,
}) {
  const {t} = useTranslation();
  // KeyboardAvoidingView does not account for a keyboard that is open when it mounts.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={styles.container}>
          <Dialog
            visible
            dismissable={!hasTypedText}
            onDismiss={hasTypedText ? undefined : onDismiss}
            style={styles.dialog}>
            <FormScrollView
              submitCount={submitCount}
              contentStyle={styles.content}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {Boolean(message) && <AppText tone="neutral">{message}</AppText>}
              {children}
            </FormScrollView>
            <Column gap="md" style={styles.actions}>
              <ErrorBanner error={error} />
              <Row>
                <Button
                  variant="neutral"
                  label={dismissLabel ?? t('common.cancel')}
                  isFlexible={!confirmButton}
                  onPress={onDismiss}
                />
                {confirmButton && <Button isFlexible {...confirmButton} />}
              </Row>
            </Column>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  dialog: {
    maxHeight: '100%',
    marginHorizontal: spacing.lg,
    marginVertical: 0,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: {
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  actions: {padding: spacing.lg},
});
