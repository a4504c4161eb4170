import { previewsApi } from '@pabal/contract/previews';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';
import { openableUri } from '../download';
import { useContent } from './content';
import { MAX_ZOOM, MIN_ZOOM, PAGE_GAP, type PagesProps } from './page-layout';
import { Pending } from './page-list';

const FIT_WIDTH = 0;

export function PdfPages({ file, zoom, goTo, onPage }: PagesProps) {
  const { id, version, name } = file;
  const [failure, setFailure] = useState<unknown>();
  // Not the download's key: a copy that was only viewed must not stand in for a download in the log.
  const {
    data: uri,
    error,
    refetch,
  } = useContent(file, 'pdf', () =>
    openableUri(previewsApi.preview, { id, version }, name, `${id}-${version}-preview`),
  );
  // Back from the text view, the copy is not there yet when `setPage` would run.
  const [firstPage] = useState(goTo?.page ?? 1);
  const view = useRef<PdfRef>(null);
  useEffect(() => {
    if (goTo) view.current?.setPage(goTo.page);
  }, [goTo]);

  if (!uri) return <Pending error={error} refetch={refetch} />;
  if (failure) return <Pending error={failure} refetch={() => setFailure(undefined)} />;
  return (
    <Pdf
      ref={view}
      source={{ uri }}
      page={firstPage}
      // It pinches by itself. Feeding that scale back would make Android load the file again at every step.
      scale={zoom}
      minScale={MIN_ZOOM}
      maxScale={MAX_ZOOM}
      fitPolicy={FIT_WIDTH}
      spacing={PAGE_GAP}
      trustAllCerts={false}
      onPageChanged={(page) => onPage(page)}
      onError={setFailure}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });
