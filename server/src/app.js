import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import {createAdminRouter, requireApiKey} from './admin/routes.js';
import {MAX_ADMIN_BODY_BYTES, MAX_JSON_BODY_BYTES} from './limits.js';
import {logRequests} from './logger.js';
import {enforceContract} from './middleware/contract.js';
import {handleError} from './middleware/errorHandler.js';
import {parseJson, refuseNulInUrl} from './middleware/input.js';
import {loadSession} from './middleware/session.js';
import {createAuthRouter} from './modules/auth/routes.js';
import {createDocumentRouter} from './modules/documents/routes.js';
import {createHealthRouter} from './modules/health/routes.js';
import {createInspectionRouter} from './modules/inspections/routes.js';
import {createInvoiceRouter} from './modules/invoices/routes.js';
import {createPhotoRouter} from './modules/photos/routes.js';
import {createPlantRouter} from './modules/plants/routes.js';
import {createPushRouter} from './modules/push/routes.js';
import {createRegistryRouter} from './modules/registry/routes.js';
import {createRequestRouter} from './modules/requests/routes.js';
import {createTariffRouter} from './modules/tariffs/routes.js';
import {createTicketRouter} from './modules/tickets/routes.js';
import {createTrapJobRouter} from './modules/trapJobs/routes.js';

function disableCaching(req, res, next) {
  res.set('Cache-Control', 'no-store');
  next();
}

export function createApp({
  db,
  config,
  logger,
  pushListener,
  validateResponses = false,
}) {
  const app = express();
  app.set('etag', false);

  app.use(logRequests(logger), helmet(), compression(), disableCaching);
  app.use(refuseNulInUrl);
  // The larger body is read only after the key has been accepted.
  app.use('/admin', requireApiKey(db), parseJson(MAX_ADMIN_BODY_BYTES));
  app.use(loadSession(db), parseJson(MAX_JSON_BODY_BYTES));
  app.use(enforceContract({validateResponses}));

  app.use('/requests', createRequestRouter({db, config}));
  app.use('/trap-jobs', createTrapJobRouter({db, config}));
  app.use('/photos', createPhotoRouter({db, config}));
  app.use('/plants', createPlantRouter({db}));
  app.use('/tickets', createTicketRouter({db, config}));
  app.use('/tariffs', createTariffRouter({db, config}));
  app.use('/invoices', createInvoiceRouter({db, config}));
  app.use('/inspections', createInspectionRouter({db, config}));
  app.use('/push-messages', createPushRouter({db, pushListener}));
  app.use('/auth', createAuthRouter({db}));
  app.use('/health', createHealthRouter({db}));
  app.use('/admin', createAdminRouter({db, config}));
  app.use(createRegistryRouter({db}));
  app.use(createDocumentRouter({db, config}));

  app.use(handleError);
  return app;
}
