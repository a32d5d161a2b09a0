import {rm} from 'node:fs/promises';
import path from 'node:path';
import {DEMO_PASSWORD} from '../../dev/demoData/index.mjs';
import {seedDemoData} from '../../dev/seed.mjs';
import {startEnvironment} from '../utils/environment.mjs';
import {CREW_SCENES} from './crewScenes.mjs';
import {FILLED_SCENES} from './filledScenes.mjs';
import {INSPECTOR_SCENES} from './inspectorScenes.mjs';
import {OFFICE_SCENES} from './officeScenes.mjs';
import {OPERATOR_SCENES} from './operatorScenes.mjs';
import {createPhoneDriver} from './phoneDriver.mjs';

/**
 * @typedef {object} Scene
 * @property {(phone: object, server: object) => Promise<void>} captureScene
 * @property {string} [username]
 * @property {(controls: object) => void} [arrangeDevice]
 * @property {(server: object) => Promise<void>} [arrangeServer]
 * @property {boolean} [hasRejection] Waits for the announcement of a rejected ticket to pass.
 * @property {boolean} [mutatesDatabase] Changes what other scenes show, so it runs after them.
 */

const OUTPUT_DIRECTORY = 'build/screenshots';
const STANDARD_VIEWPORT = {width: 390, height: 844};
const SMALL_VIEWPORT = {width: 320, height: 640};
const STATE_SCENES = [
  ...CREW_SCENES,
  ...OPERATOR_SCENES,
  ...OFFICE_SCENES,
  ...INSPECTOR_SCENES,
];

const VARIANTS = {
  filled: {scenes: FILLED_SCENES, viewport: STANDARD_VIEWPORT, language: 'en'},
  small: {scenes: FILLED_SCENES, viewport: SMALL_VIEWPORT, language: 'en'},
  spanish: {scenes: FILLED_SCENES, viewport: SMALL_VIEWPORT, language: 'es'},
  arabic: {scenes: FILLED_SCENES, viewport: STANDARD_VIEWPORT, language: 'ar'},
  states: {
    scenes: [
      ...STATE_SCENES.filter(scene => !scene.mutatesDatabase),
      ...STATE_SCENES.filter(scene => scene.mutatesDatabase),
    ],
    viewport: STANDARD_VIEWPORT,
    language: 'en',
  },
};

function setPhoneLanguage(controls) {
  controls.locale.setLanguageTag(navigator.language);
}

async function runScene(
  {server, openPhone, closePhones},
  scene,
  {viewport, language, outputDirectory},
) {
  await scene.arrangeServer?.(server);
  const page = await openPhone({
    viewport,
    deviceScaleFactor: 2,
    locale: language,
    arrangeDevice: scene.arrangeDevice ?? setPhoneLanguage,
    expectedError: /Failed to load resource/,
  });
  // A right-to-left layout takes effect at the second launch, as on a phone.
  if (language === 'ar') {
    await page.getByRole('textbox').first().waitFor();
    await page.reload();
  }
  const phone = createPhoneDriver(page, {language, outputDirectory});
  try {
    if (scene.username) {
      await phone.fillField('signIn.username', scene.username);
      await phone.fillField('signIn.password', DEMO_PASSWORD);
      await phone.pressButton('signIn.submit');
    }
    if (scene.hasRejection) {
      await page.getByText('Solid waste').first().waitFor();
      await page.getByText('Solid waste').first().waitFor({state: 'detached'});
    }
    await scene.captureScene(phone, server);
  } catch (error) {
    await phone.takeScreenshot(`failure-${scene.captureScene.name}`);
    throw error;
  } finally {
    await closePhones();
  }
}

// The order of VARIANTS is kept, because "states" changes the database.
const requestedNames = process.argv.slice(2);
const variantNames = Object.keys(VARIANTS).filter(
  name => requestedNames.length === 0 || requestedNames.includes(name),
);
const environment = await startEnvironment();
try {
  await seedDemoData(environment.server);
  for (const name of variantNames) {
    const outputDirectory = path.join(OUTPUT_DIRECTORY, name);
    await rm(outputDirectory, {recursive: true, force: true});
    for (const scene of VARIANTS[name].scenes) {
      await runScene(environment, scene, {
        ...VARIANTS[name],
        outputDirectory,
      }).catch(error => {
        console.error(
          `Scene ${scene.captureScene.name} of variant "${name}" failed:`,
          error.stack,
        );
        process.exitCode = 1;
      });
    }
    console.log(`Wrote ${outputDirectory}`);
  }
} finally {
  await environment.stop();
}
