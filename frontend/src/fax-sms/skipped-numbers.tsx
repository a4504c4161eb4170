import type { Channel } from '@pabal/contract/fax-sms/records';
import { useState } from 'react';
import { Banner } from '@/src/components/states';
import { useCommon } from '@/src/i18n/common';
import { useStrings } from './strings';

const LISTED_AT_FIRST = 20;

interface Props {
  channel: Channel;
  invalid: string[];
  duplicates: number;
  namesWithoutNumber?: string[];
}

export function SkippedNumbers({ channel, invalid, duplicates, namesWithoutNumber: names = [] }: Props) {
  const t = useStrings();
  const common = useCommon();
  const [listsAll, setListsAll] = useState(false);
  const most = listsAll ? Infinity : LISTED_AT_FIRST;
  const listOf = (entries: string[]) => ({ count: entries.length, list: entries.slice(0, most).join(', ') });
  const lines = [
    invalid.length > 0 && t('invalid', listOf(invalid)),
    names.length > 0 && t(`${channel}.lacking`, listOf(names)),
    duplicates > 0 && t('duplicates', { count: duplicates }),
  ].filter(Boolean);

  if (lines.length === 0) return null;
  const longest = Math.max(invalid.length, names.length);
  return (
    <Banner
      tone={longest > 0 ? 'amber' : 'grey'}
      text={lines.join('\n')}
      action={longest > most && { label: common('showMore'), onPress: () => setListsAll(true) }}
    />
  );
}
