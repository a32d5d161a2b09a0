import {CHECKLIST_QUESTIONS, COMPLIANT_ANSWERS} from '@trapline/domain';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {FindingCountChip} from '../../components/FindingCountChip';
import {FormField} from '../../components/FormField';
import {Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {StatusChip} from '../../components/StatusChip';
import {useNow} from '../../hooks/useNow';
import {formatTrapSummary} from '../../utils/format';
import {FillLevelField} from './FillLevelField';
import {getTrapSchedule} from './trapSchedule';
import {YesNoQuestion} from './YesNoQuestion';

function ExpandedItem({title, item: {trap, answers}, onChange}) {
  const {t} = useTranslation();
  const now = useNow();
  const mergeAnswers = changes => onChange({...answers, ...changes});
  return (
    <ListRow
      title={title}
      subtitle={
        trap
          ? formatTrapSummary(trap, now)
          : t('inspection.unregisteredTrapHint')
      }
      trailing={
        trap && <StatusChip status={getTrapSchedule(trap, now).status} />
      }>
      <Row gap="sm">
        <Button
          variant="neutral"
          isCompact
          isFlexible
          label={t('inspection.allFine')}
          onPress={() => mergeAnswers(COMPLIANT_ANSWERS)}
        />
        <Button
          isDisabled={!answers}
          variant="neutral"
          isCompact
          label={t('inspection.clearAnswers')}
          onPress={() => onChange(undefined)}
        />
      </Row>
      {CHECKLIST_QUESTIONS.map(question => (
        <YesNoQuestion
          key={question}
          question={question}
          value={answers?.[question]}
          onChange={answer => mergeAnswers({[question]: answer})}
        />
      ))}
      <FillLevelField
        text={answers?.fillText}
        onChangeText={fillText => mergeAnswers({fillText})}
      />
    </ListRow>
  );
}

function CollapsedItem({title, item: {answers, row}, onExpand}) {
  const {t} = useTranslation();
  if (row) {
    return (
      <ListRow
        hasChevron
        title={title}
        subtitle={t('inspection.fillLevelValue', {percent: row.fillPct})}
        trailing={<FindingCountChip row={row} />}
        onPress={onExpand}
      />
    );
  }
  const label = t('inspection.check');
  return (
    <ListRow
      title={title}
      subtitle={
        answers ? t('inspection.unfinished') : t('inspection.notChecked')
      }
      trailing={
        <Button
          variant="secondary"
          isCompact
          label={label}
          aria-label={`${label}: ${title}`}
          onPress={onExpand}
        />
      }
    />
  );
}

export function ChecklistItem({item, error, isExpanded, onExpand, onChange}) {
  const {t} = useTranslation();
  const title = item.trap?.label ?? t('inspection.unregisteredTrap');
  return (
    <FormField error={error}>
      <ListCard>
        {isExpanded ? (
          <ExpandedItem title={title} item={item} onChange={onChange} />
        ) : (
          <CollapsedItem title={title} item={item} onExpand={onExpand} />
        )}
      </ListCard>
    </FormField>
  );
}
