import {Router} from 'express';
import {signJobPhotos} from '../photos/signedUrls.js';
import {getRequest, listRequests, startRequest} from './service.js';

export function createRequestRouter({db, config}) {
  const router = Router();
  const serializeRequest = request =>
    signJobPhotos(request, config.urlSigningSecret);

  router.get('/', async (req, res) => {
    const {items, nextCursor} = await listRequests(db, {
      user: req.user,
      query: req.query,
      now: new Date(),
    });
    res.json({items: items.map(serializeRequest), nextCursor});
  });

  router.get('/:id', async (req, res) => {
    const request = await getRequest(db, {
      user: req.user,
      requestId: req.params.id,
      now: new Date(),
    });
    res.json(serializeRequest(request));
  });

  router.patch('/:id', async (req, res) => {
    const request = await startRequest(db, {
      user: req.user,
      requestId: req.params.id,
      startedAt: req.body.startedAt,
      now: new Date(),
    });
    res.json(serializeRequest(request));
  });

  return router;
}
