export const colors = {
  background: '#121212',
  surface: '#222222',
  surfaceVariant: '#2B2B2B',
  track: '#373737',
  divider: '#303030',
  outline: '#5C5A54',
  text: '#F3EFE0',
  textMuted: '#A9A69B',
  textDisabled: '#85837A',
  primary: '#25C088',
  onPrimary: '#06100A',
  info: '#5BAAFB',
  warning: '#EBB13D',
  danger: '#FF7B7B',
  white: '#FFFFFF',
  onWhiteMuted: '#55554F',
  black: '#000000',
  scrim: '#000000A6',
  transparent: 'transparent',
};

/** @typedef {keyof typeof toneColors} Tone */
export const toneColors = {
  neutral: colors.textMuted,
  primary: colors.primary,
  info: colors.info,
  warning: colors.warning,
  danger: colors.danger,
};

/** Returns a six-digit hex colour at 14% opacity. */
export function getTint(hexColor) {
  return `${hexColor}24`;
}

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {plate: 6, field: 12, card: 16, sheet: 24, full: 999};

// Users wear gloves, so no touch target is smaller than sizes.touchTarget.
export const sizes = {
  control: 56,
  touchTarget: 48,
  header: 70,
  iconTile: 44,
  photoTile: 96,
  tabButtonOverhang: 26,
};

export const fontFamilies = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
};

export const textVariants = {
  display: {fontSize: 40, lineHeight: 48, weight: 'bold'},
  title: {fontSize: 26, lineHeight: 32, weight: 'bold'},
  heading: {fontSize: 18, lineHeight: 24, weight: 'bold'},
  rowTitle: {fontSize: 16, lineHeight: 22, weight: 'semiBold'},
  field: {fontSize: 16, lineHeight: 22, weight: 'medium'},
  button: {fontSize: 16, lineHeight: 22, weight: 'bold'},
  body: {fontSize: 14, lineHeight: 20, weight: 'regular'},
  bodyStrong: {fontSize: 14, lineHeight: 20, weight: 'semiBold'},
  caption: {fontSize: 13, lineHeight: 18, weight: 'medium'},
  label: {fontSize: 12, lineHeight: 16, weight: 'bold'},
};
