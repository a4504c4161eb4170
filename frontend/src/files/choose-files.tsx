import { useState } from 'react';
import { Toggle } from '@/src/components/inputs/toggle';
import { prompt, QuestionPanel } from '@/src/components/overlays/prompts';
import { isCompressible } from './compress-picture';
import type { LocalFile } from './local-file';
import { pickFiles } from './pick-files';
import { useStrings } from './strings';

function PictureQuestion({ count, onAnswer }: { count: number; onAnswer: (original?: boolean) => void }) {
  const t = useStrings();
  const [original, setOriginal] = useState(false);
  return (
    <QuestionPanel
      icon="image-outline"
      title={t('picturesTitle', { count })}
      text={t('picturesText')}
      action={t('upload')}
      onAnswer={(agreed) => onAnswer(agreed ? original : undefined)}
    >
      <Toggle
        label={t('sendOriginal')}
        hint={t('sendOriginalHint')}
        value={original}
        onChange={setOriginal}
      />
    </QuestionPanel>
  );
}

/** Offers "Send original" when there are pictures among the files. Cancelling leaves no files. */
export async function askAboutPictures(files: LocalFile[]): Promise<LocalFile[]> {
  const count = files.filter(isCompressible).length;
  if (count === 0) return files;
  const original = await prompt<boolean | undefined>((answer) => (
    <PictureQuestion count={count} onAnswer={answer} />
  ));
  return original === undefined ? [] : files.map((file) => ({ ...file, original }));
}

/** From the camera, photos or files, ready to upload. */
export const chooseFiles = async ({ multiple = true } = {}) => askAboutPictures(await pickFiles(multiple));
