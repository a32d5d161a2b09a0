import {eq, sql} from 'drizzle-orm';
import {entities, inspections, users} from '../../db/schema/index.js';
import {escapeSpreadsheetText} from '../spreadsheetText.js';

function formatChecklistRow(row) {
  const findings = [
    `${row.fillPct}% full`,
    row.accessible ? 'accessible' : 'not accessible',
    row.lidOk ? 'lid intact' : 'lid not intact',
    row.odour ? 'odour' : 'no odour',
    row.recordsKept ? 'records kept' : 'records not kept',
  ];
  return `${row.trapLabel ?? 'No registered trap'}: ${findings.join(', ')}`;
}

function formatRow(row) {
  const lines = JSON.parse(row.checklist).map(formatChecklistRow);
  return {...row, checklist: escapeSpreadsheetText(lines.join('\n'))};
}

export const inspectionExport = {
  description: 'submitted inspections, by inspectedAt',
  columns: {
    inspectedAt: inspections.inspectedAt,
    licenceNo: entities.licenceNo,
    entityName: entities.name,
    area: entities.area,
    inspectorUsername: users.username,
    result: inspections.result,
    remarks: inspections.remarks,
    followUpDate: inspections.followUpDate,
    maxFillPct: sql`(select max((item ->> 'fillPct')::integer) from jsonb_array_elements(${inspections.checklist}) as item)`,
    checklist: inspections.checklist,
    submittedAt: inspections.receivedAt,
    id: inspections.id,
  },
  timeColumn: inspections.inspectedAt,
  orderBy: [inspections.inspectedAt, inspections.id],
  joinTables: selection =>
    selection
      .from(inspections)
      .innerJoin(entities, eq(entities.id, inspections.entityId))
      .innerJoin(users, eq(users.id, inspections.inspectorId)),
  formatRow,
};
