import {Router} from 'express';
import {renderPdfInWorker} from './renderPool.js';
import {
  loadInspectionReport,
  loadInvoice,
  loadManifest,
  loadServiceRecord,
} from './service.js';

export function createDocumentRouter({db, config}) {
  const {timeZone, photoDirectory} = config;
  const router = Router();

  async function sendDocument(res, {template, fileName, data}) {
    const pdf = await renderPdfInWorker({
      template,
      data,
      timeZone,
      now: new Date(),
    });
    res.attachment(fileName).send(pdf);
  }

  router.get('/tickets/:id/manifest', async (req, res) => {
    const document = await loadManifest(db, {
      user: req.user,
      ticketId: req.params.id,
    });
    await sendDocument(res, document);
  });

  router.get('/requests/:id/service-record', async (req, res) => {
    const document = await loadServiceRecord(db, {
      user: req.user,
      requestId: req.params.id,
      photoDirectory,
      now: new Date(),
    });
    await sendDocument(res, document);
  });

  router.get('/invoices/:id/document', async (req, res) => {
    const document = await loadInvoice(db, {
      user: req.user,
      invoiceId: req.params.id,
    });
    await sendDocument(res, document);
  });

  router.get('/inspections/:id/report', async (req, res) => {
    const document = await loadInspectionReport(db, {
      inspectionId: req.params.id,
      photoDirectory,
      timeZone,
    });
    await sendDocument(res, document);
  });

  return router;
}
