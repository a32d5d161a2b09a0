import {readFile} from 'node:fs/promises';
import {html} from 'htm/react';
import QRCode from 'qrcode';
import {PdfRenderer} from 'takumi-pdf';
import {PageContent, PageFooter, PageHeader} from './layout/page.js';
import {defineInspectionReport} from './templates/inspectionReport.js';
import {defineInvoice} from './templates/invoice.js';
import {defineManifest} from './templates/manifest.js';
import {defineServiceRecord} from './templates/serviceRecord.js';
import {defineWarmUp} from './templates/warmUp.js';

/**
 * @typedef {object} DocumentDefinition The return value of a template.
 * @property {string} title
 * @property {{label: string, value: string}} reference Identifies the record on each page.
 * @property {{label: string, tone: string}} status
 * @property {object[]} body The elements below the title block.
 * @property {string} [qrCodeText]
 * @property {string | null} [watermark]
 */

const TEMPLATES = {
  inspectionReport: defineInspectionReport,
  invoice: defineInvoice,
  manifest: defineManifest,
  serviceRecord: defineServiceRecord,
  warmUp: defineWarmUp,
};

const FONT_FILES = [
  'PlusJakartaSans-Regular.ttf',
  'PlusJakartaSans-SemiBold.ttf',
  'PlusJakartaSans-Bold.ttf',
  'NotoSansArabic-Regular.ttf',
  'NotoSansArabic-SemiBold.ttf',
];

function readAsset(path) {
  return readFile(new URL(`../../../assets/${path}`, import.meta.url));
}

const logo = await readAsset('logo.svg');
const css = await readFile(
  new URL('layout/styles.css', import.meta.url),
  'utf8',
);
const renderer = new PdfRenderer();
for (const fileName of FONT_FILES) {
  await renderer.registerFont(await readAsset(`fonts/${fileName}`));
}

async function createImages(qrCodeText) {
  const images = [{src: 'logo', data: logo}];
  if (qrCodeText) {
    const svg = await QRCode.toString(qrCodeText, {type: 'svg', margin: 0});
    images.push({src: 'qr-code', data: Buffer.from(svg)});
  }
  return images;
}

/**
 * The task of the worker thread.
 *
 * @param {{template: keyof typeof TEMPLATES, data: object, timeZone: string, now: Date}} task
 * @returns {Promise<Uint8Array>} An A4 PDF.
 */
export default async function renderPdf({template, data, timeZone, now}) {
  const definition = TEMPLATES[template](data, timeZone);

  return renderer.render(html`<${PageContent} definition=${definition} />`, {
    size: 'a4',
    margin: {left: 48, right: 48},
    header: html`<${PageHeader} definition=${definition} />`,
    footer: html`<${PageFooter} now=${now} timeZone=${timeZone} />`,
    pages: {first: {header: false}},
    css,
    images: await createImages(definition.qrCodeText),
    uncoveredText: 'placeholder',
    lang: 'en',
    metadata: {
      title: `${definition.title} ${definition.reference.value}`,
      creator: 'Trapline',
    },
  });
}
