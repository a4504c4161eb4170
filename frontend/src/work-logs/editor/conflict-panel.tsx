import type { WorkLog } from '@pabal/contract/work-logs';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Inline } from '@/src/components/layout';
import { Banner } from '@/src/components/states';
import type { Form } from '@/src/hooks/use-form';
import { askToDiscard } from '@/src/offline/ask-to-discard';
import type { DraftSlot } from '@/src/offline/draft';
import { EntryCards } from '../log-parts';
import { useStrings } from '../strings';
import type { LogValues } from './log-values';

interface Props {
  form: Form<LogValues>;
  slot: DraftSlot;
  log: WorkLog;
}

/** Shows what another device saved, so that the author knows what saving this draft would replace. */
export function ConflictPanel({ form, slot, log }: Props) {
  const t = useStrings();
  const mayReplace = log.actions.includes('edit');

  function keepMine() {
    form.setValue('baseVersion', log.version);
    form.clearErrors('root');
  }

  return (
    <Card>
      <Banner icon="git-compare-outline" text={t(mayReplace ? 'conflict' : 'alreadySent')} />
      <EntryCards log={log} />
      <Inline>
        <Button grow kind="outline" tone="red" label={t('discardMine')} onPress={() => askToDiscard(slot)} />
        {mayReplace && <Button grow kind="outline" label={t('keepMine')} onPress={keepMine} />}
      </Inline>
    </Card>
  );
}
