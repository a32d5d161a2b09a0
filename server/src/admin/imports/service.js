import {ApiError} from '../../errors.js';
import {runBackOfficeTransaction} from '../lock.js';
import {matchHeaders} from './headers.js';
import {assertRowCount} from './limits.js';
import {parseRows} from './parseRows.js';
import {planChanges} from './planChanges.js';
import {IMPORT_DEFINITIONS} from './resources/index.js';
import {writeChanges} from './writeChanges.js';

/**
 * @typedef {object} ImportOptions
 * @property {keyof typeof IMPORT_DEFINITIONS} resource
 * @property {string} timeZone The zone of a time that has no offset.
 * @property {Date} now
 * @property {string} [apiKeyId] The caller, for the audit log.
 * @property {boolean} [dryRun]
 * @property {boolean} [skipInvalid]
 * @property {'dmy' | 'mdy'} [dateOrder]
 * @property {(progress: {writtenCount: number, totalCount: number}) => void} [onProgress]
 *
 * @typedef {object} SourceRow
 * @property {number} rowNumber
 * @property {object} cells The unparsed cell of each column that is present.
 * @property {string} [layoutError] Why the cells cannot be assigned to columns.
 */

function countRows(messages) {
  return new Set(messages.map(({rowNumber}) => rowNumber)).size;
}

function summarizeChanges(changes, writtenChanges, errors) {
  const updatedCount = writtenChanges.filter(({stored}) => stored).length;
  return {
    createdCount: writtenChanges.length - updatedCount,
    updatedCount,
    unchangedCount: changes.length - writtenChanges.length,
    skippedCount: countRows(errors),
    errors,
    warnings: changes.flatMap(({warnings}) => warnings),
  };
}

/**
 * Creates or updates records by their key in one transaction, and returns the
 * counts, errors and warnings. Unless `skipInvalid` is set, an invalid row
 * throws `invalid_import` with `details.errors`, and nothing is written.
 *
 * @param {SourceRow[]} sourceRows
 * @param {ImportOptions} options
 */
export async function importSourceRows(db, sourceRows, options) {
  const {resource, dryRun, skipInvalid} = options;
  const definition = IMPORT_DEFINITIONS[resource];
  assertRowCount(sourceRows.length);
  const {rows, errors: cellErrors} = parseRows(definition, sourceRows, options);

  return runBackOfficeTransaction(db, async tx => {
    const context = await definition.loadContext(tx, rows, options);
    const plan = planChanges(definition, rows, {context, skipInvalid});
    const errors = cellErrors
      .concat(plan.errors)
      .sort((left, right) => left.rowNumber - right.rowNumber);
    if (errors.length > 0 && !skipInvalid) {
      throw new ApiError(
        'invalid_import',
        `Nothing was imported; invalid rows: ${countRows(errors)} of ${sourceRows.length}`,
        {errors},
      );
    }

    const writtenChanges = plan.changes.filter(({fields}) => fields);
    if (!dryRun) {
      await writeChanges(tx, definition, writtenChanges, {...options, context});
    }
    return summarizeChanges(plan.changes, writtenChanges, errors);
  });
}

/**
 * Imports JSON rows, numbered from 1. Their keys are matched like the headers
 * of a file. Returns the ImportResult of openapi.yaml.
 *
 * @param {ImportOptions & {rows: object[]}} parameters
 */
export async function importRows(db, {rows, ...options}) {
  const definition = IMPORT_DEFINITIONS[options.resource];
  const keys = new Set(rows.flatMap(row => Object.keys(row)));
  const columnByKey = new Map(
    [...keys].map(key => [key, ...matchHeaders(definition, [key]).keys()]),
  );
  const sourceRows = rows.map((row, index) => {
    const entries = Object.entries(row)
      .map(([key, cell]) => [columnByKey.get(key), cell])
      .filter(([column]) => column !== undefined);
    const cells = Object.fromEntries(entries);
    const hasRepeatedColumn = Object.keys(cells).length < entries.length;
    return {
      rowNumber: index + 1,
      cells,
      layoutError: hasRepeatedColumn
        ? 'Two keys of the row name the same column'
        : undefined,
    };
  });
  return {
    ...(await importSourceRows(db, sourceRows, options)),
    ignoredColumns: [...keys].filter(key => !columnByKey.get(key)),
  };
}
