import {useTranslation} from 'react-i18next';
import {TextField} from './TextField';

const MAX_INPUT_LENGTH = 12;

export function LitresField(fieldProps) {
  const {t} = useTranslation();
  return (
    <TextField
      isOutlined
      keyboardType="decimal-pad"
      returnKeyType="done"
      maxLength={MAX_INPUT_LENGTH}
      textVariant="title"
      unit={t('units.litreSymbol')}
      {...fieldProps}
    />
  );
}
