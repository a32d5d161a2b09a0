import {cancelRequest, reassignRequest, reopenRequest} from '../requests.js';
import {callService} from './callService.js';

async function runRequestAction(service, parameters) {
  const request = await callService(service, parameters);
  console.log(
    `Request ${request.externalReference}: status ${request.status}, driver ${request.driverUsername}`,
  );
}

export function addRequestCommands(program) {
  const requestCommand = program
    .command('request')
    .description('cancel, reassign or reopen a request');

  requestCommand
    .command('cancel <externalReference>')
    .description('cancel a request that has no cleaned job')
    .action(externalReference =>
      runRequestAction(cancelRequest, {externalReference}),
    );

  requestCommand
    .command('reassign <externalReference> <driverUsername>')
    .description('assign an open request to another driver')
    .action((externalReference, driverUsername) =>
      runRequestAction(reassignRequest, {externalReference, driverUsername}),
    );

  requestCommand
    .command('reopen <externalReference>')
    .description('undo a cancellation')
    .action(externalReference =>
      runRequestAction(reopenRequest, {externalReference}),
    );
}
