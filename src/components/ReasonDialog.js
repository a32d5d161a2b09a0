import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormErrors} from '../hooks/useFormErrors';
import {ChoiceChip} from './ChoiceChip';
import {ConfirmDialog} from './ConfirmDialog';
import {Row} from './Layout';
import {TextField} from './TextField';

// Together with a preset, the reason stays under the API's limit.
const MAX_TYPED_LENGTH = 1000;

/** Asks for the required reason of an action, as a preset, free text or both, and passes it to `onConfirm`. */
export function ReasonDialog({presets, onConfirm, ...dialogProps}) {
  const {t} = useTranslation();
  const [chosenPreset, setChosenPreset] = useState(null);
  const [typedText, setTypedText] = useState('');
  const reason = [chosenPreset, typedText.trim()].filter(Boolean).join('. ');
  const {visibleErrors, submitCount, validateForm} = useFormErrors({
    reason: reason === '' && t('errors.reason_required'),
  });

  return (
    <ConfirmDialog
      {...dialogProps}
      hasTypedText={typedText !== ''}
      submitCount={submitCount}
      validateForm={validateForm}
      onConfirm={() => onConfirm(reason)}>
      <Row gap="sm" isWrapping role="radiogroup">
        {presets.map(preset => (
          <ChoiceChip
            key={preset}
            label={preset}
            isSelected={preset === chosenPreset}
            onPress={() =>
              setChosenPreset(preset === chosenPreset ? null : preset)
            }
          />
        ))}
      </Row>
      <TextField
        multiline
        label={t('common.reason')}
        placeholder={t('common.reasonPlaceholder')}
        maxLength={MAX_TYPED_LENGTH}
        onChangeText={setTypedText}
        error={visibleErrors.reason}
      />
    </ConfirmDialog>
  );
}
