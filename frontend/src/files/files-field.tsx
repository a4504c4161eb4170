import type { FileRecord } from '@pabal/contract/files';
import { useEffect, useId, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button, IconButton } from '@/src/components/button';
import { useField, type FieldProps } from '@/src/components/inputs/fields';
import { Labelled } from '@/src/components/inputs/labelled';
import { attempt } from '@/src/components/overlays/toasts';
import { Row } from '@/src/components/row';
import { useCommon } from '@/src/i18n/common';
import { useFormat } from '@/src/i18n/format';
import { useObservable } from '@/src/utils/observable';
import { chooseFiles } from './choose-files';
import { DropZone } from './drop-zone';
import { fileIcon } from './file-icon';
import type { LocalFile } from './local-file';
import { useStrings } from './strings';
import { cancelUpload, queueUploads, uploads } from './upload-queue';
import { UploadLine } from './upload-tray';

type KnownFile = Pick<FileRecord, 'id' | 'name' | 'size'>;

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  label: string;
  hint?: string;
  /** The value is one file's id, and not a list of them. */
  single?: boolean;
  /** Files that the value may name without this field having uploaded them. */
  known?: KnownFile[];
  onUploaded?: (file: FileRecord) => void;
}

const idsIn = (value: unknown) => [value ?? []].flat().filter(Boolean) as string[];

/** Uploads files as they are chosen, and holds the form back until they are all there. */
export function FilesField<Values extends FieldValues>({
  form,
  name,
  single,
  known = [],
  onUploaded,
  ...labels
}: Props<Values>) {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const fieldId = useId();
  const { value, onChange, error } = useField({ form, name });
  const [uploaded, setUploaded] = useState<KnownFile[]>([]);
  const pending = useObservable(uploads).filter((upload) => upload.fieldId === fieldId);
  const { holds, clearErrors } = form;
  const hold = pending.length > 0 && t('waitForUploads');

  useEffect(() => {
    if (!hold) return;
    holds.set(name, hold);
    return () => {
      holds.delete(name);
      clearErrors(name);
    };
  }, [holds, clearErrors, name, hold]);
  useEffect(
    () => () =>
      uploads
        .get()
        .filter((upload) => upload.fieldId === fieldId)
        .forEach(cancelUpload),
    [fieldId],
  );

  function take(file: FileRecord) {
    setUploaded((earlier) => [...earlier, file]);
    onChange(single ? file.id : [...idsIn(form.getValues(name)), file.id]);
    onUploaded?.(file);
  }

  function add(files: LocalFile[]) {
    if (single && files.length > 0) pending.forEach(cancelUpload);
    queueUploads(single ? files.slice(0, 1) : files, { fieldId, onUploaded: take });
  }

  const remove = (id: string) => onChange(single ? undefined : idsIn(value).filter((other) => other !== id));
  const attached = idsIn(value).flatMap((id) => [...known, ...uploaded].find((file) => file.id === id) ?? []);

  return (
    <DropZone onDrop={add}>
      <Labelled {...labels} error={error}>
        {attached.map((file) => (
          <Row
            key={file.id}
            {...fileIcon(file.name)}
            title={file.name}
            second={format.bytes(file.size)}
            after={
              <IconButton
                plain
                icon="close"
                label={common('remove', { name: file.name })}
                onPress={() => remove(file.id)}
              />
            }
          />
        ))}
        {pending.map((upload) => (
          <UploadLine key={upload.id} upload={upload} />
        ))}
        <Button
          kind="outline"
          icon="attach"
          label={t(single ? 'chooseFile' : 'addFiles')}
          onPress={() => attempt(() => chooseFiles({ multiple: !single }).then(add))}
        />
      </Labelled>
    </DropZone>
  );
}
