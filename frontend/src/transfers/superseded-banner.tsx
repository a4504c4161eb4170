import type { Transfer } from '@pabal/contract/transfers/records';
import { Banner } from '@/src/components/states';
import { useStrings } from './strings';

interface Props {
  transfer: Transfer;
  onOpen: (correctionId: string) => void;
}

export function SupersededBanner({ transfer: { isSuperseded, related }, onOpen }: Props) {
  const t = useStrings();
  if (!isSuperseded) return null;
  const correction = related.find(({ relation }) => relation === 'correctedBy');
  return (
    <Banner
      text={t('supersededNote')}
      action={correction && { label: t('openCorrection'), onPress: () => onOpen(correction.id) }}
    />
  );
}
