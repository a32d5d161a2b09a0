import {calculateDiscrepancy} from '@trapline/domain';
import {html} from 'htm/react';
import {
  CompanyParty,
  MetricRow,
  Notice,
  Section,
} from '../layout/components.js';
import {
  formatDate,
  formatDateTime,
  formatLitres,
  formatSignedPercent,
  formatTime,
} from '../layout/format.js';
import {Table} from '../layout/Table.js';
import {getTrapCell, getVolumeCell} from './jobCells.js';

const STATUSES = {
  pending: {label: 'Pending', tone: 'warning'},
  approved: {label: 'Approved', tone: 'info'},
  rejected: {label: 'Rejected', tone: 'danger'},
  discharged: {label: 'Discharged', tone: 'success'},
};

function getMetrics(ticket, timeZone) {
  const {declaredL, measuredL, grade, dischargedAt} = ticket;
  return [
    {label: 'Declared volume', value: formatLitres(declaredL)},
    {
      label: 'Measured volume',
      value: measuredL ? formatLitres(measuredL) : 'Not measured',
      caption:
        measuredL &&
        `${formatSignedPercent(calculateDiscrepancy(ticket).percent)} against declared`,
    },
    {label: 'Waste quality', value: grade ? `Grade ${grade}` : 'Not graded'},
    {
      label: 'Time of discharge',
      value: dischargedAt
        ? formatDateTime(dischargedAt, timeZone)
        : 'Not discharged',
    },
  ];
}

function getJobColumns(timeZone) {
  return [
    {
      title: 'No.',
      width: 40,
      getCell: (job, index) => ({text: String(index + 1)}),
    },
    {
      title: 'Business',
      getCell: ({entity}) => ({
        text: entity.name,
        className: 'strong',
        captions: [
          `Licence ${entity.licenceNo}`,
          entity.address ?? entity.area,
        ],
      }),
    },
    {
      title: 'Trap',
      width: 116,
      getCell: job => getTrapCell(job.trapLabel, job.trapCapacityL),
    },
    {
      title: 'Cleaned',
      width: 90,
      getCell: ({cleanedAt}) => ({
        text: formatDate(cleanedAt, timeZone),
        captions: [formatTime(cleanedAt, timeZone)],
      }),
    },
    {
      title: 'Acknowledged by',
      width: 124,
      getCell: job => ({text: job.ackName}),
    },
    {title: 'Volume', width: 84, textAlign: 'right', getCell: getVolumeCell},
  ];
}

function ReviewNotice({ticket}) {
  if (ticket.status === 'rejected') {
    const title =
      'The plant rejected this load. This manifest is not proof of discharge.';
    return html`<${Notice}
      tone="danger"
      title=${title}
      text=${ticket.rejectReason} />`;
  }
  if (ticket.isFlagged) {
    const title =
      'Flagged for a discrepancy between the measured and declared volumes.';
    return html`<${Notice}
      tone="warning"
      title=${title}
      text=${ticket.approvalNote} />`;
  }
  if (ticket.approvalNote) {
    const title = 'Operator’s note';
    return html`<${Notice}
      tone="neutral"
      title=${title}
      text=${ticket.approvalNote} />`;
  }
  return null;
}

/** @returns {import('../renderPdf.js').DocumentDefinition} */
export function defineManifest(data, timeZone) {
  const {ticket, jobs, collector, plant, submitter, operator} = data;
  const crewNames = new Set(jobs.map(job => job.performedByName));
  const collectorFields = {
    Tanker: ticket.tanker.plate,
    'Tanker capacity': formatLitres(ticket.tanker.capacityL),
    Driver: ticket.driver.name,
    'Collected by': [...crewNames].join('\n'),
    'Submitted by': submitter.name,
  };
  const reviewLabel = ticket.status === 'rejected' ? 'Rejected' : 'Approved';
  const plantFields = {
    Submitted: formatDateTime(ticket.createdAt, timeZone),
    [reviewLabel]:
      ticket.reviewedAt && formatDateTime(ticket.reviewedAt, timeZone),
    Operator: operator?.name,
  };
  const total = {
    label: 'Total declared',
    value: formatLitres(ticket.declaredL),
  };

  return {
    title: 'Waste manifest',
    reference: {label: 'Ticket', value: ticket.number},
    status: STATUSES[ticket.status],
    qrCodeText: ticket.number,
    body: html`
      <${MetricRow} metrics=${getMetrics(ticket, timeZone)} />
      <${ReviewNotice} ticket=${ticket} />
      <div className="columns">
        <${CompanyParty}
          title="Collector"
          company=${collector}
          extraFields=${collectorFields} />
        <${CompanyParty}
          title="Receiving plant"
          company=${plant}
          extraFields=${plantFields} />
      </div>
      <${Section} title="Grease trap waste collected">
        <${Table}
          columns=${getJobColumns(timeZone)}
          rows=${jobs}
          total=${total} />
      <//>
    `,
  };
}
