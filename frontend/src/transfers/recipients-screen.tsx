import { transfersApi } from '@pabal/contract/transfers';
import type { Transfer } from '@pabal/contract/transfers/records';
import { useApi } from '@/src/api/queries';
import { Tabs } from '@/src/components/inputs/chips';
import { SearchBox } from '@/src/components/inputs/search-box';
import { confirm } from '@/src/components/overlays/prompts';
import { DetailScreen } from '@/src/components/screens/screen';
import { useAction } from '@/src/hooks/use-action';
import { useUrlChoice, useUrlState } from '@/src/hooks/use-url-state';
import { useCommon } from '@/src/i18n/common';
import { ChaseButtons } from './chase-buttons';
import { useChaseStrings } from './chase-strings';
import { AllRecipients, RecalledRecipients, RefusedRecipients } from './recipient-lists';

const FEW_RECIPIENTS = 8;
const lists = { all: AllRecipients, refused: RefusedRecipients, recalled: RecalledRecipients };

function Recipients({ transfer }: { transfer: Transfer }) {
  const t = useChaseStrings();
  const common = useCommon();
  const [q, setQ] = useUrlState('q');
  const [view, setView] = useUrlChoice('view', ['all', 'refused', 'recalled']);
  const otherViews = (['refused', 'recalled'] as const)
    .filter((value) => transfer[value] || value === view)
    .map((value) => ({ value, label: `${t(value)} ${transfer[value] ?? 0}` }));
  const List = lists[view];

  return (
    <>
      <ChaseButtons transfer={transfer} />
      {((transfer.total ?? 0) > FEW_RECIPIENTS || q !== '') && <SearchBox label={t('search')} value={q} onChange={setQ} />}
      {otherViews.length > 0 && (
        <Tabs options={[{ value: 'all', label: common('all') }, ...otherViews]} value={view} onChange={setView} />
      )}
      <List transfer={transfer} q={q} />
    </>
  );
}

export function RecipientsScreen() {
  const t = useChaseStrings();
  const [id] = useUrlState('id');
  const query = useApi(transfersApi.read, { id });
  const { title, total = 0, received = 0, actions } = query.data ?? {};
  const recallAll = useAction(transfersApi.recallUnopened, { success: t('recallDone') });

  async function askToRecallAll() {
    const question = { title: t('recallAllTitle', { count: total - received }), text: t('recallText') };
    if (await confirm({ ...question, action: t('recall'), danger: true })) recallAll.run({ id });
  }

  return (
    <DetailScreen
      title={t('recipients')}
      second={title}
      back={`/transfers/${id}?box=outbox`}
      menu={[
        actions?.includes('recall') && { label: t('recallAll'), icon: 'arrow-undo-outline', tone: 'red', onPress: askToRecallAll },
      ]}
      query={query}
    >
      {(transfer) => <Recipients transfer={transfer} />}
    </DetailScreen>
  );
}
