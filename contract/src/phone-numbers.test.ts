import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPhoneNumber, parseNumberList, toE164 } from './phone-numbers';

test('every way of writing a mobile number is one recipient', () => {
  const ways = [
    '1023456789',
    "'01023456789",
    '+82 010-2345-6789',
    '010.2345.6789',
    '０１０－２３４５－６７８９',
    '010 2345 6789',
    '(+82) 10–2345–6789',
    '821023456789',
  ];
  expect(parseNumberList(ways.join('\n'))).toEqual({
    numbers: ['+821023456789'],
    invalid: [],
    duplicates: ways.length - 1,
  });
});

test.for([
  ['02-345-6789', '+8223456789'],
  ['(031) 234-5678', '+82312345678'],
  ['312345678', '+82312345678'],
  ['070-7123-4567', '+827071234567'],
  ['0504-123-4567', '+825041234567'],
  ['1588-1234', '+8215881234'],
  ['+1 213 373 4253', '+12133734253'],
])('%s is %s, and reads back from how it is shown', ([typed, e164]) => {
  expect(toE164(typed)).toBe(e164);
  expect(toE164(formatPhoneNumber(e164))).toBe(e164);
});

test.for(['/', ',', ';', '\t', '\n', '\r\n', ' ', '，'])('%j separates recipients', (separator) => {
  expect(parseNumberList(`010-2345-6789${separator}010-3456-7890`).numbers).toEqual([
    '+821023456789',
    '+821034567890',
  ]);
});

test.for([
  '010-2345-678',
  '102345678',
  '02-2345-678',
  '2345-6789',
  '345-6789',
  '1.02346E+09',
  '010-2345-67890',
  '김부장',
  '02-345-6789~90',
])('%s is listed as invalid', (entry) => {
  expect(parseNumberList(entry)).toEqual({ numbers: [], invalid: [entry], duplicates: 0 });
});

test('reading a list that was already read changes nothing', () => {
  const entry = fc.oneof(
    fc.stringMatching(/^(\+82|0|)(10|2|31|70)-?\d{3,4}[ .-]?\d{4}$/),
    fc.stringMatching(/^\+?\d{6,14}$/),
    fc.string(),
  );
  fc.assert(
    fc.property(fc.array(entry), (entries) => {
      const { numbers } = parseNumberList(entries.join(','));
      expect(parseNumberList(numbers.join(','))).toEqual({ numbers, invalid: [], duplicates: 0 });
    }),
    { seed: 1, numRuns: 500 },
  );
});
