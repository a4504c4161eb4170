const someId = '00000000-0000-4000-8000-000000000000';

const byFormat = {
  uuid: [someId, 'ffffffff-ffff-ffff-ffff-ffffffffffff'],
  date: ['0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31', '2027-02-30'],
  'date-time': ['1900-01-01T00:00:00+23:59', '2199-12-31T23:59:59.999999999-23:59', '2027-01-01T00:00Z'],
};

const cursorOf = (keys) => Buffer.from(JSON.stringify(keys)).toString('base64url');

const texts = ['', ' ', '\0', '\ud800', `'"\\%_&|!:*()`, '-1', '1e999', 'ㄱ😀\r\n', '__proto__'];
const cursors = [null, {}, [], ['x', 'y'], [1e30], ['2027-01-01T00:00:00+23:59', someId]].map(cursorOf);

/** Values that sit at or just past the edges of a JSON Schema, and values of the wrong type. */
export function oddValues(schema, valid, name = '') {
  const options = schema.anyOf ?? schema.oneOf;
  if (options) return options.flatMap((option) => oddValues(option, valid, name));
  if (schema.enum) return [...schema.enum, 'constructor'];

  switch (schema.type) {
    case 'string':
      return [
        null,
        7,
        ...(name === 'cursor' ? cursors : (byFormat[schema.format] ?? [...texts, longest(schema)])),
      ];
    case 'integer':
    case 'number':
      return ['x', -1, 0, 0.333, 2 ** 31, 1e308, schema.maximum];
    case 'array':
      return [
        'x',
        [],
        [...(valid ?? []), ...(valid ?? [])],
        ...oddValues(schema.items ?? {}, valid?.[0]).map((item) => [item]),
      ];
    case 'object':
      return Object.entries(schema.properties ?? {}).flatMap(([key, property]) =>
        [undefined, ...oddValues(property, valid?.[key], key)].map((value) => ({ ...valid, [key]: value })),
      );
    default:
      return [null, true, false];
  }
}

/** Varied Hangul, which does not compress, and so is the hardest text to fit in an index. */
function longest({ maxLength = 5000 }) {
  return Array.from({ length: Math.min(maxLength, 200_000) }, (_, index) =>
    String.fromCharCode(0xac00 + ((index * index * 7919) % 11_171)),
  ).join('');
}
