import { approvalBoxes, approvalsApi, type ApprovalSummary } from '@pabal/contract/approvals';
import { router } from 'expo-router';
import { useList } from '@/src/api/queries';
import { Capsule } from '@/src/components/capsule';
import { Tabs } from '@/src/components/inputs/chips';
import { Row } from '@/src/components/row';
import { ListScreen } from '@/src/components/screens/list-screen';
import { SplitView, useSelection } from '@/src/components/screens/split-view';
import { useUrlChoice } from '@/src/hooks/use-url-state';
import { dotted, useFormat } from '@/src/i18n/format';
import type { Draft } from '@/src/offline/draft';
import { DraftRow } from '@/src/offline/draft-row';
import { useDrafts } from '@/src/offline/use-drafts';
import { ApprovalDetail } from './approval-detail';
import { formIcons, stateTones } from './looks';
import { REQUEST_DRAFT, type RequestValues } from './request-forms';
import { useStrings } from './strings';

function ApprovalRow({ approval }: { approval: ApprovalSummary }) {
  const t = useStrings();
  const format = useFormat();
  const { selectedId, select } = useSelection('/approvals');
  const { id, state, formType, currentStep, stepCount } = approval;
  const progress = state === 'pending' && t('stepOf', { step: currentStep, count: stepCount });
  return (
    <Row
      icon={formIcons[formType]}
      tone={stateTones[state]}
      title={approval.title}
      second={dotted(t(formType), approval.requester.name, progress)}
      capsules={<Capsule tone={stateTones[state]} label={t(state)} />}
      date={format.recent(approval.updatedAt)}
      selected={id === selectedId}
      onPress={() => select(id)}
    />
  );
}

function renderDraft(draft: Draft<RequestValues>) {
  const { id, title } = draft.values;
  const href = id ? `/approvals/${id}/edit` : `/approvals/new?draft=${draft.id}`;
  return <DraftRow key={draft.id} draft={draft} title={title} onPress={() => router.push(href)} />;
}

function ApprovalList() {
  const t = useStrings();
  const [box, setBox] = useUrlChoice('box', approvalBoxes);
  const drafts = useDrafts<RequestValues>(REQUEST_DRAFT);
  const add = { label: t('newRequest'), onPress: () => router.push('/approvals/new') };
  return (
    <ListScreen
      title={t('approvals')}
      add={add}
      filters={
        <Tabs
          options={approvalBoxes.map((value) => ({ value, label: t(value) }))}
          value={box}
          onChange={setBox}
        />
      }
      header={box === 'mine' && drafts.length > 0 && drafts.map(renderDraft)}
      list={useList(approvalsApi.list, { box })}
      empty={{
        icon: 'checkmark-done-outline',
        title: t(`${box}.empty`),
        hint: t(`${box}.hint`),
        action: box === 'mine' && add,
      }}
      renderItem={(approval) => <ApprovalRow approval={approval} />}
    />
  );
}

export const ApprovalsScreen = () => (
  <SplitView
    icon="checkmark-done-outline"
    list={<ApprovalList />}
    detail={(id) => <ApprovalDetail id={id} />}
  />
);
