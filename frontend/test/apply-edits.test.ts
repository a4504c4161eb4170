import fc from 'fast-check';
import { applyEdits } from '@/src/utils/apply-edits';

const people = ['a', 'b', 'c', 'd'];
const record = fc.record({
  name: fc.constantFrom('x', 'y', 'z'),
  readers: fc.record({ company: fc.boolean(), ids: fc.shuffledSubarray(people) }),
});

test('each field and list entry is as the user left it if they changed it, and otherwise as it is now', () => {
  const facts = [
    ({ name }) => name,
    ({ readers }) => readers.company,
    ...people.map((id) => (it) => it.readers.ids.filter((other) => other === id).length),
  ];
  fc.assert(
    fc.property(record, record, record, (opened, edited, latest) => {
      const saved = applyEdits(opened, edited, latest);
      for (const fact of facts)
        expect(fact(saved)).toBe(fact(fact(edited) === fact(opened) ? latest : edited));
      expect(applyEdits(opened, edited, opened)).toEqual(edited);
    }),
    { seed: 9, numRuns: 300 },
  );
});
