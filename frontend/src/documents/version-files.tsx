import type { ArchivedFile, DocumentDetail } from '@pabal/contract/documents/records';
import { Section } from '@/src/components/card';
import { Banner } from '@/src/components/states';
import { FileRow } from '@/src/files/attachment-list';
import { useStrings } from './strings';

const unsearchable = [
  { state: 'pending', tone: 'blue' },
  { state: 'locked', tone: 'amber' },
  { state: 'failed', tone: 'amber' },
  { state: 'none', tone: 'grey' },
] as const;

/** Each reason why contents are not searchable is given once, however many files share it. */
function ArchivedFiles({ files }: { files: ArchivedFile[] }) {
  const t = useStrings();
  return (
    <>
      {files.map((file) => (
        <FileRow key={file.id} file={file} />
      ))}
      {unsearchable.map(({ state, tone }) => {
        const names = files.filter((file) => file.textState === state).map((file) => file.name);
        const text = names.length < files.length ? `${names.join(', ')}\n${t(state)}` : t(state);
        return names.length > 0 && <Banner key={state} icon="search-outline" tone={tone} text={text} />;
      })}
    </>
  );
}

export function VersionFiles({ document: { file, attachments } }: { document: DocumentDetail }) {
  const t = useStrings();
  return (
    <>
      <Section title={t('file')}>
        <ArchivedFiles files={[file]} />
      </Section>
      {attachments.length > 0 && (
        <Section title={t('attachments')} count={attachments.length}>
          <ArchivedFiles files={attachments} />
        </Section>
      )}
    </>
  );
}
