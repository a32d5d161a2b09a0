import {reactivateEntity, reactivateTrap} from '../registry.js';
import {callService} from './callService.js';

export function addRegistryCommands(program) {
  program
    .command('entity')
    .description('reactivate an entity')
    .command('reactivate <licenceNo>')
    .description('reactivate an entity that an import deactivated')
    .action(async licenceNo => {
      await callService(reactivateEntity, {licenceNo});
      console.log(`Entity ${licenceNo} is active.`);
    });

  program
    .command('trap')
    .description('reactivate a trap')
    .command('reactivate <licenceNo> <label>')
    .description('reactivate a trap that an import deactivated')
    .action(async (licenceNo, label) => {
      await callService(reactivateTrap, {licenceNo, label});
      console.log(`Trap ${label} of entity ${licenceNo} is active.`);
    });
}
