const X_RESOLUTION = 282;
const Y_RESOLUTION = 283;
const ENTRY_BYTES = 12;
const CLASSIC_TIFF = 42;
const TALLEST_PIXEL = 4;

/**
 * How many times taller than wide each page's pixels are. A standard fax has 204 dots an inch across and 98
 * down, and sharp reports only the first figure.
 */
export function pixelHeights(tiff: Buffer, pageCount: number) {
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const isLittleEndian = tiff.toString('latin1', 0, 2) === 'II';
  const short = (at: number) => view.getUint16(at, isLittleEndian);
  const long = (at: number) => view.getUint32(at, isLittleEndian);
  let linkAt = 4;

  return Array.from({ length: pageCount }, () => {
    if (short(2) !== CLASSIC_TIFF) return 1;
    const directory = long(linkAt);
    const entries = Array.from(
      { length: short(directory) },
      (_, index) => directory + 2 + index * ENTRY_BYTES,
    );
    linkAt = directory + 2 + entries.length * ENTRY_BYTES;

    function fraction(tag: number) {
      const entry = entries.find((at) => short(at) === tag);
      const at = entry ? long(entry + 8) : Infinity;
      return at + 8 <= tiff.length ? long(at) / long(at + 4) : NaN;
    }

    const height = fraction(X_RESOLUTION) / fraction(Y_RESOLUTION);
    return height > 1 && height <= TALLEST_PIXEL ? height : 1;
  });
}
