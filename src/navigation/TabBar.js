import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../components/AppText';
import {Touchable} from '../components/Touchable';
import {colors, radii, sizes, spacing} from '../theme';

export function TabBar({state, navigation, tabs, scanButton, alertTabName}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const ScanIcon = scanButton.icon;

  const tabButtons = state.routes.map(({key, name}, index) => {
    const Icon = tabs[name].icon;
    const isSelected = index === state.index;
    const color = isSelected ? colors.primary : colors.textMuted;
    return (
      <Touchable
        key={key}
        role="tab"
        aria-selected={isSelected}
        accessibilityHint={
          name === alertTabName ? t('statuses.needs_attention') : undefined
        }
        onPress={() => navigation.navigate(name)}
        style={styles.tab}>
        <View>
          <Icon size={24} color={color} />
          {name === alertTabName && <View style={styles.alertDot} />}
        </View>
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1}>
          {t(`tabs.${name}`)}
        </AppText>
      </Touchable>
    );
  });

  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {tabButtons.slice(0, 2)}
      <View style={styles.scanButtonRing}>
        <Touchable
          aria-label={scanButton.label}
          onPress={scanButton.onPress}
          style={styles.scanButton}>
          <ScanIcon size={28} color={colors.onPrimary} />
        </Touchable>
      </View>
      {tabButtons.slice(2)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: spacing.xs,
    borderRadius: radii.field,
  },
  alertDot: {
    position: 'absolute',
    top: -2,
    end: -6,
    width: 10,
    height: 10,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
  },
  scanButtonRing: {
    marginTop: -sizes.tabButtonOverhang,
    marginHorizontal: -spacing.xs,
    padding: 5,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  scanButton: {
    width: 62,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
});
