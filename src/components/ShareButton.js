import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {shareDocument} from '../store/thunks/documents';
import {showErrorToast} from '../utils/toasts';
import {Button} from './Button';
import {ShareIcon} from './icons';

/**
 * Downloads a PDF and opens the phone's share sheet.
 *
 * @param {{documentType: 'manifest' | 'serviceRecord' | 'invoice' | 'inspectionReport', recordId: string, fileName: string}} props
 */
export function ShareButton({
  documentType,
  recordId,
  fileName,
  ...buttonProps
}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const sharing = useAsyncAction(
    () => dispatch(shareDocument({documentType, recordId, fileName})),
    {onError: showErrorToast},
  );
  return (
    <Button
      variant="secondary"
      icon={ShareIcon}
      label={t(`share.${documentType}`)}
      isLoading={sharing.isRunning}
      onPress={sharing.runAction}
      {...buttonProps}
    />
  );
}
