import {Router} from 'express';
import {listEntities, listTraps} from './service.js';

export function createRegistryRouter({db}) {
  const router = Router();

  router.get('/entities', async (req, res) => {
    res.json(await listEntities(db, {query: req.query}));
  });

  router.get('/traps', async (req, res) => {
    res.json(await listTraps(db, {query: req.query, now: new Date()}));
  });

  return router;
}
