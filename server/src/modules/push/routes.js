import {Router} from 'express';
import {pollPushMessages} from './service.js';

const POLL_TIMEOUT_MS = 25000;

export function createPushRouter({db, pushListener}) {
  return Router().get('/', async (req, res) => {
    const abortController = new AbortController();
    res.once('close', () => abortController.abort());
    const page = await pollPushMessages(db, {
      user: req.user,
      cursor: req.query.cursor,
      pushListener,
      timeoutMs: POLL_TIMEOUT_MS,
      signal: abortController.signal,
    });
    res.json(page);
  });
}
