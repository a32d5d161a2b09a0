import {useLayoutEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ToastManager, {Toast} from 'toastify-react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {colors, radii, sizes, spacing} from '../theme';
import {AppText} from './AppText';
import {CircleCheckIcon, CircleXIcon} from './icons';
import {Column} from './Layout';
import {Touchable} from './Touchable';

function ToastCard({icon: Icon, color, toast}) {
  useAnnouncement([toast.text1, toast.text2].filter(Boolean).join(' '));
  return (
    <Touchable
      role="alert"
      onPress={toast.hide}
      style={[styles.card, {backgroundColor: color}]}>
      <Icon size={24} color={colors.onPrimary} />
      <Column isFlexible>
        <AppText variant="bodyStrong" color={colors.onPrimary}>
          {toast.text1}
        </AppText>
        {Boolean(toast.text2) && (
          <AppText color={colors.onPrimary} numberOfLines={3}>
            {toast.text2}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
}

const TOAST_RENDERERS = {
  success: toast => (
    <ToastCard icon={CircleCheckIcon} color={colors.primary} toast={toast} />
  ),
  error: toast => (
    <ToastCard icon={CircleXIcon} color={colors.danger} toast={toast} />
  ),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  useLayoutEffect(() => Toast.hide, []);
  // The library's default modal blocks every touch while a toast shows.
  return (
    <ToastManager
      config={TOAST_RENDERERS}
      useModal={false}
      showProgressBar={false}
      topOffset={insets.top + sizes.header}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.control,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,

    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
});
