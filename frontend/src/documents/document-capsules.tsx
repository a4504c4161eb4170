import type { DocumentDetail, DocumentHit } from '@pabal/contract/documents/records';
import { Capsule } from '@/src/components/capsule';
import { useStrings } from './strings';

export function DocumentCapsules({ document }: { document: DocumentHit | DocumentDetail }) {
  const t = useStrings();
  return (
    <>
      {document.isVoid && <Capsule tone="red" label={t('void')} />}
      {document.isSuperseded && <Capsule tone="red" label={t('superseded')} />}
      <Capsule tone="blue" label={document.type} />
      {document.version > 1 && <Capsule label={`v${document.version}`} />}
      {document.received && <Capsule tone="green" label={t('received')} />}
      {document.isRestricted && <Capsule tone="amber" icon="lock-closed" label={t('restricted')} />}
    </>
  );
}
