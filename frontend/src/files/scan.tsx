import { issuesIn } from '@pabal/contract/core/issues';
import type { FileRecord } from '@pabal/contract/files';
import { MAX_SCAN_SHOTS, previewsApi, scanName } from '@pabal/contract/previews';
import dayjs from 'dayjs';
import { useState } from 'react';
import { messageOf } from '@/src/api/api-error';
import { call } from '@/src/api/client';
import { Button } from '@/src/components/button';
import { TextBox } from '@/src/components/inputs/text-box';
import { prompt, QuestionPanel } from '@/src/components/overlays/prompts';
import { toastError } from '@/src/components/overlays/toasts';
import { Banner } from '@/src/components/states';
import { useLeaveGuard } from '@/src/hooks/use-leave-guard';
import { currentLanguage } from '@/src/i18n';
import type { LocalFile } from './local-file';
import { takePhoto } from './pick-files';
import { ScanShots } from './scan-shots';
import { uploadFile } from './upload-file';
import { useStrings } from './viewer/strings';

/** A second try sends only the shots that did not arrive. */
const uploadedIds = new WeakMap<LocalFile, string>();

async function makePdf(shots: LocalFile[], name: string) {
  const fileIds = [];
  for (const shot of shots) {
    const id = uploadedIds.get(shot) ?? (await uploadFile(shot, {}, {})).id;
    uploadedIds.set(shot, id);
    fileIds.push(id);
  }
  return call(previewsApi.scan, { fileIds, name }, { timeout: 0 });
}

function ScanPanel({ first, onDone }: { first: LocalFile[]; onDone: (pdf?: FileRecord) => void }) {
  const t = useStrings();
  const [shots, setShots] = useState(first);
  const [name, setName] = useState(() => t('scanName', { time: dayjs().format('YYYY-MM-DD HHmm') }));
  const [errors, setErrors] = useState<{ name?: string; scan?: string }>({});
  const [isBusy, setIsBusy] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const showFailure = (error: unknown) => setErrors({ scan: messageOf(error) });

  async function submit() {
    if (isBusy) return;
    const nameError = scanName.safeParse(name, issuesIn(currentLanguage())).error;
    if (nameError) return setErrors({ name: nameError.issues[0]?.message });
    if (shots.length === 0) return setErrors({ scan: t('noShots') });
    if (shots.length > MAX_SCAN_SHOTS)
      return setErrors({ scan: t('tooManyShots', { count: MAX_SCAN_SHOTS }) });

    setErrors({});
    setIsBusy(true);
    await makePdf(shots, name).then(onDone, showFailure);
    setIsBusy(false);
  }

  if (isLeaving) {
    return (
      <QuestionPanel
        danger
        title={t('discardTitle')}
        text={t('discardText')}
        action={t('discard')}
        onAnswer={(agreed) => (agreed ? onDone() : setIsLeaving(false))}
      />
    );
  }

  return (
    <QuestionPanel
      icon="scan-outline"
      title={t('scanTitle')}
      text={t('scanText', { count: MAX_SCAN_SHOTS })}
      action={t('makePdf')}
      busy={isBusy}
      onAnswer={(agreed) => (agreed ? void submit() : shots.length > 0 ? setIsLeaving(true) : onDone())}
    >
      {errors.scan ? <Banner tone="red" icon="alert-circle-outline" text={errors.scan} /> : null}
      <TextBox
        label={t('fileName')}
        value={name}
        error={errors.name}
        onChange={setName}
        onSubmit={() => void submit()}
      />
      <ScanShots shots={shots} disabled={isBusy} onChange={setShots} />
      <Button
        kind="outline"
        icon="camera-outline"
        label={t('addPage')}
        disabled={isBusy || shots.length >= MAX_SCAN_SHOTS}
        onPress={() => takePhoto().then((added) => setShots([...shots, ...added]), showFailure)}
      />
    </QuestionPanel>
  );
}

async function scanToPdf() {
  const first = await takePhoto().catch(toastError);
  if (!first?.length) return undefined;
  return prompt<FileRecord | undefined>((answer) => <ScanPanel first={first} onDone={answer} />);
}

/** The way to take shots until the person is done, and make them one PDF upload. */
export function useScan(onScanned: (pdf: FileRecord) => void) {
  const [isScanning, setIsScanning] = useState(false);
  useLeaveGuard(isScanning);
  return async () => {
    setIsScanning(true);
    const pdf = await scanToPdf();
    setIsScanning(false);
    if (pdf) onScanned(pdf);
  };
}
