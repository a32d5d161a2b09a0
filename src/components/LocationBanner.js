import {useTranslation} from 'react-i18next';
import {Banner} from './Banner';
import {MapPinOffIcon} from './icons';

/** Explains why the app asks for location. Renders nothing unless access is refused. */
export function LocationBanner({permission, reason}) {
  const {t} = useTranslation();
  if (!permission.isRefused) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon={MapPinOffIcon}
      title={t(`location.${permission.status}`)}
      message={reason}
      onPress={permission.requestAccess}
    />
  );
}
