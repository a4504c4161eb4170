import type { PDFDocumentProxy, RenderTask } from 'pdfjs-dist';
import { useEffect, useRef, useState } from 'react';
import type { PagesProps } from './page-layout';
import { PageList, Pending } from './page-list';
import { drawPage, openStoredPdf } from './pdfjs';
import { useStrings } from './strings';

interface PageProps {
  pdf: PDFDocumentProxy;
  page: number;
  width: number;
}

function PdfPage({ pdf, page, width }: PageProps) {
  const label = useStrings()('page', { page });
  const holder = useRef<HTMLDivElement>(null);
  const [isDrawn, setIsDrawn] = useState(false);
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    let isWanted = true;
    let started: RenderTask | undefined;

    async function draw() {
      const source = await pdf.getPage(page);
      if (!isWanted) return;
      const { canvas, drawing } = drawPage(source, width * devicePixelRatio, 'display');
      started = drawing;
      await drawing.promise;
      // The last canvas stays, stretched, until this one is whole, so that zooming never flashes.
      Object.assign(canvas.style, { width: '100%', height: '100%', display: 'block' });
      holder.current?.replaceChildren(Object.assign(canvas, { role: 'img', ariaLabel: label }));
      setIsDrawn(true);
    }

    if (!error) draw().catch((thrown: unknown) => isWanted && setError(thrown));
    return () => {
      isWanted = false;
      started?.cancel();
    };
  }, [pdf, page, width, label, error]);

  return (
    <>
      <div ref={holder} hidden={Boolean(error)} style={{ height: '100%' }} />
      {(!isDrawn || Boolean(error)) && <Pending error={error} refetch={() => setError(undefined)} />}
    </>
  );
}

export function PdfPages(props: PagesProps) {
  const { id, version, size } = props.file;
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    if (error) return;
    let isWanted = true;
    const fail = (thrown: unknown) => isWanted && setError(thrown);
    const opening = openStoredPdf({ id, version, size }, fail);
    opening.then(async (task) => setPdf(await task.promise)).catch(fail);
    return () => {
      isWanted = false;
      setPdf(undefined);
      opening.then((task) => task.destroy()).catch(fail);
    };
  }, [id, version, size, error]);

  if (!pdf || error) return <Pending error={error} refetch={() => setError(undefined)} />;
  return <PageList {...props}>{(page, width) => <PdfPage pdf={pdf} page={page} width={width} />}</PageList>;
}
