import { router } from 'expo-router';
import { Chip } from '@/src/components/inputs/chips';
import { useStrings } from './strings';

/** "(read/total)", which opens the Recipients screen at `href`. Put it in a row's `after`. */
export function ReceiptChip({ read, total, href }: { read: number; total: number; href: string }) {
  const t = useStrings();
  const label = `(${read}/${total})`;
  return (
    <Chip
      aria-label={`${t('recipients')} ${label}`}
      label={label}
      chosen={read === total}
      icon={read === total ? 'checkmark-done' : 'eye-outline'}
      onPress={() => router.push(href)}
    />
  );
}
