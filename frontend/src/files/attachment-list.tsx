import type { FileRecord } from '@pabal/contract/files';
import { router } from 'expo-router';
import { IconButton } from '@/src/components/button';
import { Section } from '@/src/components/card';
import { Row } from '@/src/components/row';
import { useFormat } from '@/src/i18n/format';
import { fileIcon } from './file-icon';
import { saveFile } from './save';
import { useStrings } from './strings';

export const openViewer = ({ id, version }: { id: string; version?: number }) =>
  router.push({ pathname: '/files/[id]', params: { id, ...(version && { version }) } });

/** A stored file: a tap previews it, and its button downloads it. */
export function FileRow({ file }: { file: FileRecord }) {
  const t = useStrings();
  const format = useFormat();
  return (
    <Row
      {...fileIcon(file.name)}
      title={file.name}
      second={format.bytes(file.size)}
      onPress={() => openViewer(file)}
      after={
        <IconButton
          plain
          icon="download-outline"
          label={t('downloadName', { name: file.name })}
          onPress={() => saveFile(file)}
        />
      }
    />
  );
}

export function AttachmentList({ files }: { files: FileRecord[] }) {
  const t = useStrings();
  if (files.length === 0) return null;
  return (
    <Section title={t('attachments')} count={files.length}>
      {files.map((file) => (
        <FileRow key={file.id} file={file} />
      ))}
    </Section>
  );
}
