import type { WorkLog } from '@pabal/contract/work-logs';
import { Capsule } from '@/src/components/capsule';
import { Card } from '@/src/components/card';
import { Column, Inline, layout } from '@/src/components/layout';
import { Banner } from '@/src/components/states';
import { Text } from '@/src/components/text';
import { dotted } from '@/src/i18n/format';
import { useStrings } from './strings';

export const stateTones = { draft: 'grey', submitted: 'amber', approved: 'green', rejected: 'red' } as const;

export function StateCapsule({ log: { state } }: { log: WorkLog }) {
  const t = useStrings();
  return <Capsule label={t(state)} tone={stateTones[state]} />;
}

export function ApproverComment({ log: { state, comment } }: { log: WorkLog }) {
  const t = useStrings();
  if (!comment) return null;
  return state === 'approved' ? (
    <Banner tone="green" icon="chatbubble-outline" text={t('approvalComment', { comment })} />
  ) : (
    <Banner tone="red" icon="arrow-undo-outline" text={t('rejectionReason', { comment })} />
  );
}

export function EntryCards({ log }: { log: WorkLog }) {
  const t = useStrings();
  return log.entries.map(({ id, activity, hours, client, projectName, note }) => (
    <Card key={id}>
      <Column gap="xs">
        <Inline gap="md">
          <Text variant="rowTitle" selectable style={layout.grow}>
            {activity}
          </Text>
          <Text variant="rowTitle" tone="green">
            {t('inHours', { hours })}
          </Text>
        </Inline>
        <Text variant="second">{dotted(client || t('client.none'), projectName)}</Text>
        {note ? <Text selectable>{note}</Text> : null}
      </Column>
    </Card>
  ));
}
