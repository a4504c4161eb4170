import { documentsApi } from '@pabal/contract/documents';
import type { FileRecord } from '@pabal/contract/files';
import { router } from 'expo-router';
import * as z from 'zod';
import { call, type CallOptions } from '@/src/api/client';
import { DateField, ToggleField } from '@/src/components/inputs/fields';
import { Dialog } from '@/src/components/overlays/dialog';
import { toast } from '@/src/components/overlays/toasts';
import { FormButtons } from '@/src/components/screens/form-screen';
import { Text } from '@/src/components/text';
import type { LocalFile } from '@/src/files/local-file';
import { queueUploads } from '@/src/files/upload-queue';
import { useSchemaForm } from '@/src/hooks/use-form';
import { useToday } from '@/src/hooks/use-today';
import { numberAndTitle, titleFromFileName } from './naming';
import { ReadersField, startingReaders } from './readers-field';
import { translate, useStrings } from './strings';
import { TagsField } from './tags-field';
import { TypeField } from './type-field';
import { useTypeOptions } from './use-type-options';

const shared = documentsApi.register.input
  .pick({ type: true, date: true, tags: true, readers: true })
  .extend({ skipsArchived: z.boolean() });

function registerEach(files: LocalFile[], { skipsArchived, ...details }: z.input<typeof shared>) {
  async function register({ id: fileId, name }: FileRecord, attempt: CallOptions) {
    const [holder] = skipsArchived ? (await call(documentsApi.checkFile, { fileId }, attempt)).alreadyIn : [];
    if (!holder)
      return call(documentsApi.register, { ...details, fileId, title: titleFromFileName(name) }, attempt);
    toast(translate('skipped', { name, document: numberAndTitle(holder) }), {
      tone: 'amber',
      action: { label: translate('open'), onPress: () => router.push(`/documents/${holder.id}`) },
    });
  }

  // Copies of one file take turns, so that the second finds the first in the archive.
  const turns = new Map<string, Promise<unknown>>();
  queueUploads(files, {
    onUploaded(file, attempt) {
      const turn = Promise.allSettled([turns.get(file.sha256)]).then(() => register(file, attempt));
      turns.set(file.sha256, turn);
      return turn;
    },
  });
}

/** Asks once for what many files share, since none of them can be deleted afterwards. */
export function BatchDialog({ files, onClose }: { files: LocalFile[]; onClose: () => void }) {
  const t = useStrings();
  const form = useSchemaForm(shared, (values) => Promise.resolve(registerEach(files, values)), {
    defaultValues: {
      type: useTypeOptions()[0]?.value,
      date: useToday(),
      tags: [],
      readers: startingReaders(),
      skipsArchived: true,
    },
    asksBeforeLeaving: false,
    onDone: onClose,
  });
  return (
    <Dialog
      title={t('registerCount', { count: files.length })}
      onClose={onClose}
      footer={<FormButtons form={form} submitLabel={t('register')} onCancel={onClose} />}
    >
      <Text numberOfLines={2}>{files.map(({ name }) => name).join(', ')}</Text>
      <Text variant="second">{`${t('batchHint')} ${t('permanentHint')}`}</Text>
      <TypeField form={form} name="type" label={t('type')} />
      <DateField form={form} name="date" label={t('date')} />
      <ReadersField form={form} name="readers" label={t('readers')} />
      <TagsField form={form} name="tags" label={t('tags')} />
      <ToggleField form={form} name="skipsArchived" label={t('skipArchived')} />
    </Dialog>
  );
}
