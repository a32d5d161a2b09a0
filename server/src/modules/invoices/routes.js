import {Router} from 'express';
import {
  getInvoice,
  issueInvoice,
  listInvoices,
  voidInvoice,
} from './service.js';

export function createInvoiceRouter({db, config}) {
  const router = Router();
  const {timeZone} = config;

  router.get('/', async (req, res) => {
    const {user, query} = req;
    res.json(await listInvoices(db, {user, query, timeZone, now: new Date()}));
  });

  router.post('/', async (req, res) => {
    const {record, isCreated} = await issueInvoice(db, {
      user: req.user,
      body: req.body,
      timeZone,
      now: new Date(),
    });
    res.status(isCreated ? 201 : 200).json(record);
  });

  router.get('/:id', async (req, res) => {
    res.json(await getInvoice(db, {user: req.user, invoiceId: req.params.id}));
  });

  router.post('/:id/void', async (req, res) => {
    const invoice = await voidInvoice(db, {
      user: req.user,
      invoiceId: req.params.id,
      reason: req.body.reason,
      now: new Date(),
    });
    res.json(invoice);
  });

  return router;
}
