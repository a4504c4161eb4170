import type { TaskSummary } from '@pabal/contract/tasks';
import type { TaskState } from '@pabal/contract/tasks/moves';
import { Capsule } from '@/src/components/capsule';
import type { IconName } from '@/src/components/icon';
import type { Tone } from '@/src/theme';
import { useStrings } from './strings';

export const stateLooks: Record<TaskState, { icon: IconName; tone: Tone }> = {
  issued: { icon: 'paper-plane-outline', tone: 'amber' },
  accepted: { icon: 'hand-left-outline', tone: 'blue' },
  in_progress: { icon: 'play-outline', tone: 'blue' },
  resolved: { icon: 'checkmark', tone: 'green' },
  confirmed: { icon: 'checkmark-done', tone: 'green' },
  cancelled: { icon: 'close', tone: 'grey' },
};

export function StateCapsule({ state }: { state: TaskState }) {
  const t = useStrings();
  return <Capsule label={t(state)} tone={stateLooks[state].tone} />;
}

export function TaskCapsules({ task }: { task: TaskSummary }) {
  const t = useStrings();
  return (
    <>
      <StateCapsule state={task.state} />
      {task.overdue && <Capsule tone="red" icon="alarm-outline" label={t('overdue')} />}
      {task.priority === 'high' && <Capsule tone="amber" icon="flag-outline" label={t('highPriority')} />}
    </>
  );
}
