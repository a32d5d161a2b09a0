import {Router} from 'express';
import {signRecordPhotos} from '../photos/signedUrls.js';
import {createInspection, getInspection, listInspections} from './service.js';

export function createInspectionRouter({db, config}) {
  const router = Router();
  const serializeInspection = inspection =>
    signRecordPhotos(inspection, config.urlSigningSecret);

  router.get('/', async (req, res) => {
    const {items, nextCursor} = await listInspections(db, {query: req.query});
    res.json({items: items.map(serializeInspection), nextCursor});
  });

  router.post('/', async (req, res) => {
    const {record, isCreated} = await createInspection(db, {
      user: req.user,
      body: req.body,
      timeZone: config.timeZone,
      now: new Date(),
    });
    res.status(isCreated ? 201 : 200).json(serializeInspection(record));
  });

  router.get('/:id', async (req, res) => {
    const inspection = await getInspection(db, {inspectionId: req.params.id});
    res.json(serializeInspection(inspection));
  });

  return router;
}
