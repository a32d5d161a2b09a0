import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard, Platform, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, spacing} from '../theme';

function Backdrop(backdropProps) {
  const {t} = useTranslation();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.65}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.close')}
    />
  );
}

// The library's own background and handle have English accessibility labels.
function Background({style}) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

/** A bottom sheet that is open while it is mounted. Android's Back button closes it first. */
export function Sheet({onClose, children, ...sheetProps}) {
  const insets = useSafeAreaInsets();
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => handleBackPress(),
      );
      return () => subscription.remove();
    }
  }, []);

  return (
    <Portal>
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}>
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          topInset={insets.top}
          backdropComponent={Backdrop}
          handleComponent={Handle}
          backgroundComponent={Background}
          onClose={onClose}
          {...sheetProps}>
          <BottomSheetScrollView>
            <View
              style={[
                styles.content,
                {paddingBottom: Math.max(insets.bottom, spacing.lg)},
              ]}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: {
    pointerEvents: 'none',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  content: {gap: spacing.lg, paddingHorizontal: spacing.lg},
});
