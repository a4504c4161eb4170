import { documentsApi } from '@pabal/contract/documents';
import type { DocumentDetail } from '@pabal/contract/documents/records';
import type { Action } from '@/src/components/button';
import { confirm } from '@/src/components/overlays/prompts';
import { useAction } from '@/src/hooks/use-action';
import { useStrings } from './strings';

/** The action that restores a version, where this person may. */
export function useRestore(
  { id, latestVersion, actions }: DocumentDetail,
  version: number,
  onDone?: () => void,
): Action | false {
  const t = useStrings();
  const next = { version: latestVersion + 1 };
  const restore = useAction(documentsApi.restore, { success: t('restored'), onDone });

  async function ask() {
    const question = {
      title: t('restoreTitle', { version }),
      text: t('restoreText', next),
      action: t('restore'),
    };
    if (await confirm({ ...question, icon: 'arrow-undo-outline' }))
      restore.run({ id, version, baseVersion: latestVersion });
  }

  return (
    version < latestVersion &&
    actions.includes('edit') && { label: t('restore'), icon: 'arrow-undo-outline', onPress: ask }
  );
}
