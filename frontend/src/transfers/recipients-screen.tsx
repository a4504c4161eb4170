import { transfersApi } from '@pabal/contract/transfers';
import type { Transfer } from '@pabal/contract/transfers/records';
import { router } from 'expo-router';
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
import { RecalledRecipients, RefusedRecipients, StandingRecipients } from './recipient-lists';
import { StandingBanner } from './standing-banner';
import { recipientsPath } from './transfer-state';

/** Up to this many are taken in at a glance, and need neither search nor a tab for each list. */
const FEW_RECIPIENTS = 6;
const narrowViews = ['not-confirmed', 'confirmed', 'refused', 'recalled'] as const;

function Recipients({ transfer }: { transfer: Transfer }) {
  const t = useChaseStrings();
  const common = useCommon();
  const [q, setQ] = useUrlState('q');
  const [view, setView] = useUrlChoice('view', ['all', ...narrowViews]);
  const { total = 0, received = 0, refused = 0, recalled = 0 } = transfer;
  const areMany = total > FEW_RECIPIENTS;
  const counts = { 'not-confirmed': total - received, confirmed: received, refused, recalled };
  const isOffered = { ...counts, 'not-confirmed': areMany, confirmed: areMany };
  const tabs = narrowViews
    .filter((value) => isOffered[value] || value === view)
    .map((value) => ({ value, label: `${t(value)} ${counts[value]}` }));

  function chosenList() {
    if (view === 'refused') return <RefusedRecipients transfer={transfer} q={q} />;
    if (view === 'recalled') return <RecalledRecipients transfer={transfer} q={q} />;
    return <StandingRecipients transfer={transfer} q={q} only={view === 'all' ? undefined : view} />;
  }

  return (
    <>
      <StandingBanner transfer={transfer} onOpen={(id) => router.push(recipientsPath(id))} />
      <ChaseButtons transfer={transfer} />
      {(areMany || q !== '') && <SearchBox label={t('search')} value={q} onChange={setQ} />}
      {tabs.length > 0 && (
        <Tabs options={[{ value: 'all', label: common('all') }, ...tabs]} value={view} onChange={setView} />
      )}
      {chosenList()}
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
        actions?.includes('recall') && {
          label: t('recallAll'),
          icon: 'arrow-undo-outline',
          tone: 'red',
          onPress: askToRecallAll,
        },
      ]}
      query={query}
    >
      {(transfer) => <Recipients transfer={transfer} />}
    </DetailScreen>
  );
}
