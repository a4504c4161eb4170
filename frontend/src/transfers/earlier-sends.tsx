import { transfersApi } from '@pabal/contract/transfers';
import { router } from 'expo-router';
import { useList } from '@/src/api/queries';
import { Banner } from '@/src/components/states';
import { useSendStrings } from './send-strings';

interface Props {
  documentId: string;
  /** The one that is about to go out. */
  version: number;
  correctedId?: string;
}

/** Points out transfers of an earlier version that this send would leave standing. */
export function EarlierSends({ documentId, version, correctedId }: Props) {
  const t = useSendStrings();
  const { items = [] } = useList(transfersApi.list, { box: 'outbox', documentId });
  const standing = items.filter(
    (sent) => sent.total && !sent.isSuperseded && sent.version !== version && sent.id !== correctedId,
  );
  const [newest] = standing;
  if (!newest) return null;
  if (correctedId) return <Banner text={t('othersStand', { count: standing.length })} />;
  return (
    <Banner
      text={t('sentBefore', { version: newest.version ?? 1 })}
      action={{
        label: t('correctIt'),
        onPress: () => router.replace(`/transfers/new?supersedesId=${newest.id}`),
      }}
    />
  );
}
