import {runCommand} from '../scripts/setupError.mjs';
import {
  deleteDevDatabase,
  getDevSettings,
  prepareDevDatabase,
} from './backend/devDatabase.mjs';

runCommand(async () => {
  const settings = getDevSettings();
  await deleteDevDatabase(settings);
  await prepareDevDatabase(settings);
  console.log(
    'The demo data is reset. Press "Erase phone" in an open preview.',
  );
});
