import {sql} from 'drizzle-orm';
import {Router} from 'express';

export function createHealthRouter({db}) {
  return Router().get('/', async (req, res) => {
    await db.execute(sql`select 1`);
    res.json({status: 'ok'});
  });
}
