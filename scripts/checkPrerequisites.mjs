import {assertPostgresAvailable} from '../dev/backend/database.mjs';
import {assertServerInstalled} from '../dev/backend/serverProcess.mjs';
import {findChromium} from '../e2e/utils/chromium.mjs';
import {runCommand} from './setupError.mjs';

runCommand(async () => {
  assertServerInstalled();
  await assertPostgresAvailable();
  findChromium();
});
