import {AppText} from './AppText';

/** A large number with a small prefix or unit. */
export function Quantity({
  prefix,
  value,
  unit,
  variant = 'heading',
  ...textProps
}) {
  const affixVariant = variant === 'heading' ? 'bodyStrong' : 'rowTitle';
  return (
    <AppText variant={variant} maxFontSizeMultiplier={1.2} {...textProps}>
      {prefix && (
        <AppText
          variant={affixVariant}
          tone="neutral">{`${prefix}\u2002`}</AppText>
      )}
      {value}
      {unit && (
        <AppText variant={affixVariant} tone="neutral">{` ${unit}`}</AppText>
      )}
    </AppText>
  );
}
