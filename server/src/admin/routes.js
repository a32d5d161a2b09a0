import {Router} from 'express';
import pLimit from 'p-limit';
import {ApiError} from '../errors.js';
import {findActiveApiKey} from './apiKeys.js';
import {writeExport} from './exports/service.js';
import {importRows} from './imports/service.js';
import {acceptRefusedJob, dismissRefusedJob} from './refusedJobs.js';
import {cancelRequest, reassignRequest, reopenRequest} from './requests.js';

// A call holds a pool connection while it waits for the back-office lock or
// streams an export. Further calls wait without one, so the app keeps the rest.
const MAX_CONCURRENT_CALLS = 3;

/** Returns middleware that checks the X-API-Key header and sets `req.apiKey`. */
export function requireApiKey(db) {
  return async (req, res, next) => {
    const key = req.get('X-API-Key');
    const apiKey = key && (await findActiveApiKey(db, key));
    if (!apiKey) {
      throw new ApiError(
        'unauthenticated',
        'The X-API-Key header is missing, unknown or revoked',
      );
    }
    req.apiKey = apiKey;
    next();
  };
}

function ignoreClientAbort(error) {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
    throw error;
  }
}

/** Returns the routes under /admin. Mount them after `requireApiKey`. */
export function createAdminRouter({db, config}) {
  const router = Router();
  const limitConcurrency = pLimit(MAX_CONCURRENT_CALLS);

  function callService(req, service, parameters, ...rest) {
    return limitConcurrency(() =>
      service(
        db,
        {
          ...req.params,
          ...parameters,
          apiKeyId: req.apiKey.id,
          timeZone: config.timeZone,
          now: new Date(),
        },
        ...rest,
      ),
    );
  }

  router.post('/imports/:resource', async (req, res) => {
    const {rows, dryRun, skipInvalid, dateOrder} = req.body;
    const parameters = {rows, dryRun, skipInvalid, dateOrder};
    res.json(await callService(req, importRows, parameters));
  });

  router.get('/exports/:resource', async (req, res) => {
    const {from, to, days} = req.query;
    await callService(req, writeExport, {from, to, days}, () =>
      res.attachment(`${req.params.resource}.csv`),
    ).catch(ignoreClientAbort);
  });

  router.post('/requests/:externalReference/cancel', async (req, res) => {
    res.json(await callService(req, cancelRequest));
  });

  router.post('/requests/:externalReference/reassign', async (req, res) => {
    const {driverUsername} = req.body;
    res.json(await callService(req, reassignRequest, {driverUsername}));
  });

  router.post('/requests/:externalReference/reopen', async (req, res) => {
    res.json(await callService(req, reopenRequest));
  });

  router.post('/refused-jobs/:id/accept', async (req, res) => {
    res.json(await callService(req, acceptRefusedJob));
  });

  router.post('/refused-jobs/:id/dismiss', async (req, res) => {
    await callService(req, dismissRefusedJob, {reason: req.body.reason});
    res.status(204).end();
  });

  return router;
}
