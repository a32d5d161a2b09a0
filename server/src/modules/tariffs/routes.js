import {Router} from 'express';
import {getLocalDate} from '../../time.js';
import {findTariffsInForce} from './queries.js';

export function createTariffRouter({db, config}) {
  return Router().get('/', async (req, res) => {
    const time = new Date(req.query.at ?? Date.now());
    const date = getLocalDate(time, config.timeZone);
    res.json({items: await findTariffsInForce(db, date), nextCursor: null});
  });
}
