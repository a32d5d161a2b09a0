import {PDFiumLibrary} from '@hyzyla/pdfium';
import jsQR from 'jsqr';
import {
  arrangeEntity,
  buildChecklistRow,
  buildInspection,
  getRecord,
  postRecord,
} from '../support/scenarios.js';

const pdfium = await PDFiumLibrary.init();

async function mapPages(pdf, callback) {
  const document = await pdfium.loadDocument(pdf);
  try {
    return await Promise.all([...document.pages()].map(callback));
  } finally {
    document.destroy();
  }
}

function readPage(page) {
  const {originalWidth, originalHeight} = page.getOriginalSize();
  return {
    sizePt: [Math.round(originalWidth), Math.round(originalHeight)],
    text: page
      .getText()
      .replace(/\p{Format}/gu, '')
      .replace(/\s+/g, ' '),
    imageCount: [...page.objects()].filter(({type}) => type === 'image').length,
  };
}

/** Gets a PDF as `actor`. In each `text`, a run of white space is one space. */
async function getDocument(actor, path) {
  const pdf = await getRecord(actor, path);
  const pages = await mapPages(pdf, readPage);
  return {
    pdf,
    pages,
    text: pages.map(page => page.text).join(' '),
    imageCount: pages.reduce((sum, page) => sum + page.imageCount, 0),
  };
}

/** Rasterizes `pdf` and returns the text of the QR code on its first page. */
export async function scanQrCode(pdf) {
  const [{data, width, height}] = await mapPages(pdf, page =>
    page.render({scale: 2, render: 'bitmap'}),
  );
  return jsQR(Uint8ClampedArray.from(data), width, height)?.data;
}

export async function arrangeInspection(testApp, {rowValues, ...values} = {}) {
  const scenario = await arrangeEntity(testApp);
  const body = buildInspection(scenario, {
    checklist: [buildChecklistRow(scenario.trap.id, rowValues)],
    ...values,
  });
  const inspection = await postRecord(scenario.inspector, '/inspections', body);
  return {...scenario, inspection};
}

export function getManifest({driver, ticket}) {
  return getDocument(driver, `/tickets/${ticket.id}/manifest`);
}

export function getServiceRecord({driver, request}) {
  return getDocument(driver, `/requests/${request.id}/service-record`);
}

export function getInvoiceDocument({operator, invoice}) {
  return getDocument(operator, `/invoices/${invoice.id}/document`);
}

export function getInspectionReport({inspector, inspection}) {
  return getDocument(inspector, `/inspections/${inspection.id}/report`);
}
