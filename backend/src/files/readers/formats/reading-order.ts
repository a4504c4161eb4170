interface Run {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** As shares of the letters' height. */
const BASELINE_DRIFT = 0.5;
const WORD_GAP = 0.15;

function joinLine(line: Run[]) {
  return line
    .toSorted((a, b) => a.x - b.x)
    .map((run, index, sorted) => {
      const left = sorted[index - 1];
      if (!left) return run.text;
      // Some writers make bold by drawing the same letters again, a hair to the right.
      if (run.text === left.text && run.x - left.x < left.width / 2) return '';
      return run.x - left.x - left.width > run.height * WORD_GAP ? ` ${run.text}` : run.text;
    })
    .join('');
}

/**
 * Lines keep the order in which they were drawn, which keeps columns and table cells whole. Each is then read
 * from the left, because some writers draw its digits and punctuation after its Hangul.
 */
export function inReadingOrder(runs: Run[]) {
  const lines: [Run, ...Run[]][] = [];
  for (const run of runs) {
    const line = lines.at(-1);
    if (line && Math.abs(run.y - line[0].y) <= Math.max(run.height, line[0].height) * BASELINE_DRIFT)
      line.push(run);
    else lines.push([run]);
  }
  return lines.map(joinLine).join('\n');
}
