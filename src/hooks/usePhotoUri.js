import {useServices} from '../services/useServices';

/**
 * Returns the image URI of a photo on the phone or on the server, or null when
 * the server has not received it.
 *
 * @param {import('../api/types').Photo | {fileName: string}} photo
 * @param {'url' | 'thumbnailUrl'} urlField
 */
export function usePhotoUri(photo, urlField) {
  const {config, photoFiles} = useServices();
  if (photo.fileName) {
    return photoFiles.getPhotoUri(photo.fileName);
  }
  return photo[urlField] && config.apiUrl + photo[urlField];
}
