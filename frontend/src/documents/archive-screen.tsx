import { documentsApi } from '@pabal/contract/documents';
import { wordsOf } from '@pabal/contract/documents/matching';
import { router } from 'expo-router';
import { useState } from 'react';
import { useList } from '@/src/api/queries';
import { useIdentity } from '@/src/api/session';
import { ListScreen } from '@/src/components/screens/list-screen';
import { SplitView, useSelection } from '@/src/components/screens/split-view';
import { chooseFiles } from '@/src/files/choose-files';
import { DropZone } from '@/src/files/drop-zone';
import type { LocalFile } from '@/src/files/local-file';
import { useUrlState } from '@/src/hooks/use-url-state';
import { BatchDialog } from './batch-dialog';
import { DocumentDetailScreen } from './document-detail';
import { DocumentRow } from './document-row';
import { FilterBar, useFilters } from './filter-bar';
import { useStrings } from './strings';

function DocumentList({ onBatch }: { onBatch: (files: LocalFile[]) => void }) {
  const t = useStrings();
  const isAdmin = useIdentity().member.role === 'admin';
  const { selectedId, select } = useSelection('/documents');
  const [q, setQ] = useUrlState('q');
  const { filters, isFiltered } = useFilters();
  const list = useList(documentsApi.search, { q: q.trim(), ...filters }, { keepPrevious: true });
  const words = wordsOf(q);
  const register = () => router.push('/documents/new');

  return (
    <ListScreen
      title={t('archive')}
      add={{ label: t('register'), onPress: register }}
      menu={[
        {
          label: t('registerMany'),
          icon: 'documents-outline',
          onPress: async () => onBatch(await chooseFiles()),
        },
        isAdmin && {
          label: t('types'),
          icon: 'pricetags-outline',
          onPress: () => router.push('/documents/types'),
        },
      ]}
      search={{ label: t('searchLabel'), value: q, onChange: setQ }}
      filters={<FilterBar typesShown={list.items?.map(({ type }) => type) ?? []} />}
      isFiltered={isFiltered}
      list={list}
      empty={{
        icon: 'archive-outline',
        title: t('emptyTitle'),
        hint: t('emptyHint'),
        action: { label: t('registerTitle'), onPress: register },
      }}
      renderItem={(hit) => (
        <DocumentRow
          hit={hit}
          words={words}
          selected={hit.id === selectedId}
          onPress={() => select(hit.id)}
        />
      )}
    />
  );
}

export function ArchiveScreen() {
  const [batch, setBatch] = useState<LocalFile[]>([]);
  return (
    <DropZone grow onDrop={setBatch}>
      <SplitView
        icon="archive-outline"
        list={<DocumentList onBatch={setBatch} />}
        detail={(id) => <DocumentDetailScreen id={id} />}
      />
      {batch.length > 0 && <BatchDialog files={batch} onClose={() => setBatch([])} />}
    </DropZone>
  );
}
