import {useTranslation} from 'react-i18next';
import {useServices} from '../services/useServices';
import {showFailureToast} from '../utils/toasts';

/** Opens other apps for an entity, and says so when the phone has none for the job. */
export function useLinks(entity) {
  const {t} = useTranslation();
  const {links} = useServices();
  const {name, lat, lng, address, phone} = entity;
  return {
    canOpenDirections: lat !== null || Boolean(address),
    openDirections: () =>
      links
        .openDirections({name, lat, lng, address})
        .catch(() => showFailureToast(t('links.noMapsApp'))),
    openDialer: () =>
      links
        .openDialer(phone)
        .catch(() => showFailureToast(t('links.noDialer'), phone)),
  };
}
