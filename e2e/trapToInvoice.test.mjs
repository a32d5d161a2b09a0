import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, afterEach, test} from 'node:test';
import {promisify} from 'node:util';
import {resolveProjectPath} from '../scripts/paths.js';
import {startEnvironment} from './utils/environment.mjs';
import {createPhoneUser} from './utils/phoneUser.mjs';

const {server, openPhone, closePhones, stop} = await startEnvironment();
const csvDirectory = await mkdtemp(path.join(tmpdir(), 'trapline-csv-'));
afterEach(closePhones);
after(() => Promise.all([stop(), rm(csvDirectory, {recursive: true})]));

const CSV_LINES_BY_RESOURCE = {
  companies: [
    'code,name,type',
    'SWIFT,Swift Drains,collector',
    'RIVER,Riverside Recycling,plant',
  ],
  tankers: ['plate,companyCode,capacityL', 'K 48213,SWIFT,5000'],
  users: [
    'username,name,role,companyCode,tankerPlate,password',
    `driver,Dana Driver,driver,SWIFT,K 48213,${server.password}`,
    `operator,Olga Operator,operator,RIVER,,${server.password}`,
  ],
  entities: ['licenceNo,name,area', '1001,Lantern Noodle Bar,Old Town'],
  traps: [
    'licenceNo,label,capacityL,cleaningIntervalDays',
    '1001,Main kitchen,750,30',
    '1001,Dishwash area,500,30',
  ],
  tariffs: ['grade,validFrom,ratePerM3,currency', 'A,2020-01-01,125.00,AED'],
  requests: [
    'externalReference,licenceNo,driverUsername,scheduledAt',
    `REQ-1,1001,driver,${new Date().toISOString()}`,
  ],
};

async function importCsvFiles() {
  for (const [resource, lines] of Object.entries(CSV_LINES_BY_RESOURCE)) {
    const filePath = path.join(csvDirectory, `${resource}.csv`);
    await writeFile(filePath, lines.join('\n'));
    await promisify(execFile)(
      'npm',
      ['run', 'admin', '--', 'import', resource, filePath],
      {
        cwd: resolveProjectPath('server'),
        env: {
          ...process.env,
          DATABASE_URL: server.databaseUrl,
          TIME_ZONE: server.timeZone,
        },
      },
    );
  }
}

test('takes a load from sign-in to invoice on a database loaded only from CSV files', async () => {
  await importCsvFiles();

  const driver = createPhoneUser(await openPhone({username: 'driver'}));
  await driver.tapButton('Lantern Noodle Bar');
  await driver.tapButton('Start');
  await driver.cleanTrap('Main kitchen', '650');
  await driver.cleanTrap('Dishwash area', '400');
  await driver.tapTab('Discharge');
  await driver.tapButton('Submit for discharge');
  await driver.waitForText('Waiting for the operator');

  const operator = createPhoneUser(await openPhone({username: 'operator'}));
  await operator.fillField('Plate or ticket number', 'k48213');
  await operator.waitForText('Show all waiting');
  await operator.tapButton('1,050 L');
  await operator.fillField('Measured', '1001');
  await operator.selectOption('Waste grade', 'A');
  await operator.tapButton('Approve');
  await driver.waitForText('Ready to unload');
  await operator.tapButton('Mark discharged');
  await operator.tapButton('Issue invoice');

  await operator.waitForText('Issued');
  await operator.waitForText('AED 125.13');
  const operatorApi = await server.signIn('operator');
  const invoices = await operatorApi.listItems('/invoices');
  assert.deepEqual(
    invoices.map(({companyName, amount}) => ({companyName, amount})),
    [{companyName: 'Swift Drains', amount: '125.13'}],
  );
});
