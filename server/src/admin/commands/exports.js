import {Argument, InvalidArgumentError} from 'commander';
import {DEFAULT_UNDISCHARGED_DAYS} from '../exports/jobs.js';
import {EXPORT_DEFINITIONS, writeExport} from '../exports/service.js';
import {callService} from './callService.js';
import {createOutputOption, writeOutput} from './files.js';

// openapi.yaml declares the same maximum.
const MAX_DAYS = 3650;

function parseDays(text) {
  if (!/^\d+$/.test(text) || Number(text) > MAX_DAYS) {
    throw new InvalidArgumentError(
      `Expected an integer from 0 to ${MAX_DAYS}.`,
    );
  }
  return Number(text);
}

function formatHelp() {
  const lines = Object.entries(EXPORT_DEFINITIONS).map(
    ([resource, {description}]) => `  ${resource.padEnd(19)} ${description}`,
  );
  return `
Resources:
${lines.join('\n')}

Example:
  npm run admin -- export invoices --from 2026-03-01 --to 2026-03-31 -o march.csv`;
}

function runExport(resource, {output, ...options}) {
  return writeOutput(output, openOutput =>
    callService(writeExport, {...options, resource}, openOutput),
  );
}

export function addExportCommands(program) {
  program
    .command('export')
    .description('write records, refused jobs or a report as CSV')
    .addArgument(
      new Argument('<resource>').choices(Object.keys(EXPORT_DEFINITIONS)),
    )
    .option('--from <date>', 'first day, as YYYY-MM-DD in TIME_ZONE')
    .option('--to <date>', 'last day, as YYYY-MM-DD in TIME_ZONE')
    .option(
      '--days <count>',
      `minimum age for undischarged-waste (default: ${DEFAULT_UNDISCHARGED_DAYS})`,
      parseDays,
    )
    .addOption(createOutputOption())
    .addHelpText('after', formatHelp)
    .action(runExport);
}
