import {ApiError} from '../../errors.js';

const MAX_VALUE_LENGTH = 200;

/** An invalid value in one row. The import adds the row number and the cell. */
export class CellError extends Error {
  name = 'CellError';

  /**
   * @param {string} message Never includes the cell, which may be a password.
   * @param {string} [column] Omitted by cell parsers, whose caller knows it.
   */
  constructor(message, column) {
    super(message);
    this.column = column;
  }
}

/**
 * Returns the result of `callback`. On a CellError, calls the optional `onError`
 * and returns undefined.
 */
export function catchCellError(callback, onError) {
  try {
    return callback();
  } catch (error) {
    if (!(error instanceof CellError)) {
      throw error;
    }
    onError?.(error);
    return undefined;
  }
}

/** Builds the ImportRowMessage of openapi.yaml. */
export function createRowMessage({rowNumber, cells}, column, message) {
  const cell = column === 'password' ? null : (cells[column] ?? null);
  return {
    rowNumber,
    column,
    value: cell === null ? null : String(cell).slice(0, MAX_VALUE_LENGTH),
    message,
  };
}

/** Builds the error for a file that cannot be read as a table. */
export function createFileError(message) {
  return new ApiError('invalid_import', message);
}
