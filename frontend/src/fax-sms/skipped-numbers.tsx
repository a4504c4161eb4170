import { Banner } from '@/src/components/states';
import { useStrings } from './strings';

export function SkippedNumbers({ invalid, duplicates }: { invalid: string[]; duplicates: number }) {
  const t = useStrings();
  const lines = [
    invalid.length > 0 && t('invalid', { count: invalid.length, list: invalid.join(', ') }),
    duplicates > 0 && t('duplicates', { count: duplicates }),
  ].filter(Boolean);
  return lines.length > 0 && <Banner tone={invalid.length > 0 ? 'amber' : 'grey'} text={lines.join('\n')} />;
}
