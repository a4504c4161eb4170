import { fileErrors, MAX_ATTACHMENTS, MAX_FILE_BYTES, type FileRecord } from '@pabal/contract/files';
import type { Path } from 'react-hook-form';
import { Button, IconButton } from '@/src/components/button';
import { useField } from '@/src/components/inputs/fields';
import { Labelled } from '@/src/components/inputs/labelled';
import { attempt, toast } from '@/src/components/overlays/toasts';
import { Row } from '@/src/components/row';
import { chooseFiles } from '@/src/files/choose-files';
import { DropZone } from '@/src/files/drop-zone';
import { fileIcon } from '@/src/files/file-icon';
import type { LocalFile } from '@/src/files/local-file';
import { useStrings as useFileStrings } from '@/src/files/strings';
import type { Form } from '@/src/hooks/use-form';
import { currentLanguage } from '@/src/i18n';
import { useCommon } from '@/src/i18n/common';
import { useFormat } from '@/src/i18n/format';
import { newId } from '@/src/utils/new-id';
import { useObservable } from '@/src/utils/observable';
import type { KeptFile } from './draft';
import { keptFiles } from './kept-files';
import { uploading } from './outbox';
import { translate } from './strings';

export interface Attachments {
  /** Files that the server has already. */
  attachmentIds?: string[];
  files?: KeptFile[];
}

function AttachedRow({ file, onRemove }: { file: KeptFile; onRemove: () => unknown }) {
  const common = useCommon();
  const format = useFormat();
  const upload = useObservable(uploading);
  return (
    <Row
      {...fileIcon(file.name)}
      title={file.name}
      second={format.bytes(file.size)}
      figure={upload?.id === file.id ? `${Math.round(upload.progress * 100)}%` : undefined}
      after={
        <IconButton plain icon="close" label={common('remove', { name: file.name })} onPress={onRemove} />
      }
    />
  );
}

interface Props<Values extends Attachments> {
  form: Form<Values>;
  /** What `attachmentIds` may name. */
  known?: FileRecord[];
}

/** Attachments that stay on the device with their draft, and go up when it is sent. */
export function DraftFilesField<Values extends Attachments>({ form, known = [] }: Props<Values>) {
  const t = useFileStrings();
  const name = 'files' as Path<Values>;
  const onDevice = useField({ form, name });
  const onServer = useField({ form, name: 'attachmentIds' as Path<Values> });
  const files = (onDevice.value ?? []) as KeptFile[];
  const ids = (onServer.value ?? []) as string[];
  const keptSoFar = () => form.getValues().files ?? [];

  /** Returns why the file could not be kept, if it could not. */
  async function keep(file: LocalFile) {
    if (file.size > MAX_FILE_BYTES) return `${file.name}: ${fileErrors.tooLarge[currentLanguage()]}`;
    if (ids.length + keptSoFar().length >= MAX_ATTACHMENTS)
      return translate('tooManyFiles', { count: MAX_ATTACHMENTS });
    const kept = { id: newId(), name: file.name, size: file.size, mime: file.mime, original: file.original };
    await keptFiles.write(kept.id, file);
    onDevice.onChange([...keptSoFar(), kept]);
  }

  async function add(chosen: LocalFile[]) {
    for (const file of chosen) {
      form.holds.set(name, translate('stillCopying'));
      const problem = await keep(file).catch(() => translate('notSaved'));
      form.holds.delete(name);
      if (problem) toast(problem, { tone: 'red' });
    }
  }

  function remove({ id }: KeptFile) {
    if (ids.includes(id)) return onServer.onChange(ids.filter((other) => other !== id));
    onDevice.onChange(files.filter((other) => other.id !== id));
    return keptFiles.remove(id);
  }

  return (
    <DropZone onDrop={add}>
      <Labelled label={t('attachments')} error={onDevice.error ?? onServer.error}>
        {[...known.filter((file) => ids.includes(file.id)), ...files].map((file) => (
          <AttachedRow key={file.id} file={file} onRemove={() => remove(file)} />
        ))}
        <Button
          kind="outline"
          icon="attach"
          label={t('addFiles')}
          onPress={() => attempt(() => chooseFiles().then(add))}
        />
      </Labelled>
    </DropZone>
  );
}
