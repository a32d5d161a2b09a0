import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../theme';
import {AppText} from './AppText';

export function PlateBadge({plate}) {
  return (
    <View style={styles.badge}>
      <AppText
        variant="button"
        color={colors.onPrimary}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.plate}>
        {plate}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: 160,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.plate,
    backgroundColor: colors.text,
  },
  plate: {fontSize: 14, letterSpacing: 0.5},
});
