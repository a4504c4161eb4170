import { confirm } from '@/src/components/overlays/prompts';
import { common } from '@/src/i18n/common';
import type { DraftSlot } from './draft';
import { discardDraft } from './draft-store';
import { translate } from './strings';

export async function askToDiscard(slot: DraftSlot) {
  const question = { title: translate('discardTitle'), text: translate('discardText') };
  if (await confirm({ ...question, action: common('delete'), danger: true })) await discardDraft(slot);
}
