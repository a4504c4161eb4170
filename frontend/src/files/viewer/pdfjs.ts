import { previewsApi } from '@pabal/contract/previews';
import type * as Pdfjs from 'pdfjs-dist';
import { readBlob, type ShownFile } from './content';

const RANGE_BYTES = 1024 * 1024;
// Safari on a phone draws nothing on a larger canvas.
const MAX_CANVAS_PIXELS = 4096 * 4096;

const served = (path: string) => `${location.origin}/pdfjs/${path}`;

async function loadLibrary() {
  const pdfjs = (await import(/* @metro-ignore */ served('pdf.min.mjs'))) as typeof Pdfjs;
  pdfjs.GlobalWorkerOptions.workerSrc = served('pdf.worker.min.mjs');
  return pdfjs;
}

/** For the browser. Whoever opens a PDF destroys the returned task. */
export async function openPdf(source: { data: ArrayBuffer } | { range: Pdfjs.PDFDataRangeTransport }) {
  return (await loadLibrary()).getDocument({
    ...source,
    cMapUrl: served('cmaps/'),
    standardFontDataUrl: served('standard_fonts/'),
    wasmUrl: served('wasm/'),
    iccUrl: served('iccs/'),
    isEvalSupported: false,
    rangeChunkSize: RANGE_BYTES,
    disableAutoFetch: true,
    disableStream: true,
  });
}

/** Reads only the ranges that the pages in view need, for as long as the member stays signed in. */
export async function openStoredPdf(
  { id, version, size }: Omit<ShownFile, 'name' | 'mime'>,
  onError: (error: unknown) => void,
) {
  const range = new (await loadLibrary()).PDFDataRangeTransport(size, null);
  range.requestDataRange = (begin, end) =>
    void readBlob(previewsApi.preview, { id, version }, { headers: { Range: `bytes=${begin}-${end - 1}` } })
      .then(async (blob) => range.onDataRange(begin, new Uint8Array(await blob.arrayBuffer())))
      .catch(onError);
  return openPdf({ range });
}

/** Starts drawing a page on a new canvas of about this width. */
export function drawPage(page: Pdfjs.PDFPageProxy, pixelWidth: number, intent: 'display' | 'print') {
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(pixelWidth / width, Math.sqrt(MAX_CANVAS_PIXELS / (width * height)));
  const viewport = page.getViewport({ scale });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
  });
  return { canvas, drawing: page.render({ canvas, viewport, intent }) };
}
