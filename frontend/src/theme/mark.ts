/** A folded letter in flight, on a 48 by 48 grid. The app and its icons draw the same strokes. */
export const markStrokes = [
  'M18 13H44L39 35H13Z',
  'M18 13L28 26L44 13',
  'M6 18H11',
  'M3 24H9.5',
  'M4.5 30H8',
];
export const markStrokeWidth = 3;
