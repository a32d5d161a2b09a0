import {Router} from 'express';
import {ApiError} from '../../errors.js';
import {requireRecord} from '../../validation.js';
import {uploadPhoto} from './service.js';
import {
  assertValidSignature,
  signPhoto,
  URL_PERIOD_SECONDS,
} from './signedUrls.js';
import {readPhotoFile} from './storage.js';

export function createPhotoRouter({db, config}) {
  const router = Router();
  const {photoDirectory, urlSigningSecret} = config;

  router.post('/', async (req, res) => {
    const file = req.files?.find(({fieldname}) => fieldname === 'file');
    if (!file) {
      throw new ApiError('invalid_request', 'file must be a file part');
    }
    const {record, isCreated} = await uploadPhoto(db, {
      user: req.user,
      photoId: req.body.id,
      content: file.buffer,
      photoDirectory,
      now: new Date(),
    });
    res.status(isCreated ? 201 : 200).json(signPhoto(record, urlSigningSecret));
  });

  router.get('/:id/:size', async (req, res) => {
    const {id: photoId, size} = req.params;
    const {expires, signature} = req.query;
    assertValidSignature(
      {photoId, expires, signature},
      urlSigningSecret,
      new Date(),
    );
    const content = await readPhotoFile(photoDirectory, photoId, size);
    requireRecord(content, 'The file of photo', photoId);
    res
      .set('Cache-Control', `private, max-age=${URL_PERIOD_SECONDS}, immutable`)
      .type('jpeg')
      .send(content);
  });

  return router;
}
