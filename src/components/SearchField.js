import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';
import {CloseIcon, SearchIcon} from './icons';
import {TextField} from './TextField';

export function SearchField({placeholder, value, onChangeText, ...fieldProps}) {
  const {t} = useTranslation();
  return (
    <TextField
      icon={SearchIcon}
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      returnKeyType="search"
      action={
        value !== '' && (
          <IconButton
            variant="plain"
            icon={CloseIcon}
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...fieldProps}
    />
  );
}
