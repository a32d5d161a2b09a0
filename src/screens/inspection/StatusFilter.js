import {useTranslation} from 'react-i18next';
import {ChoiceChip} from '../../components/ChoiceChip';
import {Row} from '../../components/Layout';
import {STATUS_STYLES} from '../../components/StatusChip';
import {toneColors} from '../../theme';

const STATUSES = ['overdue', 'due', 'ok'];

export function StatusFilter({value, onChange, isWrapping}) {
  const {t} = useTranslation();
  return (
    <Row
      gap="sm"
      role="radiogroup"
      aria-label={t('entities.cleaningStatus')}
      isWrapping={isWrapping}>
      <ChoiceChip
        label={t('entities.all')}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {STATUSES.map(status => (
        <ChoiceChip
          key={status}
          label={t(`statuses.${status}`)}
          dotColor={toneColors[STATUS_STYLES[status].tone]}
          isSelected={value === status}
          onPress={() => onChange(status)}
        />
      ))}
    </Row>
  );
}
