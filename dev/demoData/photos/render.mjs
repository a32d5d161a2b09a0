// Regenerates photos.json from the drawings: node dev/demoData/photos/render.mjs
// The JPEGs are stored as base64 so that Metro, Jest and Node all read one file.
import {writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {drawGate} from './drawGate.mjs';
import {drawTrap, TRAP_VARIANTS} from './drawTrap.mjs';

const requireFromServer = createRequire(
  new URL('../../../server/package.json', import.meta.url),
);
const qrcode = requireFromServer('qrcode');
const sharp = requireFromServer('sharp');

async function renderJpegBase64(svg) {
  const jpeg = await sharp(Buffer.from(svg.trim()))
    .jpeg({quality: 72, mozjpeg: true})
    .toBuffer();
  return jpeg.toString('base64');
}

const traps = await Promise.all(
  TRAP_VARIANTS.map(async variant => ({
    before: await renderJpegBase64(drawTrap(variant, {isDirty: true})),
    after: await renderJpegBase64(drawTrap(variant, {isDirty: false})),
  })),
);
const qrCodeSvg = await qrcode.toString('100482', {type: 'svg', margin: 0});
const gate = await renderJpegBase64(drawGate(qrCodeSvg));

await writeFile(
  new URL('photos.json', import.meta.url),
  `${JSON.stringify({traps, gate}, null, 2)}\n`,
);
