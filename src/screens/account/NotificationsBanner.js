import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {BellOffIcon} from '../../components/icons';
import {usePermission} from '../../hooks/usePermission';

/** Renders nothing unless notifications are refused. */
export function NotificationsBanner() {
  const {t} = useTranslation();
  const {status, isRefused, requestAccess} = usePermission('notifications');
  return (
    isRefused && (
      <Banner
        tone="info"
        icon={BellOffIcon}
        title={t(`notifications.${status}`)}
        message={t('notifications.reason')}
        onPress={requestAccess}
      />
    )
  );
}
