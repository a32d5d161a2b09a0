import {readFileSync} from 'node:fs';
import {parse} from 'yaml';

export const OPENAPI = parse(
  readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'),
);

export function resolveReference(node) {
  if (!node?.$ref) {
    return node;
  }
  const [section, name] = node.$ref.split('/').slice(-2);
  return OPENAPI.components[section][name];
}

function describeOperations([path, {parameters = [], ...operationByMethod}]) {
  return Object.entries(operationByMethod).map(([method, operation]) => {
    const content = resolveReference(operation.requestBody)?.content;
    return {
      operationId: operation.operationId,
      method,
      path,
      route: `${method.toUpperCase()} ${path}`,
      needsSession: operation.security === undefined,
      roles: operation['x-roles'],
      parameters: [...parameters, ...(operation.parameters ?? [])].map(
        resolveReference,
      ),
      bodySchema: resolveReference(content?.['application/json']?.schema),
    };
  });
}

export const OPERATIONS = Object.entries(OPENAPI.paths).flatMap(
  describeOperations,
);

export function getOperation(operationId) {
  return OPERATIONS.find(operation => operation.operationId === operationId);
}
