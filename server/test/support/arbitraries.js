import fc from 'fast-check';
import {resolveReference} from './openapi.js';

const EDGE_STRINGS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud83d',
  '\udc00\ud83d',
  '%',
  "'; --",
  '{a,b}',
  '__proto__',
  '٤٥٠',
  '9'.repeat(30),
  'x'.repeat(5000),
  'A1B2C3D4-0000-4000-8000-000000000000',
  'urn:uuid:a1b2c3d4-0000-4000-8000-000000000000',
];

const EDGE_VALUES_BY_FORMAT = {
  date: [
    '0000-01-01',
    '1000-01-01',
    '2025-02-29',
    '9998-12-31',
    '9999-12-31',
    '99999-01-01',
  ],
  'date-time': [
    '0000-01-01T00:00:00Z',
    '0001-01-01T00:00:00+23:59',
    '1000-01-01T00:00:00+23:59',
    '1970-01-01T00:00:00Z',
    '2016-12-31T23:59:60Z',
    '2025-02-30T00:00:00Z',
    '2025-03-10 08:00:00z',
    '2025-03-10T08:00:00.123456789123Z',
    '9998-12-31T23:59:59-23:59',
    '9999-12-31T23:59:59-23:59',
    '99999-01-01T00:00:00Z',
  ],
};

const EDGE_NUMBERS = [
  0,
  -1,
  0.05,
  1e-320,
  1e6,
  2 ** 31,
  2 ** 53,
  1e308,
  -1e308,
];

const textArbitrary = fc.oneof(
  fc.string({minLength: 1}),
  fc.string({unit: 'binary'}),
  fc.constantFrom(...EDGE_STRINGS),
);

function mixArbitraries(common, rare, commonWeight) {
  return fc.oneof(
    {arbitrary: common, weight: commonWeight},
    {arbitrary: rare, weight: 1},
  );
}

function generateString({format}) {
  if (format === 'uuid') {
    return fc.uuid();
  }
  if (!EDGE_VALUES_BY_FORMAT[format]) {
    return textArbitrary;
  }
  const plausibleValue = fc
    .date({min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true})
    .map(date => date.toISOString())
    .map(text => (format === 'date' ? text.split('T')[0] : text));
  return mixArbitraries(
    plausibleValue,
    fc.constantFrom(...EDGE_VALUES_BY_FORMAT[format]),
    2,
  );
}

function generateObject(
  {properties, required = [], additionalProperties},
  knownValues,
) {
  if (!properties) {
    return fc.dictionary(
      textArbitrary,
      generateValue(additionalProperties, '', knownValues),
    );
  }
  const entries = Object.entries(properties).map(([name, schema]) => [
    name,
    generateValue(schema, name, knownValues),
  ]);
  return fc.record(Object.fromEntries(entries), {requiredKeys: required});
}

function generateTypedValue(schemaOrReference, name, knownValues) {
  const schema = resolveReference(schemaOrReference);
  if (knownValues[name]) {
    return fc.constantFrom(...knownValues[name]);
  }
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  if (schema.anyOf) {
    return fc.oneof(
      ...schema.anyOf.map(option =>
        generateTypedValue(option, name, knownValues),
      ),
    );
  }
  switch (schema.type) {
    case 'string':
      return generateString(schema);
    case 'integer':
    case 'number':
      return mixArbitraries(
        fc.integer({min: 1, max: 90}),
        fc.constantFrom(...EDGE_NUMBERS),
        4,
      );
    case 'boolean':
      return fc.boolean();
    case 'array':
      return fc.array(generateValue(schema.items, '', knownValues), {
        minLength: 1,
        maxLength: 3,
      });
    case 'object':
      return generateObject(schema, knownValues);
    default:
      return fc.constant(null);
  }
}

/**
 * Returns an arbitrary for the field `name`. Most values have the type that
 * `schema` declares, or come from `knownValues[name]`, so that many requests
 * pass validation and reach the database.
 */
export function generateValue(schema, name, knownValues) {
  return mixArbitraries(
    generateTypedValue(schema, name, knownValues),
    fc.oneof(fc.jsonValue({maxDepth: 2}), textArbitrary),
    25,
  );
}
