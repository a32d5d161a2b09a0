import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import Metro from 'metro';
import metroConfig from '../../dev/metro.config.js';
import {BUNDLE_NAMES, startPreviewServer} from '../../dev/previewServer.mjs';
import {resolveProjectPath} from '../../scripts/paths.js';

const OUTPUT_DIRECTORY = resolveProjectPath('build/preview');

/** Builds in development mode, in which React reports faults to the console. */
export async function buildStaticPreview() {
  for (const name of BUNDLE_NAMES) {
    const bundleOut = path.join(OUTPUT_DIRECTORY, `${name}.bundle`);
    await mkdir(path.dirname(bundleOut), {recursive: true});
    await Metro.runBuild(metroConfig, {
      entry: `${name}.js`,
      bundleOut,
      platform: 'web',
      dev: true,
      minify: false,
    });
  }
}

/** Serves the last build on a free port. */
export function serveStaticPreview(apiUrl) {
  const bundleMiddleware = express
    .Router()
    .use(express.static(OUTPUT_DIRECTORY))
    // An image's URL is its path in the project.
    .use('/assets', express.static(resolveProjectPath()));
  return startPreviewServer({port: 0, apiUrl, bundleMiddleware});
}
