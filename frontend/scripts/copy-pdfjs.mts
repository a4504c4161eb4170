import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

// The browser loads PDF.js on demand, outside the bundle. Without the CMaps, Korean pages are blank.
const parts = [
  'legacy/build/pdf.min.mjs',
  'legacy/build/pdf.worker.min.mjs',
  'cmaps',
  'standard_fonts',
  'wasm',
  'iccs',
];

const source = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
const target = fileURLToPath(new URL('../public/pdfjs', import.meta.url));
for (const part of parts)
  await cp(path.join(source, part), path.join(target, path.basename(part)), { recursive: true });
