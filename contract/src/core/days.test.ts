import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, dayOf, endOfDay, startOfDay } from './days';

test('every instant lies between the start and the end of its own day, and the next day follows at once', () => {
  const instants = fc.date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true });
  const zones = fc.constantFrom('Asia/Seoul', 'America/Los_Angeles', 'Europe/London', 'Pacific/Kiritimati');
  fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      const day = dayOf(instant, zone);
      expect(startOfDay(day, zone) <= instant && instant <= endOfDay(day, zone)).toBe(true);
      expect(dayOf(new Date(+endOfDay(day, zone) + 1), zone)).toBe(addDays(day, 1));
    }),
    { seed: 7 },
  );
});
