import type { Approval } from '@pabal/contract/approvals';
import { Capsule } from '@/src/components/capsule';
import { Card, Section } from '@/src/components/card';
import { Column } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { TimelineStep } from '@/src/components/timeline';
import { useFormat } from '@/src/i18n/format';
import { useStrings } from './strings';

const looks = {
  approved: { icon: 'checkmark', tone: 'green' },
  rejected: { icon: 'close', tone: 'red' },
  waiting: { icon: 'time-outline', tone: 'amber' },
  later: { icon: 'ellipsis-horizontal', tone: 'grey' },
  undecided: { icon: 'remove', tone: 'grey' },
} as const;

function standingOf({ state, currentStep }: Approval, step: Approval['steps'][number]) {
  if (step.state !== 'waiting') return step.state;
  if (state === 'rejected' || state === 'withdrawn') return 'undecided';
  return state === 'pending' && step.order === currentStep ? 'waiting' : 'later';
}

export function ApprovalLine({ approval }: { approval: Approval }) {
  const t = useStrings();
  const format = useFormat();
  const { steps } = approval;
  if (steps.length === 0) return null;

  return (
    <Section title={t('line')} count={steps.length}>
      <Card>
        <Column gap="none">
          {steps.map((step) => {
            const standing = standingOf(approval, step);
            return (
              <TimelineStep
                key={step.id}
                {...looks[standing]}
                title={step.approver.name}
                capsules={<Capsule tone={looks[standing].tone} label={t(standing)} />}
                date={step.actedAt && format.dateTime(step.actedAt)}
                isLast={step.order === steps.length}
              >
                {step.comment ? <Text selectable>{step.comment}</Text> : null}
              </TimelineStep>
            );
          })}
        </Column>
      </Card>
    </Section>
  );
}
