import {INSPECTION_RESULTS} from '@trapline/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {DiscardDraftButton} from '../../components/DiscardDraftButton';
import {ErrorBanner} from '../../components/ErrorBanner';
import {FormField} from '../../components/FormField';
import {StackHeader} from '../../components/Headers';
import {CheckIcon} from '../../components/icons';
import {PhotoField} from '../../components/PhotoField';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {STATUS_STYLES} from '../../components/StatusChip';
import {TextField} from '../../components/TextField';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDraft} from '../../hooks/useDraft';
import {useFormErrors} from '../../hooks/useFormErrors';
import {useToday} from '../../hooks/useNow';
import {useScreenExit} from '../../hooks/useScreenExit';
import {selectEntityItem} from '../../store/selectors/entities';
import {submitInspection} from '../../store/thunks/inspection';
import {ChecklistItem} from './ChecklistItem';
import {FollowUpField} from './FollowUpField';
import {
  createInspectionDraft,
  listChecklistItems,
  validateInspectionDraft,
} from './inspectionForm';

export function InspectionFormScreen({route: {params}}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {replaceScreen} = useScreenExit();
  const currentTraps = useSelector(
    state => selectEntityItem(state, params.entity.id)?.traps,
  );
  const {draft, isStored, setValues, storageError} = useDraft(() =>
    createInspectionDraft(params),
  );
  const {values} = draft;
  const items = listChecklistItems(draft, currentTraps ?? []);
  const checklist = items.map(item => item.row).filter(Boolean);
  const {visibleErrors, submitCount, validateForm} = useFormErrors(
    validateInspectionDraft(values, items, useToday()),
  );
  const [expandedKey, setExpandedKey] = useState(
    () => items.find(item => !item.row)?.key,
  );

  const submission = useAsyncAction(async () => {
    if (validateForm()) {
      await dispatch(submitInspection(draft, checklist));
      replaceScreen('InspectionReport', {inspectionId: draft.id});
    }
  });

  const draftChip = isStored && !storageError && (
    <Chip icon={CheckIcon} label={t('drafts.saved')} />
  );
  const footer = (
    <>
      <ErrorBanner error={submission.error ?? storageError} />
      <Button
        label={t('inspection.submit')}
        isLoading={submission.isRunning}
        onPress={submission.runAction}
      />
    </>
  );
  return (
    <Screen
      header={
        <StackHeader
          title={t('inspection.title')}
          subtitle={params.entity.name}
          trailing={draftChip}
        />
      }
      footer={footer}
      submitCount={submitCount}>
      <FormField error={visibleErrors.checklist}>
        <SectionHeader
          title={t('inspection.checklist')}
          detail={t('inspection.progress', {
            done: checklist.length,
            total: items.length,
          })}
        />
      </FormField>
      {items.map(item => (
        <ChecklistItem
          key={item.key}
          item={item}
          error={visibleErrors[item.key]}
          isExpanded={item.key === expandedKey}
          onExpand={() => setExpandedKey(item.key)}
          onChange={answers =>
            setValues({
              answersByTrap: {...values.answersByTrap, [item.key]: answers},
            })
          }
        />
      ))}

      <SectionHeader title={t('inspection.photos')} />
      <PhotoField draft={draft} subject={params.entity.name} />

      <SectionHeader title={t('inspection.result')} />
      <FormField error={visibleErrors.result}>
        <SegmentedControl
          isFormField
          options={INSPECTION_RESULTS.map(value => ({
            value,
            label: t(`statuses.${value}`),
            tone: STATUS_STYLES[value].tone,
          }))}
          value={values.result}
          onChange={result => setValues({result})}
        />
      </FormField>
      <TextField
        multiline
        label={t('inspection.remarks')}
        placeholder={
          values.result === 'fail'
            ? t('inspection.failRemarksPlaceholder')
            : t('inspection.remarksPlaceholder')
        }
        value={values.remarks}
        onChangeText={remarks => setValues({remarks})}
        error={visibleErrors.remarks}
      />
      <FollowUpField
        date={values.followUpDate}
        error={visibleErrors.followUpDate}
        onChange={followUpDate => setValues({followUpDate})}
      />
      {isStored && <DiscardDraftButton draftKey={draft.key} />}
    </Screen>
  );
}
