import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setUpEnvironment} from './utils/setUpEnvironment.mjs';

const {openPhone} = await setUpEnvironment();

test("shows the driver's requests after a reload with no second sign-in", async () => {
  const page = await openPhone({username: 'driver'});
  await page.getByText('Cedar Bakery').waitFor();

  await page.reload();

  await page.getByText('Cedar Bakery').waitFor();
  assert.equal(await page.getByLabel('User name').count(), 0);
});
