// Builds the Android and iOS release bundles as the native builds do, and checks them.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

import {resolveProjectPath} from './paths.js';

const ROOT_DIRECTORY = resolveProjectPath();
const MAX_BYTECODE_BYTES = 8_000_000;
const FORBIDDEN_MODULE_PATH = /^dev\/|node_modules\/react-native-web\//;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runProcess(command, commandArguments) {
  execFileSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform) {
  const outputDirectory = resolveProjectPath('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  runProcess(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return {bundlePath, sourceMapPath};
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  const hermescPath = resolveProjectPath(
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  runProcess(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}

function findForbiddenModules(sourceMapPath) {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources
    .map(source =>
      path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'),
    )
    .filter(modulePath => FORBIDDEN_MODULE_PATH.test(modulePath));
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

for (const platform of ['android', 'ios']) {
  const {bundlePath, sourceMapPath} = buildBundle(platform);
  const forbiddenModules = findForbiddenModules(sourceMapPath);
  if (forbiddenModules.length > 0) {
    reportFailure(
      `${platform}: the release bundle contains development modules:\n  ${forbiddenModules.join('\n  ')}`,
    );
  }

  const byteCount = statSync(compileBytecode(bundlePath)).size;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    reportFailure(
      `${platform}: the bytecode is ${byteCount} bytes; expected at most ${MAX_BYTECODE_BYTES}`,
    );
  }
}
