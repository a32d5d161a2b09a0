import {normalizeDigits} from '@trapline/domain';
import {getLocalDate} from '../../time.js';
import {findUser} from '../auth/queries.js';
import {getInspection} from '../inspections/service.js';
import {getInvoice} from '../invoices/service.js';
import {getRequest} from '../requests/service.js';
import {getTicket} from '../tickets/service.js';
import {
  findCompany,
  findEntity,
  findJobDisposals,
  findJobEntities,
} from './queries.js';
import {addThumbnails} from './thumbnails.js';

const MAX_FILE_STEM_LENGTH = 80;

// The result is valid in a header and as a file name on Android and iOS.
function buildFileName(title) {
  const words = normalizeDigits(title)
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .match(/[a-z0-9]+/gi);
  return `${words.join('-').slice(0, MAX_FILE_STEM_LENGTH)}.pdf`;
}

export async function loadManifest(db, {user, ticketId}) {
  const {jobs, ...ticket} = await getTicket(db, {user, ticketId});
  const entityByJobId = await findJobEntities(db, ticket.jobIds);
  return {
    template: 'manifest',
    fileName: buildFileName(`manifest ${ticket.number}`),
    data: {
      ticket,
      jobs: jobs
        .map(job => ({...job, entity: entityByJobId.get(job.id)}))
        .sort((first, second) => first.cleanedAt - second.cleanedAt),
      collector: await findCompany(db, ticket.companyId),
      plant: await findCompany(db, ticket.plantId),
      submitter: await findUser(db, ticket.performedBy),
      operator: ticket.operatorId && (await findUser(db, ticket.operatorId)),
    },
  };
}

export async function loadServiceRecord(
  db,
  {user, requestId, photoDirectory, now},
) {
  const request = await getRequest(db, {user, requestId, now});
  const disposalByJobId = await findJobDisposals(db, request.id);
  const jobs = [];
  for (const job of request.jobs) {
    const photos = await addThumbnails(job.photos, photoDirectory);
    jobs.push({...job, photos, disposal: disposalByJobId.get(job.id)});
  }
  return {
    template: 'serviceRecord',
    fileName: buildFileName(`service record ${request.externalReference}`),
    data: {
      request,
      jobs,
      collector: await findCompany(db, request.companyId),
    },
  };
}

export async function loadInvoice(db, {user, invoiceId}) {
  const invoice = await getInvoice(db, {user, invoiceId});
  return {
    template: 'invoice',
    fileName: buildFileName(`invoice ${invoice.number}`),
    data: {
      invoice,
      plant: await findCompany(db, invoice.plantId),
      collector: await findCompany(db, invoice.companyId),
    },
  };
}

export async function loadInspectionReport(
  db,
  {inspectionId, photoDirectory, timeZone},
) {
  const inspection = await getInspection(db, {inspectionId});
  const entity = await findEntity(db, inspection.entityId);
  const photos = await addThumbnails(inspection.photos, photoDirectory);
  const date = getLocalDate(inspection.inspectedAt, timeZone);
  return {
    template: 'inspectionReport',
    fileName: buildFileName(`inspection report ${date} ${entity.licenceNo}`),
    data: {inspection, entity, photos},
  };
}
