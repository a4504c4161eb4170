import { previewsApi } from '@pabal/contract/previews';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { dataUriOf, readBlob, useContent, type ShownFile } from './content';
import type { PagesProps } from './page-layout';
import { PageList, Pending } from './page-list';
import { useStrings } from './strings';

// Long enough to scroll back to a page.
const KEPT_MS = 60_000;

function PicturePage({ file, page }: { file: ShownFile; page: number }) {
  const t = useStrings();
  const { id, version } = file;
  const { data, error, refetch } = useContent(
    file,
    page,
    (signal) => readBlob(previewsApi.preview, { id, version, page }, { signal }).then(dataUriOf),
    { keptMs: KEPT_MS },
  );
  if (!data) return <Pending error={error} refetch={refetch} />;
  return (
    <Image
      source={data}
      accessibilityLabel={t('page', { page })}
      contentFit="fill"
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Pages that the server draws: pictures, TIFF, HWP and HWPX. */
export function PicturePages(props: PagesProps) {
  return <PageList {...props}>{(page) => <PicturePage file={props.file} page={page} />}</PageList>;
}
