import type { DocumentDetail } from '@pabal/contract/documents/records';
import { router } from 'expo-router';
import { Banner } from '@/src/components/states';
import { useFormat } from '@/src/i18n/format';
import { useStrings } from './strings';

/** Says that a document is no longer to be relied on, whichever version is shown. */
export function StandingBanners({ document: { voided, correction } }: { document: DocumentDetail }) {
  const t = useStrings();
  const format = useFormat();
  const { documentId, transferId } = correction ?? {};
  const path = documentId ? `/documents/${documentId}` : transferId && `/transfers/${transferId}`;
  return (
    <>
      {voided && (
        <Banner
          tone="red"
          icon="ban-outline"
          text={t('voidedBy', { name: voided.by.name, date: format.date(voided.at), reason: voided.reason })}
        />
      )}
      {correction && (
        <Banner
          icon="git-compare-outline"
          text={
            t('correctedBy', { name: correction.senderName, date: format.date(correction.at) }) +
            (path ? '' : ` ${t('askForCorrection')}`)
          }
          action={path ? { label: t('openCorrection'), onPress: () => router.push(path) } : false}
        />
      )}
    </>
  );
}
