import {writeRecord} from './http';

const FILE_TIMEOUT_MS = 120000;

/** @returns {Promise<import('./types').Photo>} */
export function sendPhoto(client, photoId, uploadPart) {
  const data = new FormData();
  data.append('id', photoId);
  data.append('file', uploadPart);
  return writeRecord(client, photoId, {
    url: '/photos',
    data,
    timeout: FILE_TIMEOUT_MS,
  });
}

const DOCUMENT_PATHS = {
  manifest: id => `/tickets/${id}/manifest`,
  serviceRecord: id => `/requests/${id}/service-record`,
  invoice: id => `/invoices/${id}/document`,
  inspectionReport: id => `/inspections/${id}/report`,
};

// A failed download has a JSON body, which arrives as bytes like a PDF. Only its
// ASCII fields are used, so it needs no UTF-8 decoder.
function parseErrorBody(bytes, headers) {
  return headers.hasContentType('application/json')
    ? JSON.parse(String.fromCharCode(...new Uint8Array(bytes)))
    : bytes;
}

/**
 * @param {keyof typeof DOCUMENT_PATHS} documentType
 * @returns {Promise<ArrayBuffer>}
 */
export async function fetchDocument(client, documentType, recordId) {
  const {data} = await client.get(DOCUMENT_PATHS[documentType](recordId), {
    responseType: 'arraybuffer',
    transformResponse: parseErrorBody,
    timeout: FILE_TIMEOUT_MS,
  });
  return data;
}
