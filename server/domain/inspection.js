import {isBlank} from './text.js';

/**
 * Validates the rules that span an inspection's fields.
 *
 * @param {{checklist: object[], result: string, remarks?: string, followUpDate?: string}} inspection
 * @param {string} inspectionDate The day of the inspection as YYYY-MM-DD.
 * @returns {{checklist?: string, remarks?: string, followUpDate?: string}} An
 * error code for each invalid field.
 */
export function validateInspection(inspection, inspectionDate) {
  const {checklist, result, remarks, followUpDate} = inspection;
  const errors = {};
  if (checklist.length === 0) {
    errors.checklist = 'checklist_required';
  }
  if (result === 'fail' && isBlank(remarks)) {
    errors.remarks = 'remarks_required';
  }
  if (result === 'fail' && !followUpDate) {
    errors.followUpDate = 'follow_up_date_required';
  }
  if (followUpDate && followUpDate < inspectionDate) {
    errors.followUpDate = 'follow_up_date_too_early';
  }
  return errors;
}
