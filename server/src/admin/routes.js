import {Router} from 'express';
import {ApiError} from '../errors.js';
import {findActiveApiKey} from './apiKeys.js';
import {writeExport} from './exports/service.js';
import {importRows} from './imports/service.js';
import {cancelRequest, reassignRequest, reopenRequest} from './requests.js';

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

  function getCallOptions(req) {
    return {
      ...req.params,
      apiKeyId: req.apiKey.id,
      timeZone: config.timeZone,
      now: new Date(),
    };
  }

  router.post('/imports/:resource', async (req, res) => {
    const {rows, dryRun, skipInvalid, dateOrder} = req.body;
    const options = {...getCallOptions(req), dryRun, skipInvalid, dateOrder};
    res.json(await importRows(db, {...options, rows}));
  });

  router.get('/exports/:resource', async (req, res) => {
    const {from, to, days} = req.query;
    await writeExport(db, {...getCallOptions(req), from, to, days}, () =>
      res.attachment(`${req.params.resource}.csv`),
    ).catch(ignoreClientAbort);
  });

  router.post('/requests/:externalReference/cancel', async (req, res) => {
    res.json(await cancelRequest(db, getCallOptions(req)));
  });

  router.post('/requests/:externalReference/reassign', async (req, res) => {
    const {driverUsername} = req.body;
    res.json(
      await reassignRequest(db, {...getCallOptions(req), driverUsername}),
    );
  });

  router.post('/requests/:externalReference/reopen', async (req, res) => {
    res.json(await reopenRequest(db, getCallOptions(req)));
  });

  return router;
}
