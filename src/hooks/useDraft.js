import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectDraft} from '../store/selectors/drafts';
import {saveDraftValues} from '../store/thunks/drafts';

/**
 * Binds a form to its draft. Nothing is stored until the first edit.
 *
 * @param {() => import('../store/slices/drafts').Draft} createInitialDraft
 */
export function useDraft(createInitialDraft) {
  const dispatch = useDispatch();
  // Keeping the last stored draft stops the form from emptying while it closes.
  const [draft, setDraft] = useState(createInitialDraft);
  const [storageError, setStorageError] = useState(null);
  const storedDraft = useSelector(state => selectDraft(state, draft.key));
  if (storedDraft && storedDraft !== draft) {
    setDraft(storedDraft);
  }

  function setValues(values) {
    dispatch(saveDraftValues(draft, values)).then(
      () => setStorageError(null),
      setStorageError,
    );
  }

  return {draft, isStored: storedDraft !== undefined, setValues, storageError};
}
