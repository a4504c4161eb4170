import type { Transfer } from '@pabal/contract/transfers/records';
import { Banner } from '@/src/components/states';
import { useStrings } from './strings';

interface Props {
  transfer: Transfer;
  onOpen: (correctionId: string) => void;
}

export function StandingBanner({ transfer: { isSuperseded, correctionId, isVoid }, onOpen }: Props) {
  const t = useStrings();
  if (!isSuperseded) return isVoid && <Banner tone="red" text={t('voidNote')} />;
  return (
    <Banner
      text={t('supersededNote')}
      action={correctionId ? { label: t('openCorrection'), onPress: () => onOpen(correctionId) } : undefined}
    />
  );
}
