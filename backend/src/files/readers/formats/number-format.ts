const DAY_SECONDS = 86_400;
const LAST_DAY = 2_957_003;
const EPOCH = Date.UTC(1899, 11, 30);
const EPOCH_1904 = Date.UTC(1904, 0, 1);

/** By their ids in Korean Excel. */
const builtIn: [format: string, ids: number[]][] = [
  ['#,##0', [3, 4, 5, 6, 7, 8, 37, 38, 39, 40, 41, 42, 43, 44]],
  ['0%', [9, 10]],
  ['y-m-d', [14, 15, 16, 17, 27, 28, 29, 30, 31, 34, 35, 36, 50, 51, 52, 53, 54, 55, 56, 57, 58]],
  ['h:mm', [18, 19, 20, 21, 32, 33]],
  ['y-m-d h:mm', [22]],
];

export const builtInFormat = (id: number) => builtIn.find(([, ids]) => ids.includes(id))?.[0] ?? '';

const plain = new Intl.NumberFormat('en', { maximumSignificantDigits: 15, useGrouping: false });
const grouped = new Intl.NumberFormat('en', { maximumFractionDigits: 2 });

/** A cell's number as the kind of thing that its format makes it: a date, a time, a share or an amount. */
export function formatNumber(value: number, format: string, countsFrom1904: boolean) {
  const symbols = format.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, '');
  const hasDay = /[yd]/i.test(symbols);
  const hasTime = /h/i.test(symbols);

  if ((hasDay || hasTime) && value >= 0 && value <= LAST_DAY) {
    const instant = (countsFrom1904 ? EPOCH_1904 : EPOCH) + Math.round(value * DAY_SECONDS) * 1000;
    return new Date(instant)
      .toISOString()
      .replace('T', ' ')
      .slice(hasDay ? 0 : 11, hasTime ? 16 : 10);
  }
  if (symbols.includes('%')) return `${grouped.format(value * 100)}%`;
  return (symbols.includes('#,#') ? grouped : plain).format(value);
}
