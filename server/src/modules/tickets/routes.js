import {Router} from 'express';
import {getTicketCharge} from '../invoices/service.js';
import {signJobPhotos} from '../photos/signedUrls.js';
import {
  approveTicket,
  correctTicket,
  dischargeTicket,
  rejectTicket,
} from './review.js';
import {createTicket, getTicket, listTickets} from './service.js';

function getTicketContext(req) {
  return {user: req.user, ticketId: req.params.id, now: new Date()};
}

export function createTicketRouter({db, config}) {
  const router = Router();
  const serializeTicket = ticket =>
    signJobPhotos(ticket, config.urlSigningSecret);

  function createActionHandler(applyAction) {
    return async (req, res) => {
      const ticket = await applyAction(db, {
        ...req.body,
        ...getTicketContext(req),
      });
      res.json(serializeTicket(ticket));
    };
  }

  router.get('/', async (req, res) => {
    res.json(await listTickets(db, {user: req.user, query: req.query}));
  });

  router.post('/', async (req, res) => {
    const {record, isCreated} = await createTicket(db, {
      user: req.user,
      body: req.body,
      now: new Date(),
    });
    res.status(isCreated ? 201 : 200).json(serializeTicket(record));
  });

  router.get('/:id', async (req, res) => {
    res.json(serializeTicket(await getTicket(db, getTicketContext(req))));
  });

  router.get('/:id/charge', async (req, res) => {
    const {timeZone} = config;
    res.json(await getTicketCharge(db, {...getTicketContext(req), timeZone}));
  });

  router.post('/:id/approve', createActionHandler(approveTicket));
  router.post('/:id/reject', createActionHandler(rejectTicket));
  router.post('/:id/discharge', createActionHandler(dischargeTicket));
  router.post('/:id/correct', createActionHandler(correctTicket));

  return router;
}
