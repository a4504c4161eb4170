import type { ArchivedFile, DocumentDetail } from '@pabal/contract/documents/records';
import { Section } from '@/src/components/card';
import { Banner } from '@/src/components/states';
import { FileRow } from '@/src/files/attachment-list';
import { useStrings } from './strings';

const toneOf = { pending: 'blue', none: 'grey', locked: 'amber', failed: 'amber' } as const;

function ArchivedFileRow({ file }: { file: ArchivedFile }) {
  const t = useStrings();
  const { textState } = file;
  return (
    <>
      <FileRow file={file} />
      {textState !== 'ready' && <Banner icon="search-outline" tone={toneOf[textState]} text={t(textState)} />}
    </>
  );
}

export function VersionFiles({ document: { file, attachments } }: { document: DocumentDetail }) {
  const t = useStrings();
  return (
    <>
      <Section title={t('file')}>
        <ArchivedFileRow file={file} />
      </Section>
      {attachments.length > 0 && (
        <Section title={t('attachments')} count={attachments.length}>
          {attachments.map((attachment) => (
            <ArchivedFileRow key={attachment.id} file={attachment} />
          ))}
        </Section>
      )}
    </>
  );
}
