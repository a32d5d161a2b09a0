import {
  deactivateUser,
  reactivateUser,
  setUserPassword,
  signOutUser,
} from '../users.js';
import {callService} from './callService.js';
import {readPassword} from './readPassword.js';

export function addUserCommands(program) {
  const userCommand = program
    .command('user')
    .description('set a password, deactivate, reactivate or sign out');

  userCommand
    .command('set-password <username>')
    .description(
      'read a password from a prompt or standard input, and sign the user out everywhere',
    )
    .action(async username => {
      const password = await readPassword();
      await callService(setUserPassword, {username, password});
      console.log(`User ${username} has a new password and is signed out.`);
    });

  userCommand
    .command('deactivate <username>')
    .description('block sign-in and sign the user out everywhere')
    .action(async username => {
      const {openReferences} = await callService(deactivateUser, {username});
      console.log(`User ${username} is deactivated and signed out.`);
      if (openReferences.length > 0) {
        console.log(`Open requests to reassign: ${openReferences.join(', ')}`);
      }
    });

  userCommand
    .command('reactivate <username>')
    .description('allow sign-in again')
    .action(async username => {
      await callService(reactivateUser, {username});
      console.log(`User ${username} is active.`);
    });

  userCommand
    .command('sign-out <username>')
    .description('sign the user out everywhere')
    .action(async username => {
      await callService(signOutUser, {username});
      console.log(`User ${username} is signed out.`);
    });
}
