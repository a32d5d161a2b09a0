import {ApiError} from '../../errors.js';

export const MAX_ROW_COUNT = 200000;
export const MAX_CSV_SIZE_MB = 50;
// An .xlsx file is compressed to about a fifth of its content.
export const MAX_XLSX_SIZE_MB = 10;

export function assertRowCount(rowCount) {
  if (rowCount > MAX_ROW_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `The import has more than ${MAX_ROW_COUNT} rows; split it into smaller imports`,
    );
  }
}
