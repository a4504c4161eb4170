import { transferBoxes, transfersApi } from '@pabal/contract/transfers';
import { router } from 'expo-router';
import { useList } from '@/src/api/queries';
import { useIdentity } from '@/src/api/session';
import { Chip, Tabs } from '@/src/components/inputs/chips';
import { Column, Inline } from '@/src/components/layout';
import { ListScreen } from '@/src/components/screens/list-screen';
import { SplitView, useSelection } from '@/src/components/screens/split-view';
import { Banner } from '@/src/components/states';
import { useUrlChoice, useUrlState } from '@/src/hooks/use-url-state';
import { useCommon } from '@/src/i18n/common';
import { useStrings } from './strings';
import { TransferDetail } from './transfer-detail';
import { TransferRow } from './transfer-row';

const emptyIcons = {
  inbox: 'file-tray-outline',
  outbox: 'paper-plane-outline',
  'not-received': 'checkmark-done',
} as const;

function TransferList() {
  const t = useStrings();
  const common = useCommon();
  const isStaff = useIdentity().org !== null;
  const { selectedId, select } = useSelection('/transfers');
  const [box, setBox] = useUrlChoice('box', transferBoxes);
  const [q, setQ] = useUrlState('q');
  const [unopened, setUnopened] = useUrlState('unopened');
  const [documentId, setDocumentId] = useUrlState('documentId');
  const isInbox = box === 'inbox';
  const list = useList(
    transfersApi.list,
    { box, q, ...(isInbox ? { unopened } : { documentId }) },
    { keepPrevious: Boolean(q) },
  );
  const handlers = list.firstPage?.handlers;
  const compose = () => router.push('/transfers/new');

  const filters = (
    <Inline gap="xs">
      {isStaff && (
        <Column grow>
          <Tabs
            options={transferBoxes.map((value) => ({ value, label: t(value) }))}
            value={box}
            onChange={setBox}
          />
        </Column>
      )}
      {isInbox && (
        <Chip
          role="checkbox"
          aria-checked={Boolean(unopened)}
          chosen={Boolean(unopened)}
          label={t('unopened')}
          onPress={() => setUnopened(unopened ? undefined : 'true')}
        />
      )}
    </Inline>
  );
  const notice = isInbox
    ? handlers && <Banner tone="blue" text={t('handledBy', { names: handlers.join(', ') })} />
    : Boolean(documentId) && (
        <Banner
          tone="blue"
          text={t('oneDocument')}
          action={{ label: t('showAll'), onPress: () => setDocumentId(undefined) }}
        />
      );

  return (
    <ListScreen
      title={t('transfers')}
      add={isStaff && { label: common('send'), icon: 'paper-plane', onPress: compose }}
      search={{ label: t(isInbox ? 'search' : 'searchSent'), value: q, onChange: setQ }}
      filters={filters}
      header={notice}
      list={list}
      isFiltered={isInbox && Boolean(unopened)}
      empty={{
        icon: emptyIcons[box],
        title: t(`empty-${box}`),
        hint: t(`hint-${box}`),
        action: isStaff && box === 'outbox' && { label: t('sendDocument'), onPress: compose },
      }}
      renderItem={(transfer) => (
        <TransferRow
          transfer={transfer}
          selected={transfer.id === selectedId}
          onPress={() => select(transfer.id)}
        />
      )}
    />
  );
}

export function TransfersScreen() {
  return (
    <SplitView icon="swap-horizontal" list={<TransferList />} detail={(id) => <TransferDetail id={id} />} />
  );
}
