import type { Endpoint, InputOf } from '@pabal/contract/core/endpoint';
import type { PDFPageProxy } from 'pdfjs-dist';
import { onSignOut } from '@/src/api/session';
import { readBlob } from './viewer/content';
import { drawPage, openPdf } from './viewer/pdfjs';

const PIXELS_PER_POINT = 200 / 72;

const SHEET_STYLE = `
  @page { size: A4; margin: 0 }
  @page wide { size: A4 landscape }
  html, body { height: 100%; margin: 0 }
  img { display: block; width: 210mm; height: 296mm; object-fit: contain; break-inside: avoid }
  img.wide { page: wide; width: 297mm; height: 209mm }`;

// It stays until the next print, because a phone's browser reads it after `print()` has returned.
let lastFrame: HTMLIFrameElement | undefined;

onSignOut(() => lastFrame?.remove());

async function pictureOf(page: PDFPageProxy) {
  const { width, height } = page.getViewport({ scale: 1 });
  const { canvas, drawing } = drawPage(page, width * PIXELS_PER_POINT, 'print');
  await drawing.promise;
  page.cleanup();
  return `<img class="${width > height ? 'wide' : ''}" src="${canvas.toDataURL('image/jpeg', 0.9)}">`;
}

/** Prints pictures of the pages, since a phone's browser cannot show a PDF in a frame. */
export async function sendToPrinter<E extends Endpoint>(endpoint: E, input: InputOf<E>, name: string) {
  const task = await openPdf({ data: await (await readBlob(endpoint, input)).arrayBuffer() });
  let sheets = '';
  try {
    const pdf = await task.promise;
    for (let page = 1; page <= pdf.numPages; page++) sheets += await pictureOf(await pdf.getPage(page));
  } finally {
    await task.destroy();
  }

  const frame = Object.assign(document.createElement('iframe'), {
    title: name,
    srcdoc: `<!doctype html><style>${SHEET_STYLE}</style>${sheets}`,
  });
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.onload = () => {
    if (frame.contentDocument) frame.contentDocument.title = name;
    frame.contentWindow?.print();
  };
  lastFrame?.remove();
  lastFrame = document.body.appendChild(frame);
}
