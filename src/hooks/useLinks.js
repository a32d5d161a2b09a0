import {useTranslation} from 'react-i18next';
import {useServices} from '../services/useServices';
import {showFailureToast} from '../utils/toasts';

/** Opens the maps app or the dialer for an entity, and shows an error when no app handles the link. */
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
