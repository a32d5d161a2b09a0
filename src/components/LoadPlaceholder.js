import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSyncNow} from '../hooks/useSyncNow';
import {describeError} from '../utils/describeError';
import {isConnectionError} from '../utils/errors';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {CircleAlertIcon, RefreshIcon, ServerOffIcon} from './icons';
import {Skeleton} from './Skeleton';

function LoadError({error, isCompact}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sync = useSyncNow();
  const {message, action} = describeError(error);
  const content = isConnectionError(error)
    ? {
        icon: ServerOffIcon,
        title: t('common.unreachableTitle'),
        message: t('common.unreachableMessage'),
      }
    : {icon: CircleAlertIcon, title: t('common.loadFailedTitle'), message};
  return (
    <EmptyState tone="danger" isCompact={isCompact} {...content}>
      {action === 'goBack' && navigation.canGoBack() ? (
        <Button label={t('common.goBack')} onPress={navigation.goBack} />
      ) : (
        <Button
          label={t('common.tryAgain')}
          icon={RefreshIcon}
          isLoading={sync.isRunning}
          onPress={sync.runAction}
        />
      )}
    </EmptyState>
  );
}

/** Stands in for data that is not loaded: a skeleton, or the error with its action. */
export function LoadPlaceholder({error, isCompact}) {
  return error ? (
    <LoadError error={error} isCompact={isCompact} />
  ) : (
    <Skeleton cardCount={isCompact ? 2 : 4} />
  );
}
