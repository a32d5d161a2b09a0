import {createFakeServices} from '../../dev/fakes';
import {startAppProcess} from '../utils/appProcess';

async function createPhoneWithPhoto(fileName) {
  const {services, controls} = createFakeServices();
  const sourceUri = await services.gallery.pickPhoto();
  await services.photoFiles.storePhoto(sourceUri, fileName);
  return {photoFiles: services.photoFiles, controls, sourceUri};
}

test('rejects reading a value over 2 MB, as Android does', async () => {
  const {storage} = createFakeServices().services;

  await storage.setItem('cache', 'é'.repeat(1024 * 1024 + 1));

  await expect(storage.getItem('cache')).rejects.toThrow('Row too big');
});

test('ignores a write from a killed app process', async () => {
  const fakes = createFakeServices();
  const {services, killProcess} = startAppProcess(fakes);
  await services.storage.setItem('queue', 'before');

  killProcess();
  services.storage.setItem('queue', 'after');

  await expect(fakes.services.storage.getItem('queue')).resolves.toBe('before');
});

test('rejects storing a photo when the file exists, as iOS does', async () => {
  const {photoFiles, sourceUri} = await createPhoneWithPhoto('a.jpg');

  await expect(photoFiles.storePhoto(sourceUri, 'a.jpg')).rejects.toThrow(
    'EEXIST',
  );
});

test('serves a photo only at its new URI after the document directory moves', async () => {
  const {photoFiles, controls} = await createPhoneWithPhoto('a.jpg');
  const previousUri = photoFiles.getPhotoUri('a.jpg');

  controls.photoFiles.moveDocumentDirectory();

  await expect(fetch(previousUri)).rejects.toThrow('fetch failed');
  await expect(fetch(photoFiles.getPhotoUri('a.jpg'))).resolves.toHaveProperty(
    'ok',
    true,
  );
});

test.each(['deleteFile', 'truncateFile'])(
  'creates no upload part after %s',
  async controlName => {
    const {photoFiles, controls} = await createPhoneWithPhoto('a.jpg');

    controls.photoFiles[controlName]('a.jpg');

    await expect(photoFiles.createUploadPart('a.jpg')).resolves.toBeNull();
  },
);
