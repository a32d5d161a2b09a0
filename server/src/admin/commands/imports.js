import {Argument, InvalidArgumentError, Option} from 'commander';
import {writeCsv} from '../exports/service.js';
import {readImportFile} from '../imports/files/index.js';
import {
  MAX_CSV_SIZE_MB,
  MAX_ROW_COUNT,
  MAX_XLSX_SIZE_MB,
} from '../imports/limits.js';
import {IMPORT_DEFINITIONS} from '../imports/resources/index.js';
import {importSourceRows} from '../imports/service.js';
import {callService} from './callService.js';
import {createOutputOption, resolveUserPath, writeOutput} from './files.js';
import {printRowMessages} from './rowMessages.js';

const MIN_PROGRESS_ROW_COUNT = 10000;

function parseColumnMapping(mapping, columnMap) {
  const match = /^\s*(\w+)\s*=\s*(\S.*)$/.exec(mapping);
  if (!match) {
    throw new InvalidArgumentError('Expected column="Header".');
  }
  const [, column, header] = match;
  return {...columnMap, [column]: header};
}

function createResourceArgument() {
  return new Argument('<resource>').choices(Object.keys(IMPORT_DEFINITIONS));
}

function formatColumnHelp() {
  const lines = Object.entries(IMPORT_DEFINITIONS).map(
    ([resource, {columns, keyColumns, requiredColumns}]) => {
      const otherColumns = Object.keys(columns)
        .filter(column => !keyColumns.includes(column))
        .map(column =>
          requiredColumns.includes(column) ? column : `${column}*`,
        );
      return `  ${resource.padEnd(10)} ${keyColumns.join(' + ')}, ${otherColumns.join(', ')}`;
    },
  );
  return `\nColumns, key first (* may be absent or empty). Import in this order:\n${lines.join('\n')}`;
}

function printProgress({writtenCount, totalCount}) {
  console.error(`Wrote ${writtenCount} of ${totalCount} records...`);
}

async function importFile(resource, filePath, options) {
  const {rows, ignoredHeaders} = await readImportFile(filePath, {
    ...options,
    resource,
  });
  if (ignoredHeaders.length > 0) {
    console.error(`Ignored columns: ${JSON.stringify(ignoredHeaders)}`);
  }
  const showsProgress = rows.length >= MIN_PROGRESS_ROW_COUNT;
  if (showsProgress) {
    console.error(`Checking ${rows.length} rows...`);
  }

  const result = await callService(
    (db, parameters) => importSourceRows(db, rows, parameters),
    {
      ...options,
      resource,
      onProgress: showsProgress ? printProgress : undefined,
    },
  );
  return {...result, rowCount: rows.length};
}

function printResult(result, {dryRun}) {
  const {createdCount, updatedCount, unchangedCount, skippedCount} = result;
  printRowMessages('warning', result.warnings);
  printRowMessages('skipped', result.errors);

  const repeatedCount =
    result.rowCount -
    createdCount -
    updatedCount -
    unchangedCount -
    skippedCount;
  if (repeatedCount > 0) {
    console.log(`Repeated rows counted once: ${repeatedCount}`);
  }
  if (dryRun) {
    console.log('Dry run: nothing was written.');
  }
  console.log(
    `${createdCount} created, ${updatedCount} updated, ${unchangedCount} unchanged, ${skippedCount} skipped`,
  );
}

async function runImport(resource, filePath, options) {
  try {
    printResult(await importFile(resource, filePath, options), options);
  } catch (error) {
    printRowMessages('error', error.details?.errors ?? []);
    throw error;
  }
}

function writeTemplate(resource, {output}) {
  const columns = Object.keys(IMPORT_DEFINITIONS[resource].columns);
  return writeOutput(output, openOutput => writeCsv([], columns, openOutput()));
}

export function addImportCommands(program) {
  program
    .command('import')
    .summary('create or update records from a CSV or .xlsx file')
    .description(
      'Create or update records by their key. One invalid row refuses the whole file, unless --skip-invalid is set. An absent column keeps its stored values.',
    )
    .addArgument(createResourceArgument())
    .argument(
      '<file>',
      'CSV (comma, semicolon or tab) or .xlsx',
      resolveUserPath,
    )
    .option(
      '--column-map <column=header>',
      'read a column from a differently named header (repeatable)',
      parseColumnMapping,
    )
    .option('--dry-run', 'check and count the rows without writing')
    .option('--skip-invalid', 'import the valid rows and report the others')
    .option('--encoding <name>', 'encoding of a CSV file', 'utf-8')
    .addOption(
      new Option(
        '--date-order <order>',
        'order of day and month, when no date in the file shows it',
      ).choices(['dmy', 'mdy']),
    )
    .option('--sheet <name>', 'worksheet, when several have the columns')
    .addHelpText('after', formatColumnHelp)
    .addHelpText(
      'after',
      `
Limits: ${MAX_ROW_COUNT} rows; ${MAX_CSV_SIZE_MB} MB of CSV or ${MAX_XLSX_SIZE_MB} MB of .xlsx.

Example:
  npm run admin -- import entities registry.csv --dry-run \\
    --column-map licenceNo="License #" --column-map name="DBA Name"`,
    )
    .action(runImport);

  program
    .command('template')
    .description("write a CSV file with an import's header row")
    .addArgument(createResourceArgument())
    .addOption(createOutputOption())
    .addHelpText('after', formatColumnHelp)
    .action(writeTemplate);
}
