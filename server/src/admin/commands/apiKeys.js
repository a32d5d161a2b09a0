import {createApiKey, listApiKeys, revokeApiKey} from '../apiKeys.js';
import {formatLocalTime} from '../localTime.js';
import {callService} from './callService.js';

async function printApiKeys(db, {timeZone}) {
  const apiKeys = await listApiKeys(db);
  for (const {name, createdAt, revokedAt} of apiKeys) {
    const state = revokedAt
      ? `revoked ${formatLocalTime(revokedAt, timeZone)}`
      : 'active';
    console.log(
      `${name}\tcreated ${formatLocalTime(createdAt, timeZone)}\t${state}`,
    );
  }
  if (apiKeys.length === 0) {
    console.error('There are no API keys.');
  }
}

export function addApiKeyCommands(program) {
  const apiKeyCommand = program
    .command('api-key')
    .description('create, list or revoke keys for the /admin routes');

  apiKeyCommand
    .command('create <name>')
    .description('create a key and print it once')
    .action(async name => {
      const key = await callService(createApiKey, {name});
      console.error('Send this key as X-API-Key. It is not shown again.');
      console.log(key);
    });

  apiKeyCommand
    .command('list')
    .description('list the name and state of each key')
    .action(() => callService(printApiKeys));

  apiKeyCommand
    .command('revoke <name>')
    .description('revoke a key with immediate effect')
    .action(async name => {
      await callService(revokeApiKey, {name});
      console.log(`API key ${name} is revoked.`);
    });
}
