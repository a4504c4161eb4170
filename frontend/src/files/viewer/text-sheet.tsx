import { previewsApi } from '@pabal/contract/previews';
import { Fragment, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { call } from '@/src/api/client';
import { EmptyState } from '@/src/components/states';
import { Text } from '@/src/components/text';
import { palette, space } from '@/src/theme';
import { useContent, type ShownFile } from './content';
import { PAGE_GAP, READING_WIDTH } from './page-layout';
import { Pending } from './page-list';
import { useStrings } from './strings';

const FONT_SIZE = 15;
const FAINT_INK = `${palette.paperInk}33`;

/** Lines, with any very long one in pieces, since a phone cannot draw an endless text. */
const linesOf = (text: string) => text.split('\n').flatMap((line) => line.match(/[^]{1,2000}/gu) ?? '');

/** A paragraph or, when it has tabs, a ruled row of cells. */
function Line({ text, zoom }: { text: string; zoom: number }) {
  const size = { fontSize: FONT_SIZE * zoom, lineHeight: FONT_SIZE * zoom * 1.55 };
  const [first, ...cells] = text.split(/(?<=\S) *\t+/);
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
}

/** A file's text on white paper, wrapped to the screen. */
export function TextSheet({ file, zoom }: { file: ShownFile; zoom: number }) {
  const t = useStrings();
  const { id, version, name } = file;
  const { data, error, refetch } = useContent(file, 'text', (signal) =>
    call(previewsApi.text, { id, version }, { signal, timeout: 0 }),
  );
  const lines = useMemo(() => linesOf(data?.text ?? ''), [data]);

  if (!data) return <Pending error={error} refetch={refetch} />;
  if (!data.text) return <EmptyState icon="document-outline" title={t('noText')} hint={t('noTextHint')} />;

  const notes = [data.isCut && t('textIsCut'), /\.hwp$/i.test(name) && t('hancomCredit')].filter(Boolean);
  return (
    <FlatList
      data={lines}
      initialNumToRender={40}
      maxToRenderPerBatch={40}
      role="region"
      aria-label={t('previewOf', { name })}
      tabIndex={0}
      style={styles.desk}
      contentContainerStyle={styles.paper}
      renderItem={({ item }) => <Line text={item} zoom={zoom} />}
      ListFooterComponent={
        <Text variant="second" style={[styles.ink, styles.notes]}>
          {notes.join('\n')}
        </Text>
      }
    />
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
