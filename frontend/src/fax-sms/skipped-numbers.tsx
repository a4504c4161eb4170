import { useState } from 'react';
import { Banner } from '@/src/components/states';
import { useCommon } from '@/src/i18n/common';
import { useStrings } from './strings';

const LISTED_AT_FIRST = 20;

export function SkippedNumbers({ invalid, duplicates }: { invalid: string[]; duplicates: number }) {
  const t = useStrings();
  const common = useCommon();
  const [listsAll, setListsAll] = useState(false);
  const listed = listsAll ? invalid : invalid.slice(0, LISTED_AT_FIRST);
  const lines = [
    invalid.length > 0 && t('invalid', { count: invalid.length, list: listed.join(', ') }),
    duplicates > 0 && t('duplicates', { count: duplicates }),
  ].filter(Boolean);

  if (lines.length === 0) return null;
  return (
    <Banner
      tone={invalid.length > 0 ? 'amber' : 'grey'}
      text={lines.join('\n')}
      action={
        listed.length < invalid.length && { label: common('showMore'), onPress: () => setListsAll(true) }
      }
    />
  );
}
