import {isBlank} from '@trapline/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormErrors} from '../hooks/useFormErrors';
import {ChoiceChip} from './ChoiceChip';
import {ConfirmDialog} from './ConfirmDialog';
import {Row} from './Layout';
import {TextField} from './TextField';

/** Asks for the required reason of an action, as a preset or free text, and passes it to `onConfirm`. */
export function ReasonDialog({presets, onConfirm, ...dialogProps}) {
  const {t} = useTranslation();
  const [reason, setReason] = useState('');
  const {visibleErrors, submitCount, validateForm} = useFormErrors({
    reason: isBlank(reason) && t('errors.reason_required'),
  });

  // A preset replaces another preset and keeps whatever the user typed.
  function applyPreset(preset) {
    const typedText = presets
      .reduce((text, other) => text.replace(other, ''), reason)
      .replace(/^[.\s]+/, '');
    setReason(isBlank(typedText) ? preset : `${preset}. ${typedText}`);
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      hasInput
      submitCount={submitCount}
      validateForm={validateForm}
      onConfirm={() => onConfirm(reason.trim())}>
      <Row gap="sm" isWrapping role="radiogroup">
        {presets.map(preset => (
          <ChoiceChip
            key={preset}
            label={preset}
            isSelected={reason.startsWith(preset)}
            onPress={() => applyPreset(preset)}
          />
        ))}
      </Row>
      <TextField
        multiline
        label={t('common.reason')}
        placeholder={t('common.reasonPlaceholder')}
        value={reason}
        onChangeText={setReason}
        error={visibleErrors.reason}
      />
    </ConfirmDialog>
  );
}
