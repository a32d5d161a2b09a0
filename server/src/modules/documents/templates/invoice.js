import {html} from 'htm/react';
import {
  CompanyParty,
  MetricRow,
  Notice,
  Section,
} from '../layout/components.js';
import {
  formatCalendarDate,
  formatCubicMetres,
  formatDateTime,
  formatMoney,
} from '../layout/format.js';
import {Table} from '../layout/Table.js';

const STATUSES = {
  issued: {label: 'Issued', tone: 'success'},
  void: {label: 'Void', tone: 'danger'},
};

const CHARGE_COLUMNS = [
  {
    title: 'Description',
    getCell: ({grade, tariffValidFrom}) => ({
      text: `Discharge of grease trap waste, grade ${grade}`,
      className: 'strong',
      captions: [`Tariff in force from ${formatCalendarDate(tariffValidFrom)}`],
    }),
  },
  {
    title: 'Measured volume',
    width: 120,
    textAlign: 'right',
    getCell: ({volumeM3}) => ({text: formatCubicMetres(volumeM3)}),
  },
  {
    title: 'Rate per m³',
    width: 130,
    textAlign: 'right',
    getCell: ({rate, currency}) => ({text: formatMoney(rate, currency)}),
  },
  {
    title: 'Amount',
    width: 150,
    textAlign: 'right',
    getCell: ({amount, currency}) => ({
      text: formatMoney(amount, currency),
      className: 'strong',
    }),
  },
];

function VoidNotice({invoice, timeZone}) {
  const title = `Voided on ${formatDateTime(invoice.voidedAt, timeZone)}. Do not pay this invoice.`;
  return html`<${Notice}
    tone="danger"
    title=${title}
    text=${invoice.voidReason} />`;
}

/** @returns {import('../renderPdf.js').DocumentDefinition} */
export function defineInvoice({invoice, plant, collector}, timeZone) {
  const isVoid = invoice.status === 'void';
  const total = {
    label: isVoid ? 'Voided total' : 'Total',
    value: formatMoney(invoice.amount, invoice.currency),
  };
  const metrics = [
    {label: 'Issued', value: formatDateTime(invoice.issuedAt, timeZone)},
    {label: 'Ticket', value: invoice.ticketNumber},
    {label: 'Tanker', value: invoice.tankerPlate},
    total,
  ];

  return {
    title: 'Invoice',
    reference: {label: 'No.', value: invoice.number},
    status: STATUSES[invoice.status],
    watermark: isVoid ? 'VOID' : null,
    body: html`
      <${MetricRow} metrics=${metrics} />
      ${isVoid && html`<${VoidNotice} invoice=${invoice} timeZone=${timeZone} />`}
      <div className="columns">
        <${CompanyParty}
          title="From"
          company=${plant}
          extraFields=${{'Issued by': invoice.issuedByName}} />
        <${CompanyParty} title="Bill to" company=${collector} />
      </div>
      <${Section} title="Charge">
        <${Table} columns=${CHARGE_COLUMNS} rows=${[invoice]} total=${total} />
      <//>
    `,
  };
}
