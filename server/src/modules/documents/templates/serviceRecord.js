import {sumLitres} from '@trapline/domain';
import {html} from 'htm/react';
import {
  CompanyParty,
  EntityParty,
  FieldList,
  MetricRow,
  Party,
  Section,
} from '../layout/components.js';
import {formatDateTime, formatLitres} from '../layout/format.js';
import {PhotoGrid} from '../layout/PhotoGrid.js';
import {Table} from '../layout/Table.js';
import {getTrapCell, getVolumeCell} from './jobCells.js';

const STATUSES = {
  assigned: {label: 'Assigned', tone: 'neutral'},
  in_progress: {label: 'In progress', tone: 'info'},
  collected: {label: 'Collected', tone: 'success'},
  discharged: {label: 'Discharged', tone: 'success'},
  cancelled: {label: 'Cancelled', tone: 'danger'},
};
const ALL_SKIPPED_STATUS = {label: 'No trap cleaned', tone: 'warning'};
const CONDITION_LABELS = {
  good: 'Good',
  damaged: 'Damaged',
  overflowing: 'Overflowing',
};
const SELECTION_LABELS = {nfc: 'Tag read', list: 'Chosen from the list'};
const RESULT_CELLS = {
  cleaned: {text: 'Cleaned', className: 'strong'},
  skipped: {text: 'Skipped', className: 'finding'},
  pending: {text: 'Not recorded'},
};
const EMPTY_CELL = {text: '–'};

function getTrapColumns(timeZone) {
  return [
    {
      title: 'Trap',
      getCell: ({trap, job}) =>
        getTrapCell(trap.label, job?.trapCapacityL ?? trap.capacityL),
    },
    {
      title: 'Result',
      width: 130,
      getCell: ({job}) => RESULT_CELLS[job?.status ?? 'pending'],
    },
    {
      title: 'Time',
      width: 130,
      getCell: ({job}) =>
        job ? {text: formatDateTime(job.cleanedAt, timeZone)} : EMPTY_CELL,
    },
    {
      title: 'Volume',
      width: 150,
      textAlign: 'right',
      getCell: ({job}) =>
        job?.status === 'cleaned' ? getVolumeCell(job) : EMPTY_CELL,
    },
  ];
}

function Disposal({job, timeZone}) {
  const {ticket, plant, tankerPlate} = job.disposal;
  if (!ticket) {
    return html`<${Party}
      title="Disposal"
      name="Not discharged yet"
      fields=${{Tanker: tankerPlate}} />`;
  }
  const fields = {
    Permit: plant.permitNo,
    Address: plant.address,
    Discharged: formatDateTime(ticket.dischargedAt, timeZone),
    Ticket: String(ticket.number),
    Tanker: tankerPlate,
  };
  return html`<${Party}
    title="Disposal"
    name=${plant.name}
    fields=${fields} />`;
}

function CleanedJob({job, timeZone}) {
  const fields = {
    Volume: formatLitres(job.volumeL),
    Condition: CONDITION_LABELS[job.condition],
    Identification: SELECTION_LABELS[job.selectionMethod],
    'Recorded by': job.performedByName,
    'Acknowledged by': job.ackName,
  };
  return html`
    <div className="job">
      <div className="columns">
        <${Party} title="Cleaned trap" name=${job.trapLabel} fields=${fields} />
        <${Disposal} job=${job} timeZone=${timeZone} />
      </div>
      <${FieldList}
        fields=${{Notes: job.notes, Correction: job.correctionReason}} />
      <${PhotoGrid} photos=${job.photos} subject=${job.trapLabel} />
    </div>
  `;
}

function SkippedJob({job}) {
  const fields = {
    Reason: job.skipReason,
    'Recorded by': job.performedByName,
    Notes: job.notes,
  };
  return html`
    <div className="job">
      <${Party} title="Skipped trap" name=${job.trapLabel} fields=${fields} />
      <${PhotoGrid} photos=${job.photos} subject=${job.trapLabel} />
    </div>
  `;
}

const JOB_COMPONENTS = {cleaned: CleanedJob, skipped: SkippedJob};

/** @returns {import('../renderPdf.js').DocumentDefinition} */
export function defineServiceRecord({request, jobs, collector}, timeZone) {
  const rows = request.traps.map(trap => ({
    trap,
    job: jobs.find(job => job.trapId === trap.id),
  }));
  const cleanedJobs = jobs.filter(job => job.status === 'cleaned');
  const isAllSkipped =
    request.status === 'collected' && cleanedJobs.length === 0;
  const metrics = [
    {label: 'Traps cleaned', value: `${cleanedJobs.length} of ${rows.length}`},
    {
      label: 'Waste collected',
      value: formatLitres(sumLitres(cleanedJobs.map(job => job.volumeL))),
    },
    {label: 'Scheduled', value: formatDateTime(request.scheduledAt, timeZone)},
    {
      label: 'Completed',
      value: request.collectedAt
        ? formatDateTime(request.collectedAt, timeZone)
        : 'Not completed',
    },
  ];
  const jobSections = rows
    .filter(row => row.job)
    .map(
      ({job}) =>
        html`<${JOB_COMPONENTS[job.status]} job=${job} timeZone=${timeZone} />`,
    );

  return {
    title: 'Service record',
    reference: {label: 'Request', value: request.externalReference},
    status: isAllSkipped ? ALL_SKIPPED_STATUS : STATUSES[request.status],
    body: html`
      <${MetricRow} metrics=${metrics} />
      <div className="columns">
        <${EntityParty} entity=${request.entity} />
        <${CompanyParty} title="Collector" company=${collector} />
      </div>
      <${Section} title="Grease traps">
        <${Table} columns=${getTrapColumns(timeZone)} rows=${rows} />
      <//>
      ${jobSections}
    `,
  };
}
