import pino from 'pino';
import {pinoHttp} from 'pino-http';
import {describeError, unwrapQueryError} from './db/errors.js';

// Each serializer is an allowlist: headers hold tokens, query strings hold URL
// signatures, and query errors hold their parameters.
const serializers = {
  req: req => ({method: req.method, path: req.originalUrl.split('?')[0]}),
  res: res => ({
    statusCode: res.statusCode,
    errorCode: res.locals.errorCode,
    userId: res.req.user?.id,
  }),
  err: error => {
    const {name, code, stack} = unwrapQueryError(error);
    return {name, code, message: describeError(error), stack};
  },
};

/** Returns a logger that writes JSON lines to `destination`, or to stdout. */
export function createLogger(level, destination) {
  return pino({level, serializers}, destination);
}

export function logRequests(logger) {
  return pinoHttp({
    logger,
    serializers,
    wrapSerializers: false,
    customLogLevel: (req, res) => (res.statusCode >= 500 ? 'error' : 'info'),
  });
}
