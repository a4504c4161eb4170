import { documentsApi } from '@pabal/contract/documents';
import { wordsOf } from '@pabal/contract/documents/matching';
import type { DocumentHit } from '@pabal/contract/documents/records';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useList } from '@/src/api/queries';
import { SearchBox } from '@/src/components/inputs/search-box';
import { Dialog } from '@/src/components/overlays/dialog';
import { InlineList } from '@/src/components/screens/list-screen';
import { DocumentRow } from './document-row';
import { useStrings } from './strings';

// A fixed height keeps the search box still while the results change.
const results = { height: 420 };

/** Searches the archive from another screen. Open for as long as it is rendered. */
export function DocumentPicker({
  onPick,
  onClose,
}: {
  onPick: (hit: DocumentHit) => void;
  onClose: () => void;
}) {
  const t = useStrings();
  const [q, setQ] = useState('');
  const list = useList(documentsApi.search, { q: q.trim(), limit: 20 }, { keepPrevious: true });

  function pick(hit: DocumentHit) {
    onPick(hit);
    onClose();
  }

  return (
    <Dialog scrolls={false} title={t('chooseDocument')} onClose={onClose}>
      <SearchBox label={t('searchLabel')} value={q} onChange={setQ} />
      <ScrollView keyboardShouldPersistTaps="handled" style={results}>
        <InlineList
          list={list}
          isFiltered={Boolean(q)}
          empty={{ icon: 'archive-outline', title: t('emptyTitle'), hint: t('emptyHint') }}
          renderItem={(hit) => <DocumentRow hit={hit} words={wordsOf(q)} onPress={() => pick(hit)} />}
        />
      </ScrollView>
    </Dialog>
  );
}
