import {readFile} from 'node:fs/promises';
import {expect, test} from 'vitest';
import {entities} from '../../src/db/schema/index.js';
import {generateToken} from '../../src/modules/auth/tokens.js';
import {createInspector} from '../support/actors.js';
import {arrangeLoad, arrangeRequest} from '../support/scenarios.js';
import {setUpBackOffice, setUpInputFiles} from './support.js';

const backOffice = await setUpBackOffice();
const {runCli, runCommand, listRows, signIn, createClient} = backOffice;
const writeInputFile = await setUpInputFiles();

test('imports a Windows file with mapped columns and ends with the counts', async () => {
  const lines = [
    'Registry;;;',
    'License #;DBA Name;Latitude;Longitude',
    '0412;Café ;40,41;-3,7',
    '0413;;;',
  ];
  const filePath = await writeInputFile(
    Buffer.from(lines.join('\r\n'), 'latin1'),
  );

  const result = await runCli([
    'import',
    'entities',
    filePath,
    '--column-map=licenceNo=License #',
    '--column-map=name=DBA Name',
    '--encoding=windows-1252',
    '--skip-invalid',
  ]);

  expect(result).toEqual({
    exitCode: 0,
    stdout: '1 created, 0 updated, 0 unchanged, 1 skipped\n',
    stderr: 'skipped: row 4, column name: A value is required\n',
  });
  expect(await listRows(entities)).toMatchObject([
    {licenceNo: '0412', name: 'Café', lat: 40.41, lng: -3.7},
  ]);
});

test('exits with 1 and names every invalid row, as a range after 20 with one cause', async () => {
  const filePath = await writeInputFile(
    `licenceNo,name,active\n${'1,Grill,maybe\n'.repeat(25)}`,
  );

  const {exitCode, stderr} = await runCli(['import', 'entities', filePath]);

  expect(exitCode).toBe(1);
  expect(stderr.split('\n').slice(19)).toEqual([
    'error: row 21, column active, value "maybe": Expected yes or no',
    'error: likewise in rows 22-26',
    'error: Nothing was imported; invalid rows: 25 of 25',
    '',
  ]);
});

test('prints the template of an import without a database', async () => {
  const {stdout} = await runCli(['template', 'tankers'], {
    env: {DATABASE_URL: ''},
  });

  expect(stdout).toBe('\ufeffplate,companyCode,capacityL,nfcTagId\r\n');
});

test('writes an export to the --output file', async () => {
  const {jobs} = await arrangeLoad(backOffice, {volumes: [400]});
  const outputPath = await writeInputFile('');

  await runCli([
    'export',
    'undischarged-waste',
    '--days=0',
    '--output',
    outputPath,
  ]);

  expect(await readFile(outputPath, 'utf8')).toContain(jobs[0].id);
});

test('keeps the existing --output file when the export fails', async () => {
  const outputPath = await writeInputFile('previous');

  const {stderr} = await runCli([
    'export',
    'jobs',
    '--from=2026-02-30',
    '--output',
    outputPath,
  ]);

  expect(stderr).toMatch('"2026-02-30" is invalid');
  expect(await readFile(outputPath, 'utf8')).toBe('previous');
});

test('sets a password from standard input without its line end', async () => {
  const {username} = await createInspector(backOffice);
  const password = generateToken();

  await runCli(['user', 'set-password', username], {input: `${password}\r\n`});

  expect((await signIn(username, password)).status).toBe(200);
});

test('prints the status of a cancelled request', async () => {
  const {request} = await arrangeRequest(backOffice);

  const {stdout} = await runCli([
    'request',
    'cancel',
    request.externalReference,
  ]);

  expect(stdout).toMatch('status cancelled');
});

test('prints an API key that opens the /admin routes', async () => {
  const {stdout} = await runCli(['api-key', 'create', 'erp']);

  const response = await createClient()
    .get('/admin/exports/jobs')
    .set('X-API-Key', stdout.trim());

  expect(response.status).toBe(200);
});

test('names a missing setting without a stack trace', async () => {
  const result = await runCli(['api-key', 'list'], {env: {TIME_ZONE: ''}});

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: 'error: TIME_ZONE is not set\n',
  });
});

test.each(['--dry-run', '--date-order=dmy'])(
  'refuses to import when npm has consumed %s',
  async option => {
    const filePath = await writeInputFile('licenceNo,name\n1,Grill\n');

    const {stderr} = await runCommand('npm', [
      'run',
      'admin',
      'import',
      'entities',
      filePath,
      option,
    ]);

    expect(stderr).toMatch('Put "--" before the command');
    expect(await listRows(entities)).toEqual([]);
  },
);

test('accepts an option that follows "--" in an npm command', async () => {
  const filePath = await writeInputFile('licenceNo,name\n1,Grill\n');

  const {stdout} = await runCommand('npm', [
    'run',
    'admin',
    '--',
    'import',
    'entities',
    filePath,
    '--dry-run',
  ]);

  expect(stdout).toMatch('Dry run: nothing was written.');
});

test('names the source of a job id when the id is malformed', async () => {
  const {stderr} = await runCli(['refused-job', 'accept', 'SR-1']);

  expect(stderr).toMatch('Expected an id from "export refused-jobs"');
});

test('refuses to export when npm has consumed --to', async () => {
  const {stderr} = await runCommand('npm', [
    'run',
    'admin',
    'export',
    'jobs',
    '--to=2026-03-31',
  ]);

  expect(stderr).toMatch('npm read --to as its own option');
});
