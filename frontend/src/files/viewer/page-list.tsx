import { isPicture } from '@pabal/contract/previews';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { layout } from '@/src/components/layout';
import { ErrorState } from '@/src/components/states';
import { useCommon } from '@/src/i18n/common';
import { palette } from '@/src/theme';
import {
  clampZoom,
  layOutPages,
  PAGE_GAP,
  READING_WIDTH,
  type PagesProps,
  type Size,
  type ZoomAreaHandle,
} from './page-layout';
import { useStrings } from './strings';
import { ZoomArea } from './zoom-area';

// A narrower picture, such as a long receipt, is read by scrolling.
const NARROWEST_PHOTO = 0.5;

interface Props extends PagesProps {
  children: (page: number, width: number) => ReactNode;
}

/** Pages fit the width, and a lone photo fits whole. */
function fittingWidth({ file, aspectRatios }: PagesProps, viewport: Size) {
  const [ratio = 0] = aspectRatios;
  const isPhoto = isPicture(file) && aspectRatios.length === 1 && ratio >= NARROWEST_PHOTO;
  const widest = isPhoto ? Math.floor((viewport.height - 2 * PAGE_GAP) * ratio) : READING_WIDTH;
  return Math.min(viewport.width - 2 * PAGE_GAP, widest);
}

function MeasuredPages(props: Props & { viewport: Size }) {
  const { file, aspectRatios, viewport, zoom, goTo, onZoom, onPage, children } = props;
  const t = useStrings();
  const area = useRef<ZoomAreaHandle>(null);
  const width = fittingWidth(props, viewport) * zoom;
  const pages = useMemo(() => layOutPages(aspectRatios, viewport, width), [aspectRatios, viewport, width]);
  // As a share of the whole, so that the same pages stay mounted through a zoom.
  const [scrolled, setScrolled] = useState(0);
  const y = scrolled * pages.content.height;

  const current = pages.pageAt(y);
  useEffect(() => onPage(current), [onPage, current]);

  const show = useEffectEvent((page: number) =>
    area.current?.scrollTo((pages.frames[page - 1]?.top ?? 0) - PAGE_GAP),
  );
  useEffect(() => {
    if (goTo) show(goTo.page);
  }, [goTo]);

  return (
    <ZoomArea
      ref={area}
      label={t('previewOf', { name: file.name })}
      viewport={viewport}
      content={pages.content}
      onScroll={(offset) => setScrolled(offset / pages.content.height)}
      onPinch={(factor) => onZoom(clampZoom(zoom * factor))}
    >
      {pages.framesNear(y).map(({ page, ...frame }) => (
        <View key={page} style={[styles.page, frame]}>
          {children(page, width)}
        </View>
      ))}
    </ZoomArea>
  );
}

/** Mounts only the pages near the viewport, however long the file is. */
export function PageList(props: Props) {
  const [viewport, setViewport] = useState<Size>();
  return (
    <View
      style={[layout.grow, styles.clipped]}
      // A screen that another covers measures zero, and must not lose its place over it.
      onLayout={({ nativeEvent: { layout: size } }) => size.height > 0 && setViewport(size)}
    >
      {viewport && <MeasuredPages {...props} viewport={viewport} />}
    </View>
  );
}

/** Stands in for content that is on its way, or did not come. */
export function Pending({ error, refetch }: { error: unknown; refetch: () => unknown }) {
  const t = useCommon();
  return (
    <View style={[StyleSheet.absoluteFill, layout.centered]}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <ActivityIndicator aria-label={t('loading')} color={palette.inkSoft} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  page: { position: 'absolute', backgroundColor: palette.rule },
});
