import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FormField} from '../../components/FormField';
import {Row} from '../../components/Layout';
import {SelectField} from '../../components/SelectField';
import {Sheet} from '../../components/Sheet';
import {selectAreas} from '../../store/selectors/entities';
import {DEFAULT_ENTITY_FILTERS} from '../../store/slices/entityFilters';
import {StatusFilter} from './StatusFilter';

const SORT_ORDERS = ['name', 'overdue', 'nearest'];

export function FilterSheet({filters, matchCount, onChange, onClose}) {
  const {t} = useTranslation();
  const areas = useSelector(selectAreas);
  return (
    <Sheet onClose={onClose}>
      <Row isSpread>
        <AppText role="heading" variant="heading">
          {t('entities.filterTitle')}
        </AppText>
        <Button
          variant="text"
          isCompact
          label={t('entities.reset')}
          onPress={() => onChange(DEFAULT_ENTITY_FILTERS)}
        />
      </Row>
      <FormField label={t('entities.cleaningStatus')}>
        <StatusFilter
          isWrapping
          value={filters.status}
          onChange={status => onChange({status})}
        />
      </FormField>
      <SelectField
        label={t('entities.area')}
        placeholder={t('entities.allAreas')}
        options={areas.map(area => ({value: area, label: area}))}
        value={filters.area}
        onChange={area => onChange({area})}
      />
      <SelectField
        label={t('entities.sortBy')}
        options={SORT_ORDERS.map(value => ({
          value,
          label: t(`entities.sortOrders.${value}`),
        }))}
        value={filters.sortOrder}
        onChange={sortOrder => onChange({sortOrder})}
      />
      <Button
        label={t('entities.showCount', {count: matchCount})}
        onPress={onClose}
      />
    </Sheet>
  );
}
