import {Router} from 'express';
import {findPlants} from './queries.js';

export function createPlantRouter({db}) {
  return Router().get('/', async (req, res) => {
    res.json({items: await findPlants(db), nextCursor: null});
  });
}
