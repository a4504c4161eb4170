import { driveApi } from '@pabal/contract/drive';
import type { Folder } from '@pabal/contract/drive/folders';
import uniqBy from 'lodash/uniqBy';
import { useState, type ReactNode } from 'react';
import { useApi, useList } from '@/src/api/queries';
import { SearchBox } from '@/src/components/inputs/search-box';
import { Select } from '@/src/components/inputs/select';
import { Row } from '@/src/components/row';
import { InlineList } from '@/src/components/screens/list-screen';
import { useCommon } from '@/src/i18n/common';
import { rootNameOf } from '../places';
import { useStrings } from './strings';

export const rootOf = (folder: Folder) => ({ id: folder.rootId, name: rootNameOf(folder) });

type Place = ReturnType<typeof rootOf>;

interface Props {
  from: Folder;
  value: Place;
  onChange: (place: Place) => void;
  /** Gives way to the results of a search. */
  children: ReactNode;
}

/** Offers the file room and the newest shared folders, and a search when there are more. */
export function PlacePicker({ from, value, onChange, children }: Props) {
  const t = useStrings();
  const common = useCommon();
  const [q, setQ] = useState('');
  const fileRoom = useApi(driveApi.fileRoom, {}).data;
  const newest = useList(driveApi.sharedFolders, {});
  const matches = useList(driveApi.sharedFolders, { q }, { enabled: q !== '', keepPrevious: true });
  const places = uniqBy(
    [rootOf(from), ...(fileRoom ? [rootOf(fileRoom)] : []), ...(newest.items ?? []), value],
    'id',
  );

  function choose(place: Place | undefined) {
    setQ('');
    if (place) onChange(place);
  }

  return (
    <>
      <Select
        label={t('place')}
        options={places.map(({ id, name }) => ({ value: id, label: name }))}
        value={value.id}
        onChange={(id) => choose(places.find((place) => place.id === id))}
      />
      {newest.hasMore && <SearchBox key={value.id} label={t('searchPlaces')} value={q} onChange={setQ} />}
      {q ? (
        <InlineList
          list={matches}
          empty={{ icon: 'search', title: common('noMatch'), hint: common('noMatchHint') }}
          renderItem={(folder) => (
            <Row
              icon="folder-outline"
              title={folder.name}
              second={folder.owner.name}
              onPress={() => choose(folder)}
            />
          )}
        />
      ) : (
        children
      )}
    </>
  );
}
