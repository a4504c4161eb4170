import { readdir, readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

// Browsers offer Brotli only over HTTPS, so gzip is needed too.
const encoders = { br: promisify(brotliCompress), gz: promisify(gzip) };

const names = (await readdir('dist/web', { recursive: true })).filter((name) =>
  /\.(m?js|css|ttf|wasm)$/.test(name),
);
await Promise.all(
  names.map(async (name) => {
    const content = await readFile(`dist/web/${name}`);
    for (const [ending, encode] of Object.entries(encoders))
      await writeFile(`dist/web/${name}.${ending}`, await encode(content));
  }),
);
