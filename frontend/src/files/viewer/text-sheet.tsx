import { previewsApi } from '@pabal/contract/previews';
import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { call } from '@/src/api/client';
import { EmptyState } from '@/src/components/states';
import { Text } from '@/src/components/text';
import { palette, space } from '@/src/theme';
import { useContent, type ShownFile } from './content';
import { PAGE_GAP, READING_WIDTH } from './page-layout';
import { Pending } from './page-list';
import { useStrings } from './strings';

const FONT_SIZE = 15;

/** Blocks of whole lines, since a phone cannot draw one very long text. */
const blocksOf = (text: string) =>
  (text.match(/[^]{1,2000}(\n|$)|[^]{2000}/gu) ?? []).map((block) => block.replace(/\n$/, ' '));

/** A file's text on white paper, wrapped to the screen. */
export function TextSheet({ file, zoom }: { file: ShownFile; zoom: number }) {
  const t = useStrings();
  const { id, version, name } = file;
  const { data, error, refetch } = useContent(file, 'text', (signal) =>
    call(previewsApi.text, { id, version }, { signal, timeout: 0 }),
  );
  const blocks = useMemo(() => blocksOf(data?.text ?? ''), [data]);

  if (!data) return <Pending error={error} refetch={refetch} />;
  if (!data.text) return <EmptyState icon="document-outline" title={t('noText')} hint={t('noTextHint')} />;

  const size = { fontSize: FONT_SIZE * zoom, lineHeight: FONT_SIZE * zoom * 1.65 };
  const notes = [data.isCut && t('textIsCut'), /\.hwp$/i.test(name) && t('hancomCredit')].filter(Boolean);
  return (
    <FlatList
      data={blocks}
      role="region"
      aria-label={t('previewOf', { name })}
      tabIndex={0}
      style={styles.desk}
      contentContainerStyle={styles.paper}
      renderItem={({ item }) => (
        <Text selectable style={[styles.ink, size]}>
          {item}
        </Text>
      )}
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
  ink: { color: palette.paperInk },
  notes: { marginTop: space.xl, opacity: 0.7 },
});
