import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {CircleAlertIcon, RefreshIcon} from './icons';
import {Screen} from './Screen';

/** @param {{cause: 'render' | 'storage', onRetry: () => void}} props */
export function RecoveryView({cause, onRetry}) {
  const {t} = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={CircleAlertIcon}
        tone="danger"
        title={t(`recovery.${cause}.title`)}
        message={t(`recovery.${cause}.message`)}>
        <Button
          label={t('common.tryAgain')}
          icon={RefreshIcon}
          onPress={onRetry}
        />
      </EmptyState>
    </Screen>
  );
}
