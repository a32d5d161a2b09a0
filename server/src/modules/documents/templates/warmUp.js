import {html} from 'htm/react';
import {Table} from '../layout/Table.js';

const ROW_COUNT = 30;
const COLUMNS = [
  {title: 'Text', getCell: () => ({text: 'Latin', captions: ['عربي']})},
];

/**
 * A document that is discarded. Its two pages, scripts and images make the
 * runtime compile the renderer before the first request.
 *
 * @returns {import('../renderPdf.js').DocumentDefinition}
 */
export function defineWarmUp() {
  const rows = Array.from({length: ROW_COUNT});
  return {
    title: 'Warm-up',
    reference: {label: 'Number', value: '1'},
    status: {label: 'Status', tone: 'neutral'},
    qrCodeText: '1',
    body: html`<${Table} columns=${COLUMNS} rows=${rows} />`,
  };
}
