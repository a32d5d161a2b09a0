import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {CameraOffIcon, RefreshIcon} from './icons';

/** Explains why the camera cannot be used. `children` offers the way to continue without it. */
export function CameraUnavailable({cameraAccess, reason, children}) {
  const {t} = useTranslation();
  const {status, isRefused, requestAccess} = cameraAccess.permission;
  return (
    <EmptyState
      icon={CameraOffIcon}
      tone="warning"
      title={isRefused ? t('camera.accessOff') : t('camera.unavailable')}
      message={reason}>
      {isRefused && (
        <Button
          label={
            status === 'blocked' ? t('common.openSettings') : t('camera.allow')
          }
          onPress={requestAccess}
        />
      )}
      {status === 'granted' && (
        <Button
          label={t('common.tryAgain')}
          icon={RefreshIcon}
          onPress={cameraAccess.clearFailure}
        />
      )}
      {children}
    </EmptyState>
  );
}
