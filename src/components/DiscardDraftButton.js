import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useScreenExit} from '../hooks/useScreenExit';
import {discardDraft} from '../store/thunks/drafts';
import {Button} from './Button';
import {ConfirmDialog} from './ConfirmDialog';
import {TrashIcon} from './icons';

/** Discards a form's draft after a confirmation and closes the form. */
export function DiscardDraftButton({draftKey}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {goBack} = useScreenExit();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm() {
    await dispatch(discardDraft(draftKey));
    goBack();
  }

  return (
    <>
      <Button
        variant="dangerText"
        icon={TrashIcon}
        label={t('drafts.discard')}
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('drafts.discardTitle')}
          message={t('drafts.discardMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={handleConfirm}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
