import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useScreenExit} from '../hooks/useScreenExit';
import {colors, radii, sizes, spacing} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {CloseIcon} from './icons';
import {Column, Row} from './Layout';
import {useBottomPadding} from './Screen';

/** The full-bleed frame of a camera screen. `children` is the camera view. */
export function Viewfinder({title, action, controls, children}) {
  const {t} = useTranslation();
  const {goBack} = useScreenExit();
  const paddingTop = useSafeAreaInsets().top + spacing.xs;
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.screen, {paddingTop, paddingBottom}]}>
      <View style={styles.preview}>
        {children}
        <Row isSpread style={styles.topBar}>
          <IconButton
            variant="overlay"
            icon={CloseIcon}
            label={t('common.close')}
            onPress={goBack}
          />
          <View style={styles.title}>
            <AppText
              role="heading"
              variant="bodyStrong"
              color={colors.white}
              isCentered
              numberOfLines={2}>
              {title}
            </AppText>
          </View>
          <View style={styles.action}>{action}</View>
        </Row>
      </View>
      <Column gap="md" style={styles.controls}>
        {controls}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.black,
  },
  preview: {
    flex: 1,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  topBar: {padding: spacing.md},
  title: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.sheet,
    backgroundColor: colors.scrim,
  },
  action: {width: sizes.touchTarget},
  controls: {paddingHorizontal: spacing.sm, paddingTop: spacing.xl},
});
