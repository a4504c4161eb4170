import { previewsApi } from '@pabal/contract/previews';
import { Fragment, memo, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { call } from '@/src/api/client';
import { EmptyState } from '@/src/components/states';
import { Text } from '@/src/components/text';
import { palette, space } from '@/src/theme';
import { useContent, type ShownFile } from './content';
import { PAGE_GAP, READING_WIDTH } from './page-layout';
import { Pending } from './page-list';
import { useStrings } from './strings';

const FONT_SIZE = 15;
const LINES_AT_A_TIME = 150;
const SCREENS_AHEAD = 3;
const FAINT_INK = `${palette.paperInk}33`;

/** Lines, with any very long one in pieces, since a phone cannot draw an endless text. */
const linesOf = (text: string) => text.split('\n').flatMap((line) => line.match(/[^]{1,2000}/gu) ?? '');

/** A paragraph or, when it has tabs, a ruled row of cells. A blank cell keeps its place. */
const Line = memo(function Line({ text, zoom }: { text: string; zoom: number }) {
  const size = { fontSize: FONT_SIZE * zoom, lineHeight: FONT_SIZE * zoom * 1.55 };
  const [first, ...cells] = /\S *\t/.test(text) ? text.split('\t') : [text];
  return (
    <View style={[styles.line, cells.length > 0 && styles.row]}>
      <Text selectable style={[styles.ink, size]}>
        {first}
        {cells.map((cell, index) => (
          <Fragment key={index}>
            <Text aria-hidden style={[styles.divider, size]}>
              {'  |  '}
            </Text>
            {cell}
          </Fragment>
        ))}
      </Text>
    </View>
  );
});

/** A file's text on white paper, wrapped to the screen. */
export function TextSheet({ file, zoom }: { file: ShownFile; zoom: number }) {
  const t = useStrings();
  const { id, version, name } = file;
  const { data, error, refetch } = useContent(file, 'text', (signal) =>
    call(previewsApi.text, { id, version }, { signal, timeout: 0 }),
  );
  const lines = useMemo(() => linesOf(data?.text ?? ''), [data]);
  const [shownCount, setShownCount] = useState(LINES_AT_A_TIME);

  if (!data) return <Pending error={error} refetch={refetch} />;
  if (!data.text) return <EmptyState icon="document-outline" title={t('noText')} hint={t('noTextHint')} />;

  const notes = [data.isCut && t('textIsCut'), /\.hwp$/i.test(name) && t('hancomCredit')].filter(Boolean);

  function addLinesNearTheEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const screensLeft = (contentSize.height - contentOffset.y) / layoutMeasurement.height;
    if (screensLeft < SCREENS_AHEAD) setShownCount(Math.min(shownCount + LINES_AT_A_TIME, lines.length));
  }

  // Not a FlatList, which React Native does not allow inside a screen that scrolls.
  return (
    <ScrollView
      nestedScrollEnabled
      role="region"
      aria-label={t('previewOf', { name })}
      tabIndex={0}
      style={styles.desk}
      contentContainerStyle={styles.paper}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => addLinesNearTheEnd(nativeEvent)}
    >
      {lines.slice(0, shownCount).map((text, index) => (
        <Line key={index} text={text} zoom={zoom} />
      ))}
      <Text variant="second" style={[styles.ink, styles.notes]}>
        {notes.join('\n')}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  desk: { margin: PAGE_GAP },
  paper: {
    flexGrow: 1,
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    padding: '5%',
    backgroundColor: palette.paper,
  },
  line: { minHeight: space.lg, paddingVertical: 5 },
  row: { borderBottomWidth: 1, borderColor: FAINT_INK },
  divider: { color: FAINT_INK },
  ink: { color: palette.paperInk },
  notes: { marginTop: space.xl, opacity: 0.7 },
});
