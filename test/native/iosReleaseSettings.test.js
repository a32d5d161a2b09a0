import {spawnSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {resolveProjectPath} from '../../scripts/paths';

let projectDirectory;

function runBuildPhase(configuration) {
  return spawnSync(
    'sh',
    [resolveProjectPath('ios/check-release-settings.sh')],
    {
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        CONFIGURATION: configuration,
        SRCROOT: path.join(projectDirectory, 'ios'),
      },
    },
  );
}

beforeEach(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'trapline-'));
  mkdirSync(path.join(projectDirectory, 'ios'));
});

afterEach(() => {
  rmSync(projectDirectory, {recursive: true});
});

test.each([
  [0, 'API_URL=https://api.example.com'],
  [0, 'export API_URL = "https://api.example.com"'],
  [1, 'API_URL=http://api.example.com'],
  [1, '# API_URL=https://api.example.com'],
])(
  'exits a Release build with %i when .env holds %s',
  (expectedStatus, line) => {
    writeFileSync(path.join(projectDirectory, '.env'), line);

    expect(runBuildPhase('Release').status).toBe(expectedStatus);
  },
);

test('fails a Release build with the cause when .env is missing', () => {
  expect(runBuildPhase('Release')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('a release build requires HTTPS'),
  });
});

test('passes a Debug build when .env is missing', () => {
  expect(runBuildPhase('Debug').status).toBe(0);
});
