import {calculateDiscrepancy, isBlank} from '@trapline/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormErrors} from '../../hooks/useFormErrors';
import {readLitresInput} from '../../utils/litresInput';

const EMPTY_VALUES = {measuredText: '', grade: null, note: ''};

/** Holds and validates the measured volume, grade and note of an approval or a correction. */
export function useMeasurementForm({declaredL}) {
  const {t} = useTranslation();
  const [values, setValues] = useState(EMPTY_VALUES);
  const {measuredText, grade, note} = values;
  const {litres: measuredL, error: measuredError} =
    readLitresInput(measuredText);
  const isFlagged =
    !measuredError && calculateDiscrepancy({declaredL, measuredL}).isFlagged;
  const formErrors = useFormErrors({
    measured: measuredError,
    grade: !grade && t('review.gradeRequired'),
    note: isFlagged && isBlank(note) && t('errors.note_required'),
  });

  return {
    ...formErrors,
    values,
    isFlagged,
    hasInput: measuredText !== '' || note !== '',
    body: {measuredL, grade, note: note.trim() || undefined},
    changeValues: changes => setValues(current => ({...current, ...changes})),
  };
}
