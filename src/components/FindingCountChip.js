import {listFindings} from '@trapline/domain';
import {useTranslation} from 'react-i18next';
import {Chip} from './Chip';

export function FindingCountChip({row}) {
  const {t} = useTranslation();
  const count = listFindings(row).length;
  return count === 0 ? (
    <Chip tone="primary" label={t('inspection.noFindings')} />
  ) : (
    <Chip tone="warning" label={t('inspection.findingCount', {count})} />
  );
}
