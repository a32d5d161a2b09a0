import * as domain from '@trapline/domain';
import {expect, test} from 'vitest';
import {getOperation, OPENAPI} from '../support/openapi.js';

const {schemas} = OPENAPI.components;
const jobProperties = schemas.NewTrapJob.properties;

test.each([
  ['MAX_NAME_LENGTH', schemas.Name.maxLength],
  ['MAX_TEXT_LENGTH', schemas.Text.maxLength],
  ['MAX_VOLUME_L', schemas.Litres.maximum],
  ['MAX_PHOTOS_PER_RECORD', jobProperties.photos.maxItems],
  ['MAX_PHOTOS_PER_RECORD', schemas.NewInspection.properties.photos.maxItems],
  [
    'MAX_JOBS_PER_TICKET',
    getOperation('createTicket').bodySchema.properties.jobIds.maxItems,
  ],
  ['USER_ROLES', schemas.User.properties.role.enum],
  ['REQUEST_STATUSES', schemas.RequestStatus.enum],
  ['TICKET_STATUSES', schemas.TicketStatus.enum],
  ['TRAP_CONDITIONS', jobProperties.condition.enum],
  ['WASTE_GRADES', schemas.Grade.enum],
  ['INSPECTION_RESULTS', schemas.InspectionResult.enum],
])('%s equals the value in openapi.yaml', (name, expected) => {
  expect(domain[name]).toEqual(expected);
});
