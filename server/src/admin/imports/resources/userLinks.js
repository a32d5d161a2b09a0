import {CREW_ROLES, normalizeIdentifier} from '@trapline/domain';
import {groupBy, indexBy} from '../collections.js';
import {CASELESS_CODE, isSameValue} from '../columnTypes.js';
import {CellError} from '../errors.js';

const COMPANY_TYPE_BY_ROLE = {
  driver: 'collector',
  assistant: 'collector',
  operator: 'plant',
};

export function indexUsers(records) {
  return {
    userByUsername: indexBy(records, user => user.username),
    assistantsByDriver: groupBy(records, user => user.linkedDriverUsername),
  };
}

function resolveCompanyId({role, companyCode}, {getCompany}) {
  const company = companyCode ? getCompany(companyCode) : undefined;
  const expectedType = COMPANY_TYPE_BY_ROLE[role];
  if (expectedType && company?.type !== expectedType) {
    throw new CellError(
      `Role "${role}" requires a company of type "${expectedType}"`,
      'companyCode',
    );
  }
  return company?.id;
}

// A user with no role keeps these links, so clearing `role` alone suspends access.
function assertRoleAllows(role, column, allowedRoles) {
  if (role && !allowedRoles.includes(role)) {
    throw new CellError(`Role "${role}" requires an empty ${column}`, column);
  }
}

function resolveTankerId({role, tankerPlate}, companyId, {tankerByPlateKey}) {
  if (!tankerPlate) {
    return null;
  }
  assertRoleAllows(role, 'tankerPlate', CREW_ROLES);
  const tanker = tankerByPlateKey.get(normalizeIdentifier(tankerPlate));
  if (!tanker) {
    throw new CellError('No tanker has this plate', 'tankerPlate');
  }
  if (tanker.companyId !== companyId) {
    throw new CellError(
      `Tanker "${tanker.plate}" does not belong to the user's company`,
      'tankerPlate',
    );
  }
  return tanker.id;
}

function isValidLink(assistant, driver) {
  return (
    driver?.role === 'driver' &&
    isSameValue(CASELESS_CODE, assistant.companyCode, driver.companyCode)
  );
}

function resolveLinkedDriverId(user, {userByUsername}) {
  if (!user.linkedDriverUsername) {
    return null;
  }
  assertRoleAllows(user.role, 'linkedDriverUsername', ['assistant']);
  const driver = userByUsername.get(user.linkedDriverUsername);
  if (!isValidLink(user, driver)) {
    throw new CellError(
      `The user's company has no driver with username "${user.linkedDriverUsername}"`,
      'linkedDriverUsername',
    );
  }
  return driver.id;
}

function assertAssistantLinks(user, {assistantsByDriver}) {
  const assistant = assistantsByDriver
    .get(user.username)
    ?.find(candidate => !isValidLink(candidate, user));
  if (assistant) {
    throw new CellError(
      `Assistant "${assistant.username}" is linked to this driver; move or unlink the assistant in the same import`,
      user.role === 'driver' ? 'companyCode' : 'role',
    );
  }
}

/** Validates a user's company, tanker and linked driver, and returns their ids. */
export function buildLinkFields({values, stored, changedColumns}, context) {
  const companyId = resolveCompanyId(values, context);
  const hasMoved = ['role', 'companyCode'].some(column =>
    changedColumns.includes(column),
  );
  if (stored?.role === 'driver' && hasMoved) {
    assertAssistantLinks(values, context);
  }
  return {
    companyId,
    tankerId: resolveTankerId(values, companyId, context),
    linkedDriverId: resolveLinkedDriverId(values, context),
  };
}
