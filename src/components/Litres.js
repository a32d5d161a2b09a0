import {useTranslation} from 'react-i18next';
import {formatNumber} from '../languages/i18n';
import {Quantity} from './Quantity';

export function Litres({value, variant}) {
  const {t} = useTranslation();
  return (
    <Quantity
      variant={variant}
      value={formatNumber(value)}
      unit={t('units.litreSymbol')}
    />
  );
}
