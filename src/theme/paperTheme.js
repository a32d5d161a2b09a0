import {configureFonts, MD3DarkTheme} from 'react-native-paper';
import {colors, fontFamilies, getTint, textVariants} from './index';

const SYSTEM_FONT_WEIGHTS = {
  regular: '400',
  medium: '500',
  semiBold: '600',
  bold: '700',
};

// Plus Jakarta Sans has no Arabic glyphs, and Arabic needs taller lines.
const ARABIC_LINE_HEIGHT_RATIO = 1.5;

function createFont({weight, fontSize, lineHeight}, isArabic) {
  return isArabic
    ? {
        fontFamily: 'System',
        fontWeight: SYSTEM_FONT_WEIGHTS[weight],
        fontSize,
        lineHeight: Math.ceil(fontSize * ARABIC_LINE_HEIGHT_RATIO),
      }
    : {fontFamily: fontFamilies[weight], fontSize, lineHeight};
}

/** Returns the Paper theme. Its `fonts` also hold the app's text variants. */
export function createPaperTheme({language, isMotionReduced}) {
  const appFonts = Object.fromEntries(
    Object.entries(textVariants).map(([name, variant]) => [
      name,
      createFont(variant, language === 'ar'),
    ]),
  );
  const paperFonts = configureFonts({
    config: {
      fontFamily: appFonts.field.fontFamily,
      fontWeight: 'normal',
      letterSpacing: 0,
    },
  });
  return {
    ...MD3DarkTheme,
    animation: {scale: isMotionReduced ? 0 : 1},
    fonts: {...paperFonts, ...appFonts},
    colors: {
      ...MD3DarkTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: getTint(colors.primary),
      onPrimaryContainer: colors.primary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textMuted,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.danger,
      backdrop: colors.scrim,
      elevation: {...MD3DarkTheme.colors.elevation, level3: colors.surface},
    },
  };
}
