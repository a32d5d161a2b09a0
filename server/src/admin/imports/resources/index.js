import {companyImport} from './companies.js';
import {entityImport} from './entities.js';
import {requestImport} from './requests.js';
import {tankerImport} from './tankers.js';
import {tariffImport} from './tariffs.js';
import {trapImport} from './traps.js';
import {userImport} from './users.js';

/**
 * The columns and rules of one import. Its functions are called in the order
 * listed here; resolveValues and buildFields throw CellError for an invalid row.
 *
 * @typedef {object} ImportDefinition
 * @property {object} table
 * @property {string} recordName The prefix of its audit actions.
 * @property {Record<string, import('../columnTypes.js').ColumnType>} columns
 * @property {string[]} keyColumns
 * @property {string[]} requiredColumns
 * @property {object} [defaultValues] The values of a new record's empty columns.
 * @property {object} [updateOverrides] SQL expressions for updated fields.
 * @property {Function} [normalizeValues] `(values)`: returns a row's values in
 * the form in which repeated rows are compared.
 * @property {Function} loadContext `(tx, rows, options)`: returns `storedRecords`,
 * which have the import's columns and `id`, and the lookups of the later steps.
 * @property {Function} [resolveValues] `({values, stored, addWarning}, context)`:
 * returns the values to apply, without those that would undo later work.
 * @property {Function} [indexRecords] `(records)`: returns lookups of the records
 * as the import leaves them, which are added to the context.
 * @property {Function} buildFields `(change, context)`: returns the table's fields.
 * @property {Function} [prepareChanges] `(changes)`: returns the changes to write.
 * @property {Function} [beforeWrite] `(tx, changes)`
 * @property {Function} [afterWrite] `(tx, changes, context)`
 */

/**
 * In dependency order: an import refers only to those before it.
 *
 * @type {Record<string, ImportDefinition>}
 */
export const IMPORT_DEFINITIONS = {
  companies: companyImport,
  tankers: tankerImport,
  users: userImport,
  entities: entityImport,
  traps: trapImport,
  tariffs: tariffImport,
  requests: requestImport,
};
