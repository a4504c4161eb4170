import { useState } from 'react';
import { Chip, ChipGroup } from '@/src/components/inputs/chips';
import { SearchBox } from '@/src/components/inputs/search-box';
import { Dialog } from '@/src/components/overlays/dialog';
import { Loaded } from '@/src/components/states';
import { Text } from '@/src/components/text';
import { useCommon } from '@/src/i18n/common';
import { useStrings } from './strings';
import { useTagSuggestions } from './use-tag-suggestions';

interface Props {
  chosen: string;
  onPick: (tag?: string) => void;
  onClose: () => void;
}

export function TagDialog({ chosen, onPick, onClose }: Props) {
  const t = useStrings();
  const common = useCommon();
  const [typed, setTyped] = useState('');
  const suggestions = useTagSuggestions(typed);
  return (
    <Dialog title={t('tag')} onClose={onClose}>
      <SearchBox label={common('search')} value={typed} onChange={setTyped} />
      <Loaded query={suggestions}>
        {({ items }) => (
          <ChipGroup>
            <Chip label={common('all')} chosen={!chosen} onPress={() => onPick()} />
            {items.map((tag) => (
              <Chip key={tag} label={`#${tag}`} chosen={tag === chosen} onPress={() => onPick(tag)} />
            ))}
            {items.length === 0 && <Text variant="second">{t('noTags')}</Text>}
          </ChipGroup>
        )}
      </Loaded>
    </Dialog>
  );
}
