import { Fragment, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import type { ListQuery } from '@/src/api/queries';
import { useCommon } from '@/src/i18n/common';
import { space, tones } from '@/src/theme';
import { Button } from '../button';
import { SearchBox, type SearchProps } from '../inputs/search-box';
import { Column, layout } from '../layout';
import { EmptyState, ErrorState, Skeleton, StaleBanner, type EmptyProps } from '../states';
import { ScreenHead, type HeadProps } from './screen-head';

interface ListProps<Item> {
  list: ListQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: EmptyProps;
  /** With a filter on, an empty list is "no match" and not "nothing yet". A search counts by itself. */
  isFiltered?: boolean;
  /** No gap between rows, as in a timeline. */
  joined?: boolean;
}

interface ScreenProps<Item> extends HeadProps, ListProps<Item> {
  search?: SearchProps;
  /** Tabs and filter chips, which stay in view. */
  filters?: ReactNode;
  /** Content above the rows, which scrolls with them. */
  header?: ReactNode;
}

function NoRows<Item>({ list, empty, isFiltered }: Omit<ListProps<Item>, 'renderItem'>) {
  const t = useCommon();
  if (!list.items)
    return list.error ? <ErrorState error={list.error} onRetry={list.refetch} /> : <Skeleton />;
  return isFiltered ? (
    <EmptyState icon="search-outline" title={t('noMatch')} hint={t('noMatchHint')} />
  ) : (
    <EmptyState {...empty} />
  );
}

/** Every list: paging, skeletons, empty and error states, pull to refresh, and double-tap to the top. */
export function ListScreen<Item extends { id: string }>(props: ScreenProps<Item>) {
  const { list, renderItem, empty, isFiltered, joined, search, filters, header, ...head } = props;
  const t = useCommon();
  const rows = useRef<FlatList<Item>>(null);
  const [isPulled, setIsPulled] = useState(false);
  const count = list.items
    ? t(list.hasMore ? 'itemCountOrMore' : 'itemCount', { count: list.items.length })
    : ' ';

  function pull() {
    setIsPulled(true);
    void list.refetch().finally(() => setIsPulled(false));
  }

  return (
    <View style={layout.grow}>
      <ScreenHead
        {...head}
        second={head.second ?? count}
        onDoubleTap={() => rows.current?.scrollToOffset({ offset: 0, animated: false })}
      />
      {Boolean(search || filters) && (
        <Column gap="xs" style={styles.controls}>
          {search && <SearchBox {...search} />}
          {filters}
        </Column>
      )}
      <FlatList
        ref={rows}
        testID="list"
        tabIndex={0}
        data={list.items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <View style={!joined && styles.spaced}>{renderItem(item, index)}</View>
        )}
        onEndReached={list.loadMore}
        onEndReachedThreshold={2}
        windowSize={7}
        initialNumToRender={12}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
        refreshControl={<RefreshControl refreshing={isPulled} onRefresh={pull} tintColor={tones.green.ink} />}
        ListHeaderComponent={
          <Column style={Boolean(header || list.error) && styles.spaced}>
            {list.items && <StaleBanner error={list.error} onRetry={list.refetch} />}
            {header}
          </Column>
        }
        ListEmptyComponent={
          <NoRows list={list} empty={empty} isFiltered={isFiltered || Boolean(search?.value)} />
        }
        ListFooterComponent={
          list.hasMore && !list.error ? (
            <View aria-hidden>
              <Skeleton rows={1} />
            </View>
          ) : null
        }
      />
    </View>
  );
}

/** A short list inside a detail or a dialog. It pages with a button. */
export function InlineList<Item extends { id: string }>({ renderItem, joined, ...state }: ListProps<Item>) {
  const t = useCommon();
  const { items, hasMore, loadMore } = state.list;
  if (!items?.length) return <NoRows {...state} />;
  return (
    <Column gap={joined ? 'none' : 'sm'}>
      {items.map((item, index) => (
        <Fragment key={item.id}>{renderItem(item, index)}</Fragment>
      ))}
      {hasMore && <Button kind="quiet" label={t('showMore')} onPress={loadMore} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  rows: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xl },
  spaced: { paddingBottom: space.sm },
});
