import {DrizzleQueryError} from 'drizzle-orm';

// The SQLSTATE classes connection exception, invalid authorization, invalid
// catalog name, transaction rollback, insufficient resources and operator
// intervention.
const UNAVAILABLE_SQLSTATE = /^(08|28|3D|40|53|57)[0-9A-Z]{3}$/;
const NETWORK_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
];
const CONNECTION_SYSCALLS = ['connect', 'getaddrinfo'];
// node-postgres gives these errors no code.
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect$/;

/** Returns the driver's error. Drizzle's wrapper holds the query's parameters. */
export function unwrapQueryError(error) {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns a message that is free of query parameters. */
export function describeError(error) {
  const cause = unwrapQueryError(error);
  // The AggregateError of a refused dual-stack connection has an empty message.
  return cause.message || cause.code;
}

export function isDatabaseUnavailable(error) {
  const {code, syscall, message} = unwrapQueryError(error);
  return (
    UNAVAILABLE_SQLSTATE.test(code) ||
    NETWORK_ERROR_CODES.includes(code) ||
    CONNECTION_SYSCALLS.includes(syscall) ||
    CONNECTION_ERROR_MESSAGE.test(message)
  );
}
