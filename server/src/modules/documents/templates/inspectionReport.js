import {
  CLEANING_GUIDELINE_FILL_PERCENT,
  COMPLIANT_ANSWERS,
  isOverFillGuideline,
} from '@trapline/domain';
import {html} from 'htm/react';
import {
  EntityParty,
  MetricRow,
  Party,
  Section,
  Text,
} from '../layout/components.js';
import {formatCalendarDate, formatDateTime} from '../layout/format.js';
import {PhotoGrid} from '../layout/PhotoGrid.js';
import {Table} from '../layout/Table.js';

const RESULTS = {
  pass: {label: 'Pass', tone: 'success'},
  warning: {label: 'Warning', tone: 'warning'},
  fail: {label: 'Fail', tone: 'danger'},
};

const CHECKLIST_FOOTNOTE = `Findings are in bold red. The usual guideline is to clean a trap from a fill level of ${CLEANING_GUIDELINE_FILL_PERCENT}%.`;

function defineBooleanColumn(title, key) {
  return {
    title,
    width: 92,
    getCell: row => ({
      text: row[key] ? 'Yes' : 'No',
      className: row[key] === COMPLIANT_ANSWERS[key] ? '' : 'finding',
    }),
  };
}

const CHECKLIST_COLUMNS = [
  {
    title: 'Trap',
    getCell: row => ({
      text: row.trapLabel ?? 'No registered trap',
      className: 'strong',
    }),
  },
  defineBooleanColumn('Accessible', 'accessible'),
  defineBooleanColumn('Lid intact', 'lidOk'),
  {
    title: 'Fill level',
    width: 92,
    getCell: ({fillPct}) => ({
      text: `${fillPct}%`,
      className: isOverFillGuideline(fillPct) ? 'finding' : '',
    }),
  },
  defineBooleanColumn('Odour', 'odour'),
  defineBooleanColumn('Records kept', 'recordsKept'),
];

function PhotoSection({photos}) {
  if (photos.length === 0) {
    return null;
  }
  return html`
    <${Section} title="Photos">
      <${PhotoGrid} photos=${photos} />
    <//>
  `;
}

/** @returns {import('../renderPdf.js').DocumentDefinition} */
export function defineInspectionReport({inspection, entity, photos}, timeZone) {
  const {checklist, followUpDate, remarks} = inspection;
  const result = RESULTS[inspection.result];
  const metrics = [
    {label: 'Result', value: result.label},
    {
      label: 'Traps checked',
      value: String(checklist.filter(row => row.trapId).length),
    },
    {
      label: 'Inspected',
      value: formatDateTime(inspection.inspectedAt, timeZone),
    },
    {
      label: 'Follow-up',
      value: followUpDate ? formatCalendarDate(followUpDate) : 'None',
    },
  ];
  const inspectorFields = {
    Submitted: formatDateTime(inspection.submittedAt, timeZone),
  };

  return {
    title: 'Inspection report',
    reference: {label: 'Licence', value: entity.licenceNo},
    status: result,
    body: html`
      <${MetricRow} metrics=${metrics} />
      <div className="columns">
        <${EntityParty} entity=${entity} />
        <${Party}
          title="Inspector"
          name=${inspection.inspectorName}
          fields=${inspectorFields} />
      </div>
      <${Section} title="Grease trap checklist">
        <${Table} columns=${CHECKLIST_COLUMNS} rows=${checklist} />
        <p className="muted footnote">${CHECKLIST_FOOTNOTE}</p>
      <//>
      <${Section} title="Remarks">
        <${Text} className="prose" value=${remarks ?? 'No remarks.'} />
      <//>
      <${PhotoSection} photos=${photos} />
    `,
  };
}
