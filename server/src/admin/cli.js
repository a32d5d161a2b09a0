import {Command} from 'commander';
import {
  describeError,
  isDatabaseUnavailable,
  unwrapQueryError,
} from '../db/errors.js';
import {addApiKeyCommands} from './commands/apiKeys.js';
import {addExportCommands} from './commands/exports.js';
import {addImportCommands} from './commands/imports.js';
import {assertOptionsForwarded} from './commands/npm.js';
import {addRefusedJobCommands} from './commands/refusedJobs.js';
import {addRegistryCommands} from './commands/registry.js';
import {addRequestCommands} from './commands/requests.js';
import {addUserCommands} from './commands/users.js';

const UNDEFINED_TABLE_SQLSTATE = '42P01';

function formatError(error) {
  const message = describeError(error);
  if (isDatabaseUnavailable(error)) {
    return `Cannot reach the database at DATABASE_URL: ${message}`;
  }
  if (unwrapQueryError(error).code === UNDEFINED_TABLE_SQLSTATE) {
    return `${message}; run "npm run db:migrate" first`;
  }
  return message;
}

const program = new Command('npm run admin --')
  .description('Trapline back office')
  .showHelpAfterError('Add --help for usage.')
  .addHelpText(
    'after',
    `
Environment:
  DATABASE_URL  postgres://user:password@host:port/database
  TIME_ZONE     IANA time zone of imported and exported times

Manual: docs/back-office.md`,
  );

addImportCommands(program);
addExportCommands(program);
addUserCommands(program);
addRequestCommands(program);
addRefusedJobCommands(program);
addRegistryCommands(program);
addApiKeyCommands(program);

// A reader such as `head` closes the pipe before the output ends.
process.stdout.on('error', error => {
  if (error.code === 'EPIPE') {
    process.exit();
  }
});

try {
  assertOptionsForwarded(program);
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${formatError(error)}`);
  process.exitCode = 1;
}
