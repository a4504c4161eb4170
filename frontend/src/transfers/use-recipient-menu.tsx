import { transfersApi } from '@pabal/contract/transfers';
import type { TransferRecipient } from '@pabal/contract/transfers/records';
import { useState } from 'react';
import type { Actions } from '@/src/components/button';
import { confirm } from '@/src/components/overlays/prompts';
import { useAction } from '@/src/hooks/use-action';
import { useChaseStrings } from './chase-strings';
import { ReaddressDialog } from './readdress-dialog';

/** What a sender can do about one recipient. Render `dialog` beside the list. */
export function useRecipientMenu() {
  const t = useChaseStrings();
  const [correcting, setCorrecting] = useState<TransferRecipient>();
  const recall = useAction(transfersApi.recall, { success: t('recallDone') });

  async function askToRecall({ id, name }: TransferRecipient) {
    const question = { title: t('recallTitle', { name }), text: t('recallText') };
    if (await confirm({ ...question, action: t('recall'), danger: true })) recall.run({ id });
  }

  const menuOf = (recipient: TransferRecipient): Actions => [
    recipient.actions.includes('readdress') && {
      label: t('readdress'),
      icon: 'create-outline',
      onPress: () => setCorrecting(recipient),
    },
    recipient.actions.includes('recall') && {
      label: t('recall'),
      icon: 'arrow-undo-outline',
      tone: 'red',
      onPress: () => askToRecall(recipient),
    },
  ];

  return {
    menuOf,
    dialog: correcting && <ReaddressDialog recipient={correcting} onClose={() => setCorrecting(undefined)} />,
  };
}
