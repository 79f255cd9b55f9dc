import fc from 'fast-check';

import {
  INVALID_CURSORS,
  INVALID_HEADERS,
  INVALID_PERCENT_ENCODINGS,
  listEdgeValues,
  WRONG_TYPES,
} from './invalid-values';

function encodeUrlValue(value) {
  return encodeURIComponent(String(value).toWellFormed());
}

function describeUrlField(location, name, validValue) {
  return {
    keys: [location, name],
    edgeValues: name === 'cursor' ? INVALID_CURSORS : listEdgeValues(validValue).map(encodeUrlValue),
    randomValue: fc.oneof(
      fc.constantFrom(...INVALID_PERCENT_ENCODINGS, 'NaN', '1e999', `1&${name}=2`),
      fc.string({ unit: 'binary' }).map(encodeUrlValue),
    ),
  };
}

function describeFileField(validFile) {
  return {
    keys: ['file'],
    edgeValues: [undefined, Buffer.alloc(0), validFile.subarray(0, 20), validFile.subarray(0, -10)],
    randomValue: fc
      .tuple(fc.nat(validFile.length - 1), fc.nat(255))
      .map(([index, byte]) => Buffer.from(validFile).fill(byte, index, index + 1)),
  };
}

function listBodyFields(keys, validValue) {
  const field = {
    keys,
    edgeValues: listEdgeValues(validValue),
    randomValue: fc.oneof(fc.constantFrom(...WRONG_TYPES), fc.jsonValue({ maxDepth: 1, stringUnit: 'binary' })),
  };
  const entries = validValue instanceof Object ? Object.entries(validValue) : [];
  return [field, ...entries.flatMap(([key, value]) => listBodyFields([...keys, key], value))];
}

/** Returns the fields of the valid request, and the optional fields that only the route's schemas name. */
function listFields(route, { params, query, form = {}, body, file }) {
  const paramNames = route.path.match(/(?<=:)\w+/g) ?? [];
  const queryNames = Object.keys({ ...route.query?.shape, ...query });
  const omittedBodyNames = Object.keys(route.body?.shape ?? {}).filter((name) => !(name in body));
  return [
    ...paramNames.map((name) => describeUrlField('params', name, params[name])),
    ...queryNames.map((name) => describeUrlField('query', name, query?.[name])),
    ...Object.keys(form).map((name) => describeUrlField('form', name, form[name])),
    ...(file ? [describeFileField(file)] : []),
    ...(body ? listBodyFields(['body'], body) : []),
    ...omittedBodyNames.flatMap((name) => listBodyFields(['body', name], undefined)),
    ...Object.entries(INVALID_HEADERS).map(([name, values]) => ({
      keys: ['headers', name],
      edgeValues: [],
      randomValue: fc.constantFrom(...values),
    })),
  ];
}

/** A change sets the field at `keys` to `value`. `edgeChanges` has every edge value of every field. */
export function createInputChanges(route, validInput) {
  const fields = listFields(route, validInput);
  return {
    fieldCount: fields.length,
    edgeChanges: fields.flatMap(({ keys, edgeValues }) => edgeValues.map((value) => ({ keys, value }))),
    randomChange: fc.oneof(...fields.map(({ keys, randomValue }) => randomValue.map((value) => ({ keys, value })))),
  };
}

export function applyChange(input, { keys: [key, ...remainingKeys], value }) {
  if (key === undefined) {
    return value;
  }
  const copy = Array.isArray(input) ? [...input] : { ...input };
  copy[key] = applyChange(copy[key], { keys: remainingKeys, value });
  return copy;
}
