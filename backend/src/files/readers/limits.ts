const MEGABYTE = 1024 * 1024;

/** What reading one file may cost. A file that needs more is reported as `too_large`. */
export const limits = {
  /** To open it, or to draw one page. */
  openingMs: 30_000,
  /** To read all its text, or to make a PDF of it. */
  wholeFileMs: 120_000,
  /** Of a reader's whole process, so buffers, WebAssembly and native libraries count. */
  memoryBytes: 1024 * MEGABYTE,
  unpackedBytes: 256 * MEGABYTE,
  zipEntries: 20_000,
  pixels: 120_000_000,
  /** Pages that are drawn into one PDF. */
  drawnPages: 200,
  /** Text past this is left out. */
  characters: 1_000_000,
};
