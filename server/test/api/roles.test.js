import {randomUUID} from 'node:crypto';
import {CREW_ROLES, USER_ROLES} from '@trapline/domain';
import {describe, expect, test} from 'vitest';
import {
  createCrew,
  createInspector,
  createOperator,
} from '../support/actors.js';
import {setUpTestApp} from '../support/app.js';
import {createSessionToken} from '../support/factories.js';
import {OPERATIONS} from '../support/openapi.js';

const OPERATOR = ['operator'];
const INSPECTOR = ['inspector'];
const CREW_AND_OPERATOR = [...CREW_ROLES, 'operator'];
const CREW_AND_INSPECTOR = [...CREW_ROLES, 'inspector'];

// Written out here, so that a wrong x-roles in openapi.yaml fails a test.
const ROLES_BY_ROUTE = {
  'POST /auth/logout': USER_ROLES,
  'GET /auth/me': USER_ROLES,
  'GET /requests': CREW_AND_INSPECTOR,
  'GET /requests/{id}': CREW_AND_INSPECTOR,
  'PATCH /requests/{id}': CREW_ROLES,
  'GET /requests/{id}/service-record': CREW_AND_INSPECTOR,
  'GET /trap-jobs': CREW_ROLES,
  'POST /trap-jobs': CREW_ROLES,
  'POST /trap-jobs/{id}/correct': CREW_ROLES,
  'POST /photos': CREW_AND_INSPECTOR,
  'GET /plants': CREW_ROLES,
  'GET /tickets': CREW_AND_OPERATOR,
  'POST /tickets': CREW_ROLES,
  'GET /tickets/{id}': CREW_AND_OPERATOR,
  'POST /tickets/{id}/approve': OPERATOR,
  'POST /tickets/{id}/reject': OPERATOR,
  'POST /tickets/{id}/discharge': OPERATOR,
  'POST /tickets/{id}/correct': OPERATOR,
  'GET /tickets/{id}/charge': OPERATOR,
  'GET /tickets/{id}/manifest': CREW_AND_OPERATOR,
  'GET /tariffs': OPERATOR,
  'GET /invoices': OPERATOR,
  'POST /invoices': OPERATOR,
  'GET /invoices/{id}': OPERATOR,
  'POST /invoices/{id}/void': OPERATOR,
  'GET /invoices/{id}/document': OPERATOR,
  'GET /push-messages': CREW_ROLES,
  'GET /entities': INSPECTOR,
  'GET /traps': INSPECTOR,
  'GET /inspections': INSPECTOR,
  'POST /inspections': INSPECTOR,
  'GET /inspections/{id}': INSPECTOR,
  'GET /inspections/{id}/report': INSPECTOR,
};

const testApp = await setUpTestApp();
const userByRole = {
  ...(await createCrew(testApp)),
  operator: await createOperator(testApp),
  inspector: await createInspector(testApp),
};

function callOperation({method, path}, token) {
  const client = testApp.createClient(token);
  return client[method](path.replace(/{\w+}/, randomUUID()));
}

async function callOperationAs(operation, role) {
  return callOperation(
    operation,
    await createSessionToken(testApp.db, userByRole[role].id),
  );
}

describe.each(OPERATIONS.filter(operation => operation.needsSession))(
  '$route',
  operation => {
    const allowedRoles = ROLES_BY_ROUTE[operation.route];
    const otherRoles = USER_ROLES.filter(role => !allowedRoles.includes(role));

    // With a random id and no body, an authorized call can also answer 400 or 404.
    test.each(allowedRoles)('authorizes the %s', async role => {
      const response = await callOperationAs(operation, role);

      expect(response.status).toBeOneOf([200, 204, 400, 404]);
    });

    test.each(otherRoles)('answers 403 to the %s', async role => {
      expect(await callOperationAs(operation, role)).toBeApiError(
        403,
        'forbidden',
      );
    });

    test.each([undefined, 'unknown'])(
      'answers 401 when the token is %s',
      async token => {
        expect(await callOperation(operation, token)).toBeApiError(
          401,
          'unauthenticated',
        );
      },
    );
  },
);

describe.each(OPERATIONS.filter(({path}) => path.startsWith('/admin')))(
  '$route',
  operation => {
    test.each(USER_ROLES)(
      'answers 401 to the session of the %s',
      async role => {
        expect(await callOperationAs(operation, role)).toBeApiError(
          401,
          'unauthenticated',
        );
      },
    );
  },
);
