import {Argument, InvalidArgumentError} from 'commander';
import {z} from 'zod';
import {callService} from './callService.js';

// The job service loads sharp, which would slow the start of every other command.
function loadServices() {
  return import('../refusedJobs.js');
}

function parseJobId(text) {
  if (!z.guid().safeParse(text).success) {
    throw new InvalidArgumentError(
      'Expected an id from "export refused-jobs".',
    );
  }
  return text;
}

function createIdArgument() {
  return new Argument('<id>', 'from "export refused-jobs"').argParser(
    parseJobId,
  );
}

export function addRefusedJobCommands(program) {
  const refusedJobCommand = program
    .command('refused-job')
    .description('accept or dismiss a job that the server refused');

  refusedJobCommand
    .command('accept')
    .description(
      'store a cleaning on a new request of the crew that recorded it',
    )
    .addArgument(createIdArgument())
    .action(async id => {
      const {acceptRefusedJob} = await loadServices();
      const request = await callService(acceptRefusedJob, {id});
      console.log(
        `Job ${id} is on request ${request.externalReference} of driver ${request.driverUsername}. Ask the crew to press Retry, which sends its photos.`,
      );
    });

  refusedJobCommand
    .command('dismiss')
    .description('remove a job from the refused-jobs report without storing it')
    .addArgument(createIdArgument())
    .argument('<reason>', 'recorded in the audit log')
    .action(async (id, reason) => {
      const {dismissRefusedJob} = await loadServices();
      await callService(dismissRefusedJob, {id, reason});
      console.log(`Job ${id} is dismissed. Ask the crew to discard it.`);
    });
}
