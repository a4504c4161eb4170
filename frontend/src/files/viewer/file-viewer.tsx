import { previewErrors, previewsApi, type FileDetails, type NoPreviewReason } from '@pabal/contract/previews';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useApi } from '@/src/api/queries';
import { Button, IconButton } from '@/src/components/button';
import { Capsule } from '@/src/components/capsule';
import { Card } from '@/src/components/card';
import type { IconName } from '@/src/components/icon';
import { Inline, layout } from '@/src/components/layout';
import { EmptyState } from '@/src/components/states';
import { useLanguage } from '@/src/i18n';
import { palette, space } from '@/src/theme';
import { saveFile } from '../save';
import { askPage } from './ask-page';
import { ZOOM_STEPS, type PagesProps } from './page-layout';
import { Pending } from './page-list';
import { PdfPages } from './pdf-pages';
import { PicturePages } from './picture-pages';
import { useStrings } from './strings';
import { TextSheet } from './text-sheet';

const SHARE_OF_WINDOW = 0.65;

const reasonIcons: Record<NoPreviewReason, IconName> = {
  locked: 'lock-closed-outline',
  damaged: 'bandage-outline',
  too_large: 'expand-outline',
  unsupported: 'eye-off-outline',
};

function NoPreview({ file, reason }: { file: FileDetails; reason: NoPreviewReason }) {
  const t = useStrings();
  return (
    <EmptyState
      icon={reasonIcons[reason]}
      title={previewErrors[reason][useLanguage()]}
      hint={t('openElsewhere')}
      action={{ label: t('download'), icon: 'download-outline', onPress: () => saveFile(file) }}
    />
  );
}

function ZoomButtons({ zoom, onZoom }: Pick<PagesProps, 'zoom' | 'onZoom'>) {
  const t = useStrings();
  const stepTo = (step?: number) => ({ disabled: !step, onPress: () => step && onZoom(step) });
  return (
    <Inline gap="none">
      <IconButton
        icon="remove"
        label={t('zoomOut')}
        {...stepTo(ZOOM_STEPS.findLast((step) => step < zoom))}
      />
      <Button small kind="quiet" tone="grey" label={`${Math.round(zoom * 100)}%`} onPress={() => onZoom(1)} />
      <IconButton icon="add" label={t('zoomIn')} {...stepTo(ZOOM_STEPS.find((step) => step > zoom))} />
    </Inline>
  );
}

/** Fills its parent. Key it by the file's id and version. */
export function FileContent({ file }: { file: FileDetails }) {
  const t = useStrings();
  const [zoom, setZoom] = useState(1);
  const [page, setPage] = useState(1);
  const [goTo, setGoTo] = useState<PagesProps['goTo']>();
  const [wantsText, setWantsText] = useState(false);

  const { preview, actions } = file;
  if (preview.kind === 'none') return <NoPreview file={file} reason={preview.reason} />;
  const paged = preview.kind !== 'text' && !wantsText && preview;
  const Pages = preview.kind === 'pdf' ? PdfPages : PicturePages;

  async function choosePage(count: number) {
    const chosen = await askPage(count);
    if (chosen) setGoTo({ page: chosen });
  }

  function switchView() {
    setWantsText(!wantsText);
    setGoTo({ page });
    setZoom(1);
  }

  return (
    <View style={layout.grow}>
      <View style={layout.grow}>
        {paged ? (
          <Pages
            file={file}
            aspectRatios={paged.aspectRatios}
            zoom={zoom}
            goTo={goTo}
            onZoom={setZoom}
            onPage={setPage}
          />
        ) : (
          <TextSheet file={file} zoom={zoom} />
        )}
      </View>
      <Inline style={styles.toolbar}>
        <Inline grow wrap>
          {paged && paged.pageCount > 1 && (
            <Button
              small
              kind="outline"
              tone="grey"
              label={`${page} / ${paged.pageCount}`}
              onPress={() => choosePage(paged.pageCount)}
            />
          )}
          {!paged && <Capsule label={t('textOnly')} />}
          {preview.kind !== 'text' && actions.includes('readText') && (
            <Button
              small
              kind="quiet"
              icon={paged ? 'text-outline' : 'document-outline'}
              label={t(paged ? 'showText' : 'showPages')}
              onPress={switchView}
            />
          )}
        </Inline>
        <ZoomButtons zoom={zoom} onZoom={setZoom} />
      </Inline>
    </View>
  );
}

/** The viewer as a card in another screen. Showing it counts as reading the file. */
export function FileViewer({ file: { id, version } }: { file: { id: string; version?: number } }) {
  const { data, error, refetch } = useApi(previewsApi.details, { id, version });
  const height = useWindowDimensions().height * SHARE_OF_WINDOW;
  return (
    <Card style={[styles.card, data?.preview.kind !== 'none' && { height }]}>
      {data ? (
        <FileContent key={`${id}-${data.version}`} file={data} />
      ) : (
        <Pending error={error} refetch={refetch} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  toolbar: { paddingHorizontal: space.md, paddingVertical: 2, borderTopWidth: 1, borderColor: palette.rule },
});
