import {Router} from 'express';
import {signRecordPhotos} from '../photos/signedUrls.js';
import {correctTrapJob, createTrapJob, listTankerLoad} from './service.js';

export function createTrapJobRouter({db, config}) {
  const router = Router();
  const serializeJob = job => signRecordPhotos(job, config.urlSigningSecret);

  router.get('/', async (req, res) => {
    const {items, nextCursor} = await listTankerLoad(db, {
      user: req.user,
      query: req.query,
    });
    res.json({items: items.map(serializeJob), nextCursor});
  });

  router.post('/', async (req, res) => {
    const {record, isCreated} = await createTrapJob(db, {
      user: req.user,
      body: req.body,
      now: new Date(),
    });
    res.status(isCreated ? 201 : 200).json(serializeJob(record));
  });

  router.post('/:id/correct', async (req, res) => {
    const job = await correctTrapJob(db, {
      user: req.user,
      jobId: req.params.id,
      volumeL: req.body.volumeL,
      reason: req.body.reason,
      now: new Date(),
    });
    res.json(serializeJob(job));
  });

  return router;
}
