import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '../../components/Button';
import {RefreshIcon} from '../../components/icons';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {retryEntry} from '../../store/thunks/queue';

export function RetryEntryButton({entry, ...buttonProps}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const retry = useAsyncAction(() => dispatch(retryEntry(entry.id)));
  return (
    <Button
      isFlexible
      icon={RefreshIcon}
      label={t('sync.retry')}
      isLoading={retry.isRunning}
      onPress={retry.runAction}
      {...buttonProps}
    />
  );
}
